export { UnsentPage as default } from '@/features/unsent/presentation/unsent-page';
