import { accountsApi } from '@fault-tracker/contract';
import * as z from 'zod';

import { isTemporary } from '../failures';
import type { Transport } from '../http/transport';
import type { SecretStore } from '../ports/types';
import { createSerialQueue } from '../storage/serial-queue';
import { decode, encode } from '../storage/versioned';

const KEY = 'sign-outs';

/** As many as fit in one keychain value. */
const MAX_WAITING = 5;

const signOutSchema = z.object({
  serverUrl: z.string(),
  refreshToken: z.string(),
});
type SignOut = z.infer<typeof signOutSchema>;

const format = { version: 1, schema: z.array(signOutSchema) };

/**
 * Tells the server of a sign-out, later if need be: until it hears, it keeps
 * pushing that user's alerts to this phone.
 */
export function createPendingSignOuts(
  secrets: SecretStore,
  transport: Transport,
) {
  const serially = createSerialQueue();
  const read = async () => decode(format, await secrets.get(KEY)) ?? [];
  const change = (edit: (waiting: SignOut[]) => SignOut[]) =>
    serially(async () =>
      secrets.set(KEY, encode(format, edit(await read()))),
    ).catch(() => undefined);

  return {
    add: (signOut: SignOut) =>
      change((waiting) => [...waiting, signOut].slice(-MAX_WAITING)),

    async deliver() {
      for (const { serverUrl, refreshToken } of await read().catch(() => [])) {
        const told = await transport(serverUrl, accountsApi.signOut, {
          body: { refreshToken },
        });
        if (told.isErr() && isTemporary(told.error)) continue;
        await change((waiting) =>
          waiting.filter((signOut) => signOut.refreshToken !== refreshToken),
        );
      }
    },
  };
}
