import { ACCESS_TOKEN_SECONDS, accountsApi } from '@fault-tracker/contract';
import { err, ok } from 'neverthrow';
import * as z from 'zod';

import { attempt, fail, type Outcome } from '../failures';
import type { Transport } from '../http/transport';
import type { CorePorts } from '../ports/types';
import { type Account, accountKey } from '../storage/keys';
import { decode, encode } from '../storage/versioned';

const TOKENS_KEY = 'tokens';

const format = {
  version: 1,
  schema: z.object({
    owner: z.string(),
    accessToken: z.string(),
    refreshToken: z.string(),
    /** By the phone's own clock, so that its error does not matter. */
    receivedAt: z.number().optional(),
  }),
};

type Tokens = Omit<z.infer<typeof format.schema>, 'owner'>;

/** One account's tokens. Only the server's own refusal is `sessionEnded`. */
export class TokenStore {
  private tokens?: Tokens;
  /** The keychain refused the newest tokens, so its own are out of date. */
  private unsaved = false;
  private refreshing?: Outcome<Tokens>;
  private closed = false;

  constructor(
    private readonly account: Account,
    private readonly ports: Pick<CorePorts, 'secrets' | 'tabs' | 'clock'>,
    private readonly transport: Transport,
  ) {}

  async current(): Outcome<Tokens> {
    if (this.tokens && this.unsaved) await this.keep(this.tokens);
    return this.tokens ? ok(this.tokens) : this.read();
  }

  /** Renews tokens that are known to have expired, which saves the round trip of a 401. */
  async usable(): Outcome<Tokens> {
    const known = await this.current();
    if (known.isErr()) return known;
    const { accessToken, receivedAt = Infinity } = known.value;
    const age = this.ports.clock.wallMs() - receivedAt;
    return age > ACCESS_TOKEN_SECONDS * 1000 ? this.renew(accessToken) : known;
  }

  /** Tokens newer than the refused one. All callers share one refresh. */
  async renew(refusedAccessToken: string): Outcome<Tokens> {
    if (this.tokens && this.tokens.accessToken !== refusedAccessToken) {
      return ok(this.tokens);
    }
    this.refreshing ??= this.ports.tabs
      .exclusive(TOKENS_KEY, () => this.refresh(refusedAccessToken))
      .finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  async keep({
    accessToken,
    refreshToken,
    receivedAt = this.ports.clock.wallMs(),
  }: Tokens) {
    if (this.closed) return;
    this.tokens = { accessToken, refreshToken, receivedAt };
    const owner = accountKey(this.account);
    const text = encode(format, { owner, ...this.tokens });
    const saved = await attempt(
      () => this.ports.secrets.set(TOKENS_KEY, text),
      'keychainLocked',
    );
    this.unsaved = saved.isErr();
  }

  /** Stops a refresh that is under way from storing its tokens. */
  close() {
    this.closed = true;
  }

  async erase() {
    this.close();
    await this.ports.secrets.remove(TOKENS_KEY).catch(() => undefined);
  }

  private async read(): Outcome<Tokens> {
    const text = await attempt(
      () => this.ports.secrets.get(TOKENS_KEY),
      'keychainLocked',
    );
    if (text.isErr()) return err(text.error);
    const stored = decode(format, text.value);
    if (stored?.owner !== accountKey(this.account)) return fail('sessionEnded');
    this.tokens = stored;
    return ok(stored);
  }

  private async refresh(refusedAccessToken: string): Outcome<Tokens> {
    // Another tab may have refreshed already.
    const known = await (this.unsaved ? this.current() : this.read());
    if (known.isErr() || known.value.accessToken !== refusedAccessToken) {
      return known;
    }
    const session = await this.transport(
      this.account.serverUrl,
      accountsApi.refresh,
      { body: { refreshToken: known.value.refreshToken } },
    );
    if (session.isOk()) await this.keep(session.value);
    else if (session.error.kind === 'invalidCredentials') {
      return fail('sessionEnded');
    }
    return session;
  }
}
