export type { Api, CallOptions } from './api';
