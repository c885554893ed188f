export { NavigatePage as default } from '@/features/navigation/presentation/navigate-page/navigate-page';
