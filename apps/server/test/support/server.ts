import { loadConfig } from '../../src/core/config';
import { startServer, type ServerExtras } from '../../src/server';
import { newInstallation, type Settings } from './settings';

/** A server of its own. Given another's `settings`, it opens the same data. */
export async function startTestServer(
  overrides: Settings = {},
  extras?: ServerExtras,
) {
  const settings = overrides.DATA_DIR
    ? overrides
    : { ...(await newInstallation()), ...overrides };
  return { ...(await startServer(loadConfig(settings), extras)), settings };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

let shared: Promise<TestServer> | undefined;

/** The server that this worker's test files share; never close it. */
export const sharedServer = () => (shared ??= startTestServer());
