export { MotherLabsScreen as default } from '@/components/suppliers/SupplierListScreen';
