export { NewBillScreen as default } from '@/components/billing/new/NewBillScreen';
