export { AssetPage as default } from '@/features/assets/presentation/asset-page/asset-page';
