export { EditSupplierScreen as default } from '@/components/suppliers/SupplierFormScreens';
