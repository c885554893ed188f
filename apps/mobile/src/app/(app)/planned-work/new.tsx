export { PlanWorkPage as default } from '@/features/planned-work/presentation/plan-work-page';
