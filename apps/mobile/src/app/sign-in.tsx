export { SignInPage as default } from '@/features/auth/presentation/sign-in-page';
