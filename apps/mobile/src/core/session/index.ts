export { useServerUrl, useSession } from './hooks';
export { normaliseServerUrl } from './server-url';
export type { SessionService } from './session-service';
export type { SessionState } from './session-store';
