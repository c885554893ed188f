export type { UserStore } from './user-store';
