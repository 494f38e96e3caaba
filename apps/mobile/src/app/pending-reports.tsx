export { PendingReportsScreen as default } from '@/components/reports/ReportLists';
