import { Command } from 'commander';

import { loadConfig } from '../core/config';
import { refuseDemoData } from '../operations/refuse-demo-data';
import { startServer } from '../server';
import { supervise } from './supervise';

export const serveCommand = new Command('serve')
  .description('run the server')
  .action(async () => {
    const config = loadConfig(process.env);
    const server = await startServer(config, { prepare: refuseDemoData });
    supervise(server);
    console.log(`Serving at ${server.url}`);
    if (!config.pushGatewayUrl) {
      console.log(
        'PUSH_GATEWAY_URL is not set: alerts will not reach phones whose app is closed.',
      );
    }
  });
