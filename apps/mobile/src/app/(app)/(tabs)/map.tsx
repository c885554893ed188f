export { MapPage as default } from '@/features/map/presentation/map-page/map-page';
