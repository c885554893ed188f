export { RelatedPage as default } from '@/features/alarms/presentation/related-page';
