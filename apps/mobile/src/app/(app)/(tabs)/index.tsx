export { OverviewPage as default } from '@/features/overview/presentation/overview-page/overview-page';
