import {
  API_VERSION,
  type Endpoint,
  OLDEST_SERVER_API_VERSION,
  type ProblemCode,
  problemSchema,
  readTolerantly,
  type ResponseOf,
} from '@fault-tracker/contract';
import { err, ok, type Result } from 'neverthrow';

import { fail, type Failure, type FailureKind } from '../failures';

const KIND_OF_CODE: Partial<Record<string, FailureKind>> = {
  invalid_request: 'invalid',
  app_outdated: 'appOutdated',
  unknown_call: 'unknownCall',
  invalid_file: 'invalidFile',
  invalid_credentials: 'invalidCredentials',
  unauthenticated: 'sessionEnded',
  forbidden: 'forbidden',
  licence_inactive: 'licenceInactive',
  account_deactivated: 'accountDeactivated',
  edit_window_closed: 'editWindowClosed',
  not_found: 'notFound',
  conflict: 'conflict',
  impossible_transition: 'conflict',
  too_large: 'tooLarge',
  unsupported_media_type: 'invalidFile',
  idempotency_key_reused: 'alreadyDone',
  rate_limited: 'rateLimited',
} satisfies Partial<Record<ProblemCode, FailureKind>>;

/**
 * The failure that an error reply stands for. Only our server's own problem
 * document can refuse a write or end a session: a proxy's 401 or 404 cannot.
 */
function failureOfReply(status: number, body: unknown): Failure {
  const problem = problemSchema.safeParse(body);
  if (!problem.success) {
    return { kind: status === 413 ? 'tooLargeForProxy' : 'unexpectedReply' };
  }
  const { code, detail, current, changedBy, reason } = problem.data;
  const mayPass = status >= 500 || status === 408;
  const kind = mayPass ? 'serverError' : (KIND_OF_CODE[code] ?? 'invalid');
  return { kind, code, detail, current, changedBy, reason };
}

/** A reply's record, checked against the contract, or its failure. */
export function resultOfReply<Call extends Endpoint>(
  endpoint: Call,
  status: number,
  body: unknown,
): Result<ResponseOf<Call>, Failure> {
  if (status >= 300) return err(failureOfReply(status, body));
  const reply = readTolerantly(endpoint.response, body);
  return reply.success
    ? ok(reply.data as ResponseOf<Call>)
    : fail('unexpectedReply');
}

/** Puts the true cause in place of a result that a gap in version explains. */
export function withVersionChecked<Value>(
  result: Result<Value, Failure>,
  body: unknown,
  versionHeader: unknown,
): Result<Value, Failure> {
  // Servers of version 1 name none, and nor does a proxy or a captive portal.
  const version = Number(versionHeader ?? 1);
  if (result.isOk() || result.error.code) {
    return version < OLDEST_SERVER_API_VERSION
      ? fail('serverOutdated')
      : result;
  }
  const isUnreadable = versionHeader && typeof body === 'object';
  if (!isUnreadable || version === API_VERSION) return result;
  return fail(version > API_VERSION ? 'appOutdated' : 'serverOutdated');
}
