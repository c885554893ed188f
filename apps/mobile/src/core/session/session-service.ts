import {
  accountsApi,
  credentialsSchema,
  type User,
  userSchema,
} from '@fault-tracker/contract';
import { err } from 'neverthrow';
import * as z from 'zod';

import { fail, type Failure, type Outcome } from '../failures';
import type { Api } from '../http';
import type { Transport } from '../http/transport';
import type { CorePorts, Unsubscribe } from '../ports/types';
import { createSerialQueue } from '../storage/serial-queue';
import { type Account, accountKey, KEYS } from '../storage/keys';
import type { PriorityWriter } from '../storage/priority-writer';
import { decode, encode } from '../storage/versioned';
import { createAccountApi } from './account-api';
import { normaliseServerUrl } from './server-url';
import { createSessionStore } from './session-store';
import { createPendingSignOuts } from './pending-sign-outs';
import { TokenStore } from './token-store';

// Kept outside the keychain, so that a locked one cannot stop a start.
const format = {
  version: 1,
  schema: z.object({ serverUrl: z.string(), user: userSchema.nullable() }),
};

export interface SignedIn {
  account: Account;
  user: User;
  api: Api;
  accessToken(): Outcome<string>;
}

/** What lives as long as a user is signed in. */
export interface AccountData {
  open(signedIn: SignedIn): Outcome<void>;
  close(options: { forget: boolean }): Promise<void>;
}

type SignedInHook = (user: User) => Unsubscribe | undefined;

export function createSessionService(
  ports: CorePorts,
  transport: Transport,
  write: PriorityWriter,
  data: AccountData,
) {
  const store = createSessionStore(ports.defaultServerUrl);
  const signOuts = createPendingSignOuts(ports.secrets, transport);
  const serially = createSerialQueue();
  const hooks: SignedInHook[] = [];
  let hookStops: (Unsubscribe | undefined)[] = [];
  let active: { account: Account; tokens: TokenStore } | null = null;

  const showSignedOut = (reason: Failure | null) =>
    store.setState({ session: { status: 'signedOut', reason } });

  async function enter(account: Account, user: User, tokens: TokenStore) {
    active = { account, tokens };
    // An expired token is renewed while the cache loads.
    void tokens.usable();
    const opened = await data.open({
      account,
      user,
      api: createAccountApi(account.serverUrl, transport, tokens, (reason) => {
        void serially(async () => {
          if (active?.tokens === tokens) await end(reason);
        });
      }),
      accessToken: async () =>
        (await tokens.current()).map(({ accessToken }) => accessToken),
    });
    if (opened.isErr()) {
      active = null;
      showSignedOut(opened.error);
      return opened;
    }
    store.setState({
      session: { status: 'signedIn', userId: user.id },
      serverUrl: account.serverUrl,
    });
    hookStops = hooks.map((hook) => hook(user));
    return opened;
  }

  async function leave(options: { forget: boolean }) {
    for (const stop of hookStops.splice(0)) stop?.();
    active?.tokens.close();
    active = null;
    await data.close(options);
  }

  async function end(reason: Failure | null) {
    if (!active) return;
    const { account, tokens } = active;
    const { serverUrl } = account;
    const last = await tokens.current();
    if (last.isOk()) {
      await signOuts.add({ serverUrl, refreshToken: last.value.refreshToken });
    }
    await write(KEYS.session, encode(format, { serverUrl, user: null }));
    await tokens.erase();
    showSignedOut(reason);
    await leave({ forget: true });
    ports.tabs.announce('session');
    void signOuts.deliver();
  }

  /** Becomes what the store says, at the start or after another tab's change. */
  async function resume() {
    const text = await ports.storage.get(KEYS.session).catch(() => null);
    const { serverUrl, user } = decode(format, text) ?? {
      serverUrl: ports.defaultServerUrl,
      user: null,
    };
    const account = user && { serverUrl, userId: user.id };
    if (active) {
      if (account && accountKey(account) === accountKey(active.account)) return;
      showSignedOut(null);
      await leave({ forget: true });
    }
    store.setState({ serverUrl });
    if (!account) return showSignedOut(null);
    await enter(account, user, new TokenStore(account, ports, transport));
  }

  return {
    store,
    account: () => active?.account ?? null,

    /** Runs the hook after each sign-in and each signed-in start. */
    whileSignedIn(hook: SignedInHook) {
      hooks.push(hook);
    },

    async signIn(form: {
      serverUrl: string;
      email: string;
      password: string;
    }): Outcome<void> {
      const serverUrl = normaliseServerUrl(form.serverUrl);
      if (!serverUrl) return fail('invalidAddress');
      const { data: body } = credentialsSchema.safeParse(form);
      if (!body) return fail('invalidCredentials');

      const session = await transport(serverUrl, accountsApi.signIn, { body });
      if (session.isErr()) return err(session.error);
      const { user } = session.value;
      if (!user.contractActive) return fail('licenceInactive');

      return serially(async () => {
        await end(null);
        const account = { serverUrl, userId: user.id };
        const tokens = new TokenStore(account, ports, transport);
        await tokens.keep(session.value);
        const text = encode(format, { serverUrl, user });
        const stored = await write(KEYS.session, text);
        if (stored.isErr()) return stored;
        ports.tabs.announce('session');
        return enter(account, user, tokens);
      });
    },

    /** Clears the replica. Unsent work stays, for this user on this server. */
    signOut: () => serially(() => end(null)),

    start() {
      const deliver = () => void signOuts.deliver();
      const stops = [
        ports.connectivity.onChange((connected) => connected && deliver()),
        ports.foreground.onChange((isActive) => isActive && deliver()),
        ports.tabs.onNews(
          (news) => news === 'session' && void serially(resume),
        ),
      ];
      deliver();
      return {
        ready: serially(resume),
        stop() {
          for (const stop of stops) stop();
          return serially(async () => {
            await leave({ forget: false });
            store.setState({ session: { status: 'starting' } });
          });
        },
      };
    },
  };
}
