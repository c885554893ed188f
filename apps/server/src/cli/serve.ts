import { Command } from 'commander';
import { eq } from 'drizzle-orm';

import { loadConfig } from '../core/config';
import { OperatorError } from '../core/errors';
import type { Runtime } from '../core/runtime';
import { organisations } from '../features/organisations/tables';
import { startServer } from '../server';
import { closeOnSignal } from './close-on-signal';

/** The demo's passwords are public, so real data never shares its database. */
export async function refuseDemoData({ database }: Runtime) {
  if (await database.orm.$count(organisations, eq(organisations.demo, true))) {
    throw new OperatorError(
      'This database holds the demo, whose passwords are public. Set DATA_DIR or DATABASE_URL to another.',
    );
  }
}

export const serveCommand = new Command('serve')
  .description('run the server')
  .action(async () => {
    const config = loadConfig(process.env);
    const server = await startServer(config, { prepare: refuseDemoData });
    closeOnSignal(server.close);
    console.log(`Serving at ${server.url}`);
    if (!config.pushGatewayUrl) {
      console.log(
        'PUSH_GATEWAY_URL is not set: alerts will not reach phones whose app is closed.',
      );
    }
  });
