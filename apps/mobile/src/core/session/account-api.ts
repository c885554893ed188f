import { err } from 'neverthrow';

import { endsSession, fail, type Failure } from '../failures';
import type { Api } from '../http';
import type { Transport } from '../http/transport';
import type { TokenStore } from './token-store';

/** Calls as one user: a 401 is answered by one refresh and one more try. */
export function createAccountApi(
  serverUrl: string,
  transport: Transport,
  tokens: TokenStore,
  onSessionEnded: (reason: Failure) => void,
): Api {
  const call: Api['call'] = async (endpoint, request, options) => {
    const send = (accessToken: string) =>
      transport(serverUrl, endpoint, request, { ...options, accessToken });

    const known = await tokens.usable();
    if (known.isErr()) return err(known.error);
    await options?.waitFor?.();
    const first = await send(known.value.accessToken);
    if (first.isOk() || first.error.kind !== 'sessionEnded') return first;

    const renewed = await tokens.renew(known.value.accessToken);
    if (renewed.isErr()) return err(renewed.error);
    const second = await send(renewed.value.accessToken);
    // The session has just been renewed, so another 401 does not end it.
    const refusedAgain = second.isErr() && second.error.kind === 'sessionEnded';
    return refusedAgain ? fail('serverError') : second;
  };

  return {
    async call(endpoint, request, options) {
      const result = await call(endpoint, request, options);
      if (result.isErr() && endsSession(result.error)) {
        onSessionEnded(result.error);
      }
      return result;
    },
  };
}
