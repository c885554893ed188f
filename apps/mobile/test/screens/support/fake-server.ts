import { setTimeout } from 'node:timers/promises';

import {
  accountsApi,
  ALARM_COMMAND_KINDS,
  alarmsApi,
  API_BASE,
  API_VERSION,
  API_VERSION_HEADER,
  applyAlarmCommand,
  DEFAULT_RESOLUTION_CODES,
  type Endpoint,
  logbookApi,
  PROBLEM_STATUS,
  pushApi,
  syncApi,
  toAssetRow,
} from '@fault-tracker/contract';
import { AxiosError } from 'axios';

import { aUser, smallRailway } from '../../support/records';

const headers = { [API_VERSION_HEADER]: API_VERSION };

/** Thrown by a handler, it becomes the server's answer. */
export const problem = (code, more = {}) => ({
  status: PROBLEM_STATUS[code],
  code,
  title: code,
  detail: code,
  ...more,
});

/**
 * Just enough of a server to draw screens. It shows how they handle answers;
 * whether the calls are right is for the tests against the real one.
 */
export function fakeServer(given = {}) {
  const data = {
    user: aUser(),
    assets: smallRailway(),
    alarms: [],
    guides: [],
    logbook: [],
    documents: [],
    colleagues: [],
    messages: [],
    feed: {
      lastContactAt: new Date().toISOString(),
      silent: false,
      rejectedCount: 0,
    },
    ...given,
    orgConfig: {
      orgId: 'org',
      name: 'Test Railway',
      supportPhone: '+44 20 7946 0018',
      contacts: [],
      supportEmail: 'support@example.test',
      mmsType: 'none',
      languages: ['en', 'de', 'fr'],
      resolutionCodes: [...DEFAULT_RESOLUTION_CODES],
      ...given.orgConfig,
    },
  };
  const handlers = new Map();
  const calls = [];

  const server = {
    /** Every sync sends all of it. */
    data,
    isReachable: true,
    now: () => Date.now(),
    /** A call without a handler gets a 503, so a write stays queued. */
    on: (endpoint: Endpoint, handle) => void handlers.set(endpoint, handle),
    callsTo: (endpoint: Endpoint) =>
      calls.filter((call) => call.endpoint === endpoint),

    async adapter(config) {
      if (!server.isReachable) throw new AxiosError('Network Error');
      const path = config.url.slice(
        config.url.indexOf(API_BASE) + API_BASE.length,
      );
      for (const [endpoint, handle] of handlers) {
        const pattern = endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)');
        const match = new RegExp(`^${pattern}$`).exec(path);
        if (!match || endpoint.method !== config.method.toUpperCase()) continue;
        const body =
          typeof config.data === 'string'
            ? JSON.parse(config.data)
            : config.data;
        const call = {
          endpoint,
          params: { ...match.groups },
          query: config.params,
          body,
        };
        calls.push(call);
        try {
          return { status: 200, data: await handle(call), headers, config };
        } catch (thrown) {
          if (thrown instanceof Error) throw thrown;
          return { status: thrown.status, data: thrown, headers, config };
        }
      }
      return { status: 503, data: problem('unavailable'), headers, config };
    },
  };

  const session = () => ({
    accessToken: 'access',
    refreshToken: 'refresh',
    user: data.user,
  });
  server.on(accountsApi.signIn, session);
  server.on(accountsApi.refresh, session);
  server.on(accountsApi.signOut, () => ({ ok: true }));
  server.on(accountsApi.updateMe, ({ body }) => Object.assign(data.user, body));
  server.on(pushApi.status, () => ({ gatewayConfigured: true }));
  server.on(pushApi.registerToken, () => ({ ok: true }));
  server.on(alarmsApi.list, () => ({ items: [], nextCursor: null }));
  server.on(logbookApi.list, () => ({ items: [], nextCursor: null }));
  const syncPage = () => ({
    ...data,
    assets: data.assets.map(toAssetRow),
    messages: data.messages,
    colleagues: [data.user, ...data.colleagues].map((user) => ({
      active: true,
      ...user,
    })),
    cursor: 'cursor',
    hasMore: false,
    hasAllAlarms: true,
    reset: false,
    serverTime: new Date(server.now()).toISOString(),
    removed: { guides: [], logbook: [] },
  });
  server.on(syncApi.changes, syncPage);

  for (const kind of ALARM_COMMAND_KINDS) {
    server.on(alarmsApi[kind], ({ params, body }) => {
      const at = new Date().toISOString();
      const alarm = data.alarms.find(({ id }) => id === params.id);
      const context = { actor: data.user, at, recordedAt: at };
      return Object.assign(
        alarm,
        applyAlarmCommand(alarm, { ...body, kind }, context),
      );
    });
  }

  return Object.assign(server, {
    /** Makes each sync wait. The result answers the next, with these fields changed. */
    holdSync() {
      const waiting = [];
      server.on(
        syncApi.changes,
        () => new Promise((answer) => waiting.push(answer)),
      );
      return async (fields = {}) => {
        while (waiting.length === 0) await setTimeout(1);
        waiting.shift()({ ...syncPage(), ...fields });
        await setTimeout(1);
      };
    },
  });
}
