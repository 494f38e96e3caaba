export { BillingScreen as default } from '@/components/billing/list/BillingScreen';
