export { PlannedWorkPage as default } from '@/features/planned-work/presentation/planned-work-page';
