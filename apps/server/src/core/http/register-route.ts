import {
  API_BASE,
  PROBLEM_STATUS,
  problemSchema,
  type Access,
  type Endpoint,
} from '@fault-tracker/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { ProblemError } from '../problem';
import type { Runtime } from '../runtime';
import type { Authenticator, Caller, FeedCaller } from './caller';
import { handleOnce } from './idempotency';
import type { PublicContext, Route } from './route';
import { toProblemError } from './send-problem';
import { sharedBodyOf } from './shared-answers';
import { readUpload } from './upload';

/** Stricter than the pages' policy, and short enough for a sync of 1 KB. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'",
};

function bearerOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token)
    throw new ProblemError('unauthenticated', 'A bearer token is needed');
  return token;
}

async function admit(
  authenticator: Authenticator,
  access: Access,
  request: FastifyRequest,
): Promise<Caller | FeedCaller> {
  if (access === 'feed') return authenticator.feed(bearerOf(request));
  const user = await authenticator.user(bearerOf(request));
  if (access === 'manager' && user.role !== 'manager') {
    throw new ProblemError('forbidden', 'Only a manager may do this');
  }
  if (access === 'admin' && !user.admin) {
    throw new ProblemError('forbidden', 'Only an administrator may do this');
  }
  return user;
}

function schemaOf(endpoint: Endpoint) {
  const { path, access, summary, params, query, body, response } = endpoint;
  const { documentedBody } = endpoint;
  const scheme = access === 'feed' ? 'feedKey' : 'accessToken';
  return {
    summary,
    description: `Access: ${access}`,
    tags: path.split('/').slice(1, 2),
    security: access === 'public' ? [] : [{ [scheme]: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && !endpoint.multipart && { body }),
    ...(endpoint.multipart && {
      consumes: ['multipart/form-data'],
      documentedBody: z.object({ file: z.file() }),
    }),
    ...(documentedBody && { documentedBody }),
    response: { 200: response, default: problemSchema },
  };
}

export function registerRoute(
  app: FastifyInstance,
  { services, scopeOf }: Runtime,
  authenticator: Authenticator,
  { endpoint, maxBytes, maxPerMinute, sharesAnswers, onRefused, handle }: Route,
) {
  const { access } = endpoint;
  const callers = new WeakMap<FastifyRequest, Caller | FeedCaller>();

  app.route({
    method: endpoint.method,
    url: API_BASE + endpoint.path,
    schema: schemaOf(endpoint),
    bodyLimit: maxBytes,
    config: {
      access,
      rateLimit: !!maxPerMinute && { max: maxPerMinute, timeWindow: 60_000 },
    },
    helmet: { contentSecurityPolicy: false },
    // Before the body is read, so that a stranger cannot make us read one.
    async onRequest(request, reply) {
      void reply.headers(API_HEADERS);
      if (access === 'public') return;
      callers.set(request, await admit(authenticator, access, request));
    },
    async onError(request, _reply, error) {
      const caller = callers.get(request);
      const problem = toProblemError(error);
      if (!caller || PROBLEM_STATUS[problem.code] >= 500) return;
      await onRefused?.(scopeOf(caller.orgId), problem);
    },
    async handler(request, reply) {
      const { params, query, body } = request;
      const upload = endpoint.multipart && (await readUpload(reply, maxBytes));
      const context = {
        ...services,
        request,
        reply,
        params,
        query,
        body,
        upload,
      };

      const caller = callers.get(request);
      if (!caller) {
        const open: PublicContext = {
          scopeOf,
          authenticate: async () => authenticator.user(bearerOf(request)),
        };
        return handle({ ...context, ...open });
      }
      const scope = scopeOf(caller.orgId);
      const who = access === 'feed' ? { feed: caller } : { user: caller };
      const write = { scope, callerId: caller.id };
      const answer = await handleOnce({ ...context, ...write }, (commit) =>
        handle({ ...context, ...who, scope, commit }),
      );
      return sharesAnswers ? sharedBodyOf(answer as object, reply) : answer;
    },
  });
}
