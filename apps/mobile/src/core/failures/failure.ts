import type { Problem } from '@fault-tracker/contract';
import { err, ok, type Result } from 'neverthrow';

export const FAILURE_KINDS = [
  'offline',
  'timeout',
  'untrustedCertificate',
  'plainHttp',
  'unexpectedReply',
  'serverError',
  'appOutdated',
  'serverOutdated',
  'unknownCall',
  'rateLimited',
  'invalidCredentials',
  'sessionEnded',
  'licenceInactive',
  'accountDeactivated',
  'forbidden',
  'editWindowClosed',
  'notFound',
  'conflict',
  'invalid',
  'alreadyDone',
  'tooLarge',
  'tooLargeForProxy',
  'invalidFile',
  'invalidAddress',
  'storageFull',
  'keychainLocked',
  'photoMissing',
  'cameraDenied',
] as const;
export type FailureKind = (typeof FAILURE_KINDS)[number];

export interface Failure extends Pick<
  Problem,
  'current' | 'changedBy' | 'reason'
> {
  kind: FailureKind;
  /** The problem's code, when our server answered with one. */
  code?: string;
  /** The cause in the server's own words, which are English. */
  detail?: string;
}

export type Outcome<Value> = Promise<Result<Value, Failure>>;

export const fail = (kind: FailureKind) => err<never, Failure>({ kind });

/** Runs device work that may throw, naming the failure if it does. */
export async function attempt<Value>(
  work: () => Promise<Value>,
  kind: FailureKind,
): Outcome<Value> {
  try {
    return ok(await work());
  } catch {
    return fail(kind);
  }
}

/** Whether the phone itself refused the connection as unsafe. */
export const isUnsafeConnection = ({ kind }: Failure) =>
  kind === 'untrustedCertificate' || kind === 'plainHttp';

/** Whether our server was not heard from; a captive portal is not our server. */
export const isUnreachable = (failure: Failure) =>
  isUnsafeConnection(failure) ||
  ['offline', 'timeout', 'unexpectedReply'].includes(failure.kind);

/** Whether the server has turned this user away, whatever they ask. */
export const endsSession = ({ kind }: Failure) =>
  kind === 'sessionEnded' ||
  kind === 'licenceInactive' ||
  kind === 'accountDeactivated';

/** Whether the app or the server has to be updated before they can talk. */
export const needsUpdate = ({ kind }: Failure) =>
  kind === 'appOutdated' || kind === 'serverOutdated';

/** Whether the same call can succeed later. */
export const isTemporary = (failure: Failure) =>
  isUnreachable(failure) ||
  endsSession(failure) ||
  needsUpdate(failure) ||
  ['serverError', 'rateLimited', 'keychainLocked', 'storageFull'].includes(
    failure.kind,
  );
