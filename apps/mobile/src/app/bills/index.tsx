export { PeriodBillsScreen as default } from '@/components/billing/list/PeriodBillsScreen';
