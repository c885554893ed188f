import type { WorkOrderErrorCode } from '@fault-tracker/contract';
import type * as z from 'zod';

import { cutText } from '../../../core/cut-text';
import {
  type OutboundAnswer,
  OutboundError,
} from '../../../core/outbound-http';
import type { WorkOrder } from '../work-order';

/** An order as the other system has it. */
export interface RemoteOrder {
  number: string;
  reference: string;
  /** Whether it waits for a second call to complete it. */
  isOutstanding?: boolean;
}

/** The calls reject with an error that {@link failureOf} explains. */
export interface MaintenanceSystem {
  /** What a search for an alarm's reference gives, which may be other orders. */
  search(reference: string): Promise<RemoteOrder[]>;
  create(order: WorkOrder): Promise<RemoteOrder>;
  /** For a system that cannot create an order as completed. */
  complete?(order: WorkOrder, remote: RemoteOrder): Promise<void>;
}

/** A found order counts only if it carries the alarm's reference. */
export const ownOrder = (found: RemoteOrder[], reference: string) =>
  found.find((order) => order.reference.toUpperCase() === reference);

export const isToBeCompleted = (
  { resolutionCode }: WorkOrder,
  settings: { sendAsCompleted: boolean; leaveOpenFor: string[] },
) =>
  settings.sendAsCompleted && !settings.leaveOpenFor.includes(resolutionCode);

const MAX_DETAIL_LENGTH = 300;

export class WorkOrderFailure extends Error {
  readonly detail: string;

  constructor(
    readonly code: WorkOrderErrorCode,
    detail = '',
  ) {
    super(code);
    const printable = detail.replace(/[\p{Cc}\p{Surrogate}]+/gu, ' ');
    this.detail = cutText(printable.trim(), MAX_DETAIL_LENGTH);
  }
}

/** Rethrows what is no fault of the other system or of the settings. */
export function failureOf(error: unknown): WorkOrderFailure {
  if (error instanceof WorkOrderFailure) return error;
  if (!(error instanceof OutboundError)) throw error;
  return new WorkOrderFailure(
    error.kind === 'answer_too_large' ? 'unexpected_answer' : error.kind,
    error.message,
  );
}

function codeOfStatus(status: number, isOwnError: boolean): WorkOrderErrorCode {
  // A proxy answered, and the system behind it may still be at work.
  if (status === 502 || status === 504 || (status >= 500 && !isOwnError)) {
    return 'no_answer';
  }
  if (status === 401 || status === 403) return 'sign_in_refused';
  if (status >= 500 || status === 408 || status === 429) return 'system_error';
  return status >= 400 ? 'refused' : 'unexpected_answer';
}

/** The body of a successful answer; any other answer throws its failure. */
export function readAnswer<Body>(
  { status, body }: OutboundAnswer,
  bodySchema: z.ZodType<Body>,
  errorMessageSchema: z.ZodType<string>,
): Body {
  const parsed = bodySchema.safeParse(body);
  if (status < 300 && parsed.success) return parsed.data;
  const message = errorMessageSchema.safeParse(body).data;
  throw new WorkOrderFailure(
    codeOfStatus(status, message !== undefined),
    message ?? `HTTP ${status}`,
  );
}

/** An id cut short could name another asset, so one too long is an error. */
export function wholeIdentifier(id: string, max: number): string {
  if (id.length <= max) return id;
  throw new WorkOrderFailure(
    'identifier_too_long',
    `${id} (${id.length} > ${max})`,
  );
}
