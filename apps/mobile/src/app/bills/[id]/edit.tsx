export { EditBillScreen as default } from '@/components/billing/edit/EditBillScreen';
