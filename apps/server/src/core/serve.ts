import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { type Config, originOf } from './config';
import { codeOf, OperatorError } from './errors';
import type { Feature } from './feature';
import { createApp } from './http/app';
import type { Authenticator } from './http/caller';
import { forgetOldKeys } from './http/idempotency';
import { registerRoute } from './http/register-route';
import { planRecurringJobs, Runner } from './jobs/runner';
import type { Runtime } from './runtime';

/** How long a shutdown waits for requests that are under way. */
const DRAIN_MS = 10_000;

async function listen(app: FastifyInstance, { host, port }: Config) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    throw new OperatorError(
      codeOf(error) === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what uses it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`,
    );
  }
  return originOf({ host, port: (app.server.address() as AddressInfo).port });
}

/** Runs features on an open runtime; `prepare` runs before the first request. */
export async function serve(
  runtime: Runtime,
  authenticator: Authenticator,
  features: Feature[],
  prepare?: (runtime: Runtime) => Promise<void>,
) {
  const { config, log } = runtime.services;
  const routes = features.flatMap((feature) => feature.routes ?? []);
  const workers = [
    forgetOldKeys,
    ...features.flatMap((feature) => feature.workers ?? []),
  ];

  await planRecurringJobs(runtime, workers);
  if (config.databaseUrl) await runtime.changes.listen(config.databaseUrl, log);
  for (const orgId of await runtime.organisationIds()) {
    for (const feature of features)
      await feature.prepare?.(runtime.scopeOf(orgId));
  }
  await prepare?.(runtime);

  const app = await createApp(runtime.services);
  for (const route of routes) registerRoute(app, runtime, authenticator, route);
  for (const { plugin } of features) if (plugin) await app.register(plugin);
  const url = await listen(app, config).catch(async (error: unknown) => {
    await app.close();
    throw error;
  });
  const runner = new Runner(runtime, workers);
  const stops = [
    () => runner.stop(),
    ...features.flatMap((feature) => feature.start?.(runtime) ?? []),
  ];

  return {
    url,
    endpoints: routes.map(({ endpoint }) => endpoint),
    async stop() {
      const cutOff = setTimeout(
        () => app.server.closeAllConnections(),
        DRAIN_MS,
      );
      // A kept-alive connection would otherwise outlast its last answer.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
      await Promise.all([app.close(), ...stops.map((stop) => stop())]);
      clearTimeout(cutOff);
      clearInterval(sweep);
    },
  };
}
