export { useServerUrl, useSession } from './hooks';
