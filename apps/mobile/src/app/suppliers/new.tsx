export { NewSupplierScreen as default } from '@/components/suppliers/SupplierFormScreens';
