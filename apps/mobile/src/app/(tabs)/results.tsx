export { WorklistScreen as default } from '@/components/results/WorklistScreen';
