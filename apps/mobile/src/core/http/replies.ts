import {
  type Endpoint,
  type ProblemCode,
  problemSchema,
  type ResponseOf,
} from '@fault-tracker/contract';
import { err, ok, type Result } from 'neverthrow';

import { fail, type Failure, type FailureKind } from '../failures';

const KIND_OF_CODE: Partial<Record<string, FailureKind>> = {
  invalid_request: 'invalid',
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
    return { kind: status === 413 ? 'tooLarge' : 'unexpectedReply' };
  }
  const { code, detail, current, changedBy } = problem.data;
  const mayPass = status >= 500 || status === 408;
  const kind = mayPass ? 'serverError' : (KIND_OF_CODE[code] ?? 'invalid');
  return { kind, code, detail, current, changedBy };
}

/** A reply's record, checked against the contract, or its failure. */
export function resultOfReply<Call extends Endpoint>(
  endpoint: Call,
  status: number,
  body: unknown,
): Result<ResponseOf<Call>, Failure> {
  if (status >= 300) return err(failureOfReply(status, body));
  const reply = endpoint.response.safeParse(body);
  return reply.success
    ? ok(reply.data as ResponseOf<Call>)
    : fail('unexpectedReply');
}
