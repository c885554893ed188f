export { AtRiskPage as default } from '@/features/points/presentation/at-risk-page';
