import type { Endpoint, RequestOf, ResponseOf } from '@fault-tracker/contract';

import type { Outcome } from '../failures';

export interface CallOptions {
  idempotencyKey?: string;
  /** The upload of a multipart call. */
  file?: Blob;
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
