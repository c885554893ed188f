import {
  API_BASE,
  API_VERSION,
  API_VERSION_HEADER,
  type Endpoint,
  pathOf,
  type RequestOf,
  type ResponseOf,
} from '@fault-tracker/contract';
import axios from 'axios';
import { clamp } from 'es-toolkit/math/clamp';

import { fail, type Outcome } from '../failures';
import type { CorePorts } from '../ports/types';
import type { Timing } from '../timing';
import type { CallOptions } from './api';
import { connectionFailureOf } from './connection-failure';
import { resultOfReply, withVersionChecked } from './replies';

interface RequestParts {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
}

/** How many times its usual limit a large call may be given. */
const MAX_STRETCH = 8;

/** One HTTP exchange, whose reply is checked against the contract. */
export type Transport = <Call extends Endpoint>(
  serverUrl: string,
  endpoint: Call,
  request: RequestOf<Call>,
  options?: CallOptions & { accessToken?: string },
) => Outcome<ResponseOf<Call>>;

export function createTransport(
  timing: Timing,
  { httpAdapter, clock }: Pick<CorePorts, 'httpAdapter' | 'clock'>,
): Transport {
  const http = axios.create({
    adapter: httpAdapter,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  // A large call gets twice as long as its last took, so that a slow link
  // finishes it instead of starting it again for ever.
  const lastDurations = new Map<Endpoint, number>();

  return async (serverUrl, endpoint, request, options = {}) => {
    const { params, query, body } = request as RequestParts;
    const { accessToken, idempotencyKey, file, isLarge, signal } = options;
    const usual = file ? timing.upload : timing.request;
    const needed = 2 * (lastDurations.get(endpoint) ?? 0);
    const startedAt = clock.monotonicMs();
    try {
      const { status, data, headers } = await http.request<unknown>({
        method: endpoint.method,
        url: serverUrl + API_BASE + pathOf(endpoint, params),
        params: query,
        data: file ? formWith(file) : (body ?? undefined),
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          [API_VERSION_HEADER]: API_VERSION,
          'Idempotency-Key': idempotencyKey,
          'Content-Type': contentTypeOf(file, body),
        },
        timeout: clamp(needed, usual, usual * MAX_STRETCH),
        signal,
      });
      const result = resultOfReply(endpoint, status, data);
      return withVersionChecked(result, data, headers[API_VERSION_HEADER]);
    } catch (error) {
      return fail(connectionFailureOf(error));
    } finally {
      if (file || isLarge) {
        lastDurations.set(endpoint, clock.monotonicMs() - startedAt);
      }
    }
  };
}

// Left alone, axios labels React Native's form data as URL-encoded.
function contentTypeOf(file: Blob | undefined, body: unknown) {
  if (file) return 'multipart/form-data';
  return body == null ? false : 'application/json';
}

function formWith(file: Blob): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}
