export { NotificationsPage as default } from '@/features/alerts/presentation/notifications-page/notifications-page';
