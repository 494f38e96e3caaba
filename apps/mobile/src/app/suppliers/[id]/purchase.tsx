export { PurchaseScreen as default } from '@/components/suppliers/EntryScreen';
