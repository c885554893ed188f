import type { Access } from '@fault-tracker/contract';
import { mapValues } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';

import { describeIssues, invalidField, ProblemError } from '../problem';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

const MAX_NESTING = 32;

const isTooDeep = (value: unknown, depth = 0): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth >= MAX_NESTING ||
    Object.values(value).some((inner) => isTooDeep(inner, depth + 1)));

function withoutDeepParts(value: unknown, depth = 0): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (depth >= MAX_NESTING) return null;
  const cut = (inner: unknown) => withoutDeepParts(inner, depth + 1);
  return Array.isArray(value) ? value.map(cut) : mapValues(value, cut);
}

/**
 * What clients write for "not given": nothing after a query's `=`, and null in
 * a body. In a PATCH, null may mean "remove", so there it stands.
 */
function withoutBlanks(input: unknown, method: string, part?: string) {
  if (typeof input !== 'object' || !input || Array.isArray(input)) return input;
  const isBlank = (value: unknown) =>
    part === 'querystring'
      ? value === ''
      : value === null && method !== 'PATCH';
  return Object.fromEntries(
    Object.entries(input).filter(([, value]) => !isBlank(value)),
  );
}

/** Reads JSON, and checks requests and answers against the contract. */
export function useContractJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') return done(null, undefined);
      void parseJson(request, text, (error, body: unknown) => {
        if (error || !isTooDeep(body)) return done(error, body);
        // One odd event must not fail a batch of the feed.
        if (request.routeOptions.config.access === 'feed') {
          return done(null, withoutDeepParts(body));
        }
        done(invalidField('body', `Nested more than ${MAX_NESTING} deep`));
      });
    },
  );

  app.setValidatorCompiler<z.ZodType>(
    ({ schema, method, httpPart }) =>
      (input) => {
        const { data, error } = schema.safeParse(
          withoutBlanks(input, method, httpPart),
        );
        if (!error) return { value: data };
        const detail = describeIssues(error, httpPart ?? 'request');
        return { error: new ProblemError('invalid_request', detail) };
      },
  );

  // Parsing drops every field that the contract does not name.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(schema.parse(answer)),
  );
}
