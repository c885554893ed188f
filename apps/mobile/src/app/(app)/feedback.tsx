export { FeedbackPage as default } from '@/features/feedback/presentation/feedback-page';
