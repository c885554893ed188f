export { AssetPage as default } from '@/features/asset-detail/presentation/asset-page';
