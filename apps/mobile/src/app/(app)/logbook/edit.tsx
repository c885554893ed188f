export { EditorPage as default } from '@/features/logbook/presentation/editor-page/editor-page';
