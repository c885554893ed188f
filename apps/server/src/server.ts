import type { Clock } from './core/clock';
import type { Config } from './core/config';
import type { Feature } from './core/feature';
import { openRuntime, type Runtime } from './core/runtime';
import { serve } from './core/serve';
import { createAuthenticator } from './features/accounts/authenticator';
import { createFeatures } from './features/all';
import { openControlChannel } from './operations/control-channel';

export interface ServerExtras {
  /** Keeps nothing: the database is in memory, media in a temporary folder. */
  memory?: boolean;
  /** The system's, unless a test or the demo gives another. */
  clock?: Clock;
  features?: Feature[];
  /** Runs once the database is ready, before any request or job. */
  prepare?: (runtime: Runtime) => Promise<void>;
}

export type Server = Awaited<ReturnType<typeof startServer>>;

export async function startServer(config: Config, extras: ServerExtras = {}) {
  const runtime = await openRuntime(config, extras);
  try {
    const authenticator = createAuthenticator(runtime);
    const features = [...createFeatures(runtime), ...(extras.features ?? [])];
    const { url, endpoints, stop } = await serve(
      runtime,
      authenticator,
      features,
      extras.prepare,
    );
    const closeChannel =
      config.databaseUrl || extras.memory
        ? undefined
        : await openControlChannel(runtime);
    let closed: Promise<void> | undefined;
    const close = () =>
      (closed ??= Promise.all([stop(), closeChannel?.()]).then(runtime.close));
    return { url, endpoints, runtime, close };
  } catch (error) {
    await runtime.close();
    throw error;
  }
}
