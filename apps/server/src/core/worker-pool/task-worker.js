// Starts the worker from source, as tests do. The build bundles
// worker-tasks.ts under this file's name.
import { register } from 'tsx/esm/api';

register();
export default (await import('../../worker-tasks.ts')).default;
