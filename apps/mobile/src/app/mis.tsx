export { MisScreen as default } from '@/components/books/MisScreen';
