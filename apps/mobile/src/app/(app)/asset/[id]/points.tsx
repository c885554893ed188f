export { PointsPage as default } from '@/features/points/presentation/points-page/points-page';
