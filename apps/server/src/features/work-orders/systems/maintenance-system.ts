import type { WorkOrderErrorCode } from '@fault-tracker/contract';
import type * as z from 'zod';

import { cutText } from '../../../core/cut-text';
import {
  type OutboundAnswer,
  OutboundError,
} from '../../../core/outbound-http';
import type { WorkOrder } from '../work-order';

/** Both calls reject with an error that {@link failureOf} explains. */
export interface MaintenanceSystem {
  /** The number of the order that carries this alarm reference, if any. */
  find(reference: string): Promise<string | null>;
  /** Creates the order and gives its number. */
  create(order: WorkOrder): Promise<string>;
}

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

  /** Whether a create that failed this way may have made its order anyway. */
  get leavesOutcomeUnknown() {
    return ['no_answer', 'system_error', 'unexpected_answer'].includes(
      this.code,
    );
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

function codeOfStatus(status: number): WorkOrderErrorCode {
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
  throw new WorkOrderFailure(codeOfStatus(status), message ?? `HTTP ${status}`);
}

/** An id cut short could name another asset, so one too long is an error. */
export function wholeIdentifier(id: string, max: number): string {
  if (id.length <= max) return id;
  throw new WorkOrderFailure(
    'identifier_too_long',
    `${id} (${id.length} > ${max})`,
  );
}
