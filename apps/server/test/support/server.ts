import { onTestFinished } from 'vitest';

import { AdjustableClock } from '../../src/core/adjustable-clock';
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

/** A server for one test, with a clock that the test can set and wind. */
export async function startTimedServer(
  overrides?: Settings,
  extras?: ServerExtras,
) {
  const clock = new AdjustableClock();
  const server = await startTestServer(overrides, { ...extras, clock });
  onTestFinished(server.close);
  return { server, clock };
}

/** The server that this worker's test files share; `environment.ts` closes it. */
export const sharedServer = (): Promise<TestServer> =>
  (globalThis.sharedTestServer ??= startTestServer());
