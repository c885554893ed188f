export { AssetsPage as default } from '@/features/assets/presentation/assets-page/assets-page';
