export { LogbookPage as default } from '@/features/logbook/presentation/logbook-page/logbook-page';
