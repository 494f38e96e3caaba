export { CollectionsScreen as default } from '@/components/payments/CollectionsScreen';
