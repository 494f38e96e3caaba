export { SettlementScreen as default } from '@/components/books/SettlementScreen';
