export type { Collection, UserStore } from './user-store';
