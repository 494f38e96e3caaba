export { SupplierLedgerScreen as default } from '@/components/suppliers/SupplierLedgerScreen';
