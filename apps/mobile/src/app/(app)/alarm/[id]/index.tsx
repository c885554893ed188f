export { AlarmPage as default } from '@/features/alarm-detail/presentation/alarm-page';
