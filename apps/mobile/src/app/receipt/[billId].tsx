export { ReceiptScreen as default } from '@/components/reports/ReceiptScreen';
