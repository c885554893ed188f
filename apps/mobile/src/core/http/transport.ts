import {
  API_BASE,
  API_VERSION,
  API_VERSION_HEADER,
  type Endpoint,
  pathOf,
  type RequestOf,
  type ResponseOf,
} from '@fault-tracker/contract';
import axios, { type AxiosAdapter } from 'axios';

import { fail, type Outcome } from '../failures';
import type { Timing } from '../timing';
import type { CallOptions } from './api';
import { connectionFailureOf } from './connection-failure';
import { resultOfReply, withVersionChecked } from './replies';

interface RequestParts {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
}

/** One HTTP exchange, whose reply is checked against the contract. */
export type Transport = <Call extends Endpoint>(
  serverUrl: string,
  endpoint: Call,
  request: RequestOf<Call>,
  options?: CallOptions & { accessToken?: string },
) => Outcome<ResponseOf<Call>>;

export function createTransport(
  timing: Timing,
  adapter?: AxiosAdapter,
): Transport {
  const http = axios.create({
    adapter,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return async (serverUrl, endpoint, request, options = {}) => {
    const { params, query, body } = request as RequestParts;
    const { accessToken, idempotencyKey, file, signal } = options;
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
        timeout: file ? timing.upload : timing.request,
        signal,
      });
      const result = resultOfReply(endpoint, status, data);
      return withVersionChecked(result, data, headers[API_VERSION_HEADER]);
    } catch (error) {
      return fail(connectionFailureOf(error));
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
