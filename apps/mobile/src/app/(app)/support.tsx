export { SupportRoute as default } from '@/features/guides/presentation/support-route';
