export { FixPage as default } from '@/features/guides/presentation/fix-page/fix-page';
