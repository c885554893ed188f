import type { Endpoint, RequestOf, ResponseOf } from '@fault-tracker/contract';

import type { Outcome } from '../failures';

export interface CallOptions {
  idempotencyKey?: string;
  /** The upload of a multipart call. */
  file?: Blob;
  /** The answer may be too large for the usual time limit on a weak signal. */
  isLarge?: boolean;
  /** Gives what goes first. It is asked when the call is ready to go out. */
  waitFor?: () => Promise<unknown> | undefined;
  signal?: AbortSignal;
}

/** The server, as the signed-in user. Calls never throw. */
export interface Api {
  call<Call extends Endpoint>(
    endpoint: Call,
    request: RequestOf<Call>,
    options?: CallOptions,
  ): Outcome<ResponseOf<Call>>;
}
