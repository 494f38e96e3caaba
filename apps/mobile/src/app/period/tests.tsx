export { PeriodTestsScreen as default } from '@/components/dashboard/PeriodLists';
