import { taskHandler } from './core/worker-pool/task-handler';
import {
  inspectAssetFile,
  readAssetFile,
} from './features/asset-import/file/tasks';
import { readTrackFile } from './features/tracks/task';

/** The entry of the worker thread: all that `runInWorker` can run, by name. */
export default taskHandler({ inspectAssetFile, readAssetFile, readTrackFile });
