export { MoveReportPage as default } from '@/features/alarms/presentation/move-report-page';
