export { PeriodPatientsScreen as default } from '@/components/dashboard/PeriodLists';
