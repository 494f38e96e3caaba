export { BillScreen as default } from '@/components/billing/detail/BillScreen';
