export { DocumentsPage as default } from '@/features/documents/presentation/documents-page';
