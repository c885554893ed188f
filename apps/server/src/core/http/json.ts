import type { Access } from '@fault-tracker/contract';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';

import { MAX_NESTING, outlineJson } from '../json-outline';
import { describeIssues, invalidField, ProblemError } from '../problem';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

/** Real bodies take more for each value, so their size limits them first. */
const MIN_BYTES_PER_VALUE = 10;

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
      const { bodyLimit, config } = request.routeOptions;
      const maxValues = Math.ceil(bodyLimit / MIN_BYTES_PER_VALUE);
      const { values, isTooDeep, shallow } = outlineJson(text, maxValues);
      // One odd event must not fail a batch of the feed.
      if (isTooDeep && config.access !== 'feed') {
        done(invalidField('body', `Nested more than ${MAX_NESTING} deep`));
      } else if (values > maxValues) {
        done(
          new ProblemError('too_large', `body: More than ${maxValues} values`),
        );
      } else {
        void parseJson(request, shallow, done);
      }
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
