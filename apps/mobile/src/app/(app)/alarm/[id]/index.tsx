export { AlarmPage as default } from '@/features/alarms/presentation/alarm-page/alarm-page';
