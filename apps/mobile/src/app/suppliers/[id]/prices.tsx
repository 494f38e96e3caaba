export { PricesScreen as default } from '@/components/suppliers/PricesScreen';
