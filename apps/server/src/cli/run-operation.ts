import { loadConfig } from '../core/config';
import { FolderInUseError } from '../core/database/embedded/folder-lock';
import { openRuntime } from '../core/runtime';
import { perform, performOnServer } from '../operations/control-channel';
import type { InputOf, OperationName } from '../operations/operations';

/** Runs an operation here, or in the server that holds the data folder. */
export async function runOperation<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
) {
  const config = loadConfig(process.env);
  try {
    const runtime = await openRuntime(config);
    console.log(await perform(runtime, { name, input }).finally(runtime.close));
  } catch (error) {
    if (!(error instanceof FolderInUseError)) throw error;
    const line = await performOnServer(config, { name, input });
    if (!line) throw error;
    console.log(line);
  }
}
