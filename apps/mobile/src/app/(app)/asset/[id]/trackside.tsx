export { TracksidePage as default } from '@/features/navigation/presentation/trackside-page/trackside-page';
