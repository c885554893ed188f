import { API_BASE, LIVE_PATH } from '@fault-tracker/contract';
import { getTableName } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';

import { ProblemError } from '../../core/problem';
import type { Runtime } from '../../core/runtime';
import type { OrgTable } from '../../core/scope/reader';
import { createAuthenticator } from '../accounts/authenticator';
import { users } from '../accounts/tables';
import { organisations } from '../organisations/tables';
import { CHANGED, REFUSED, ConnectedPhones } from './connected-phones';

const TOKEN_WAIT_MS = 10_000;
/** Below the minute after which proxies commonly drop a quiet connection. */
const HEARTBEAT_MS = 25_000;
const SERVER_ERROR = 1011;

const ACCESS_TABLES = new Set<string>([users, organisations].map(getTableName));

/** Tells connected phones when one of `tables` has changed. */
export function serveLiveSignals(
  app: FastifyInstance,
  runtime: Runtime,
  tables: OrgTable[],
) {
  const { changes, scopeOf, services } = runtime;
  const authenticator = createAuthenticator(runtime);
  const replicated = new Set(tables.map(getTableName));
  const phonesByOrg = new Map<string, ConnectedPhones>();
  const awaitingPong = new WeakSet<WebSocket>();

  const closeRefused = (phones: ConnectedPhones) =>
    void phones
      .closeRefused()
      .catch((err: unknown) =>
        services.log.warn({ err }, 'Could not check live sockets'),
      );

  async function join(socket: WebSocket, accessToken: string) {
    const { orgId, sessionId } = await authenticator.user(accessToken);
    if (socket.readyState !== socket.OPEN) return;
    const phones =
      phonesByOrg.get(orgId) ?? new ConnectedPhones(scopeOf(orgId));
    phonesByOrg.set(orgId, phones);
    phones.sockets.set(socket, sessionId);
    socket.on('close', () => phones.sockets.delete(socket));
    // Something may have changed between the phone's last sync and now.
    socket.send(CHANGED);
  }

  app.get(
    API_BASE + LIVE_PATH,
    { websocket: true, schema: { hide: true } },
    (socket) => {
      const tooLate = setTimeout(
        () => socket.close(REFUSED),
        TOKEN_WAIT_MS,
      ).unref();
      socket.on('pong', () => awaitingPong.delete(socket));
      socket.once('message', (token) => {
        clearTimeout(tooLate);
        join(socket, String(token)).catch((error: unknown) =>
          socket.close(error instanceof ProblemError ? REFUSED : SERVER_ERROR),
        );
      });
    },
  );

  changes.on('change', (change) => {
    const phones = phonesByOrg.get(change.orgId);
    if (!phones) return;
    if (change.tables.some((table) => replicated.has(table))) phones.signal();
    if (change.tables.some((table) => ACCESS_TABLES.has(table)))
      closeRefused(phones);
  });
  changes.on('gap', () => phonesByOrg.forEach((phones) => phones.signal()));

  const heartbeat = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      awaitingPong.add(socket);
    }
    phonesByOrg.forEach(closeRefused);
  }, HEARTBEAT_MS).unref();

  app.addHook('preClose', async () => {
    clearInterval(heartbeat);
    // A phone in a tunnel would never answer a polite close.
    for (const socket of app.websocketServer.clients) socket.terminate();
  });
}
