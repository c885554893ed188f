export type { Api } from './api';
