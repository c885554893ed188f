// Starts the worker from source, as tests do. The build bundles worker.ts
// under this file's name.
import { register } from 'tsx/esm/api';

register();
await import('./worker.ts');
