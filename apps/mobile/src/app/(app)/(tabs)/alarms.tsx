export { AlarmsPage as default } from '@/features/alarms/presentation/alarms-page/alarms-page';
