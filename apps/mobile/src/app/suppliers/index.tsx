export { SuppliersScreen as default } from '@/components/suppliers/SupplierListScreen';
