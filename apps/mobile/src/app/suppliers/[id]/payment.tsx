export { SupplierPaymentScreen as default } from '@/components/suppliers/EntryScreen';
