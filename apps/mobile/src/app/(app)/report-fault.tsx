export { ReportFaultPage as default } from '@/features/alarms/presentation/report-fault-page';
