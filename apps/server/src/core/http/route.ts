import type {
  Endpoint,
  ParsedRequestOf,
  ResponseOf,
} from '@fault-tracker/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { ProblemError } from '../problem';
import type { Scope } from '../scope/scope';
import type { Writer } from '../scope/writer';
import type { Services } from '../services';
import type { Caller, FeedCaller } from './caller';
import type { Upload } from './upload';

const MAX_BYTES = 1024 * 1024;
/** Anyone can send these, and the longest credentials fit twice. */
const MAX_PUBLIC_BYTES = 4 * 1024;

export interface PublicContext {
  /** For a route whose own token or signature names the organisation. */
  scopeOf(orgId: string): Scope;
  /** Checks the bearer token, for a route that takes it or something else. */
  authenticate(): Promise<Caller>;
}

export interface ScopedContext<Answer> {
  scope: Scope;
  /**
   * The request's transaction. What `work` returns is stored with it under the
   * request's Idempotency-Key, and is the answer to every repeat.
   */
  commit(work: (tx: Writer) => Promise<Answer>): Promise<Answer>;
}

type AccessContext<Call extends Endpoint> = Call['access'] extends 'public'
  ? PublicContext
  : ScopedContext<ResponseOf<Call>> &
      (Call['access'] extends 'feed' ? { feed: FeedCaller } : { user: Caller });

type RouteContext<Call extends Endpoint> = Services &
  ParsedRequestOf<Call> &
  AccessContext<Call> &
  (Call extends { multipart: true } ? { upload: Upload } : unknown) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

export interface Route {
  endpoint: Endpoint;
  /** The largest body, or uploaded file, that it takes. */
  maxBytes: number;
  /** The most calls that it takes from one address, per instance. */
  maxPerMinute?: number;
  /** Whether it gives many requests one and the same object. */
  sharesAnswers: boolean;
  /** Hears of each call that is refused although its credential is valid. */
  onRefused?: (scope: Scope, problem: ProblemError) => Promise<void>;
  handle(context: object): unknown;
}

export const route = <Call extends Endpoint>(
  endpoint: Call,
  handle: (
    context: RouteContext<Call>,
  ) => ResponseOf<Call> | PromiseLike<ResponseOf<Call>>,
  options: Partial<Omit<Route, 'endpoint' | 'handle'>> = {},
): Route => ({
  endpoint,
  maxBytes: endpoint.access === 'public' ? MAX_PUBLIC_BYTES : MAX_BYTES,
  sharesAnswers: false,
  ...options,
  handle: handle as Route['handle'],
});
