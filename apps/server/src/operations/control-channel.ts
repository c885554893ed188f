import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { Config } from '../core/config';
import { holderFileOf } from '../core/database/embedded/folder-lock';
import { OperatorError } from '../core/errors';
import type { Runtime } from '../core/runtime';
import { hashToken, randomToken } from '../core/secrets';
import { operations, type InputOf, type OperationName } from './operations';

const LOOPBACK = '127.0.0.1';

interface Command<Name extends OperationName = OperationName> {
  name: Name;
  input: InputOf<Name>;
}

export const perform = <Name extends OperationName>(
  runtime: Runtime,
  { name, input }: Command<Name>,
) => operations[name](runtime, input);

/**
 * Only one process can open the embedded database, so its server runs the
 * operator's commands for whoever can read the data folder.
 */
export async function openControlChannel(
  runtime: Runtime,
): Promise<() => Promise<void>> {
  const token = randomToken();
  const server = createServer((incoming, response) => {
    if (hashToken(incoming.headers.authorization ?? '') !== hashToken(token)) {
      response.writeHead(401).end();
      return;
    }
    void json(incoming)
      .then((command) => perform(runtime, command as Command))
      .then(
        (line) => ({ line }),
        (error: Error) => ({ failure: error.message }),
      )
      .then((outcome) => response.end(JSON.stringify(outcome)));
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  const file = holderFileOf(runtime.services.config.dataDir);
  const { port } = server.address() as AddressInfo;
  writeFileSync(file, JSON.stringify({ port, token }), { mode: 0o600 });
  return async () => {
    rmSync(file, { force: true });
    await once(server.close(), 'close');
  };
}

/** Has the folder's server run a command; undefined when no server has it. */
export async function performOnServer<Name extends OperationName>(
  config: Config,
  command: Command<Name>,
): Promise<string | undefined> {
  const file = holderFileOf(config.dataDir);
  if (!existsSync(file)) return undefined;
  const { port, token } = JSON.parse(readFileSync(file, 'utf8')) as {
    port: number;
    token: string;
  };
  // Not fetch, which gives up on a long backup after five minutes.
  const call = request({
    host: LOOPBACK,
    port,
    method: 'POST',
    agent: false,
    headers: { authorization: token },
  });
  const [response] = (await once(
    call.end(JSON.stringify(command)),
    'response',
  ).catch(() => {
    throw new OperatorError(
      `The server on ${config.dataDir} does not answer. Try again.`,
    );
  })) as [IncomingMessage];
  const { line, failure } = (await json(response)) as {
    line?: string;
    failure?: string;
  };
  if (failure) throw new OperatorError(failure);
  return line;
}
