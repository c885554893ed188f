export { UnsentOrdersPage as default } from '@/features/work-orders/presentation/unsent-orders-page';
