import {
  accountsApi,
  API_BASE,
  type Endpoint,
  MAX_PAGE_SIZE,
  type Page,
  pathOf,
  type Problem,
  problemSchema,
  type RequestOf,
  type ResponseOf,
} from '@fault-tracker/contract';
import axios, { isAxiosError } from 'axios';

import { session } from './session';

const READ_TIMEOUT_MS = 15_000;

/** A refusal by the server; `status` is 0 when there was no answer. */
export class ApiError extends Error {
  constructor(
    message: string,

    readonly status: number,
    readonly problem?: Problem,
  ) {
    super(message);
  }
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const problem = problemSchema.safeParse(response?.data).data;
  if (problem) return new ApiError(problem.detail, problem.status, problem);
  const message = response
    ? `The server answered with status ${response.status}.`
    : 'The server cannot be reached. Check the connection and try again.';
  return new ApiError(message, response?.status ?? 0);
}

interface Upload {
  file: File;
  /** Sent as JSON, before the file. */
  fields?: Record<string, unknown>;
  onProgress?: (fraction: number) => void;
}

export type CallRequest<Call extends Endpoint> = RequestOf<Call> &
  (Call extends { multipart: true } ? { upload: Upload } : unknown);

interface AnyRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  upload?: Upload;
}

async function toFormData({ file, fields = {} }: Upload) {
  // A browser refuses a file that was edited after it was chosen, and reports
  // that as a failure of the network.
  await file
    .slice(0, 1)
    .arrayBuffer()
    .catch((cause: unknown) => {
      throw new Error(
        `${file.name} has changed since you chose it. Choose it again.`,
        { cause },
      );
    });
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    );
  }
  form.append('file', file);
  return form;
}

async function send(endpoint: Endpoint, request: AnyRequest) {
  const { params, query, body, upload } = request;
  const token = endpoint.access !== 'public' && session.get()?.accessToken;
  const data = upload ? await toFormData(upload) : body;
  try {
    const response = await axios.request<unknown>({
      method: endpoint.method,
      url: API_BASE + pathOf(endpoint, params),
      params: query,
      data,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: endpoint.method === 'GET' ? READ_TIMEOUT_MS : 0,
      onUploadProgress: ({ progress = 0 }) => upload?.onProgress?.(progress),
    });
    return response.data;
  } catch (error) {
    throw toApiError(error);
  }
}

const hasStatus = (error: unknown, ...statuses: number[]) =>
  error instanceof ApiError && statuses.includes(error.status);

async function renewSession(refreshToken: string) {
  const isCurrent = () => session.get()?.refreshToken === refreshToken;
  try {
    const next = await call(accountsApi.refresh, { body: { refreshToken } });
    if (isCurrent()) session.set(next);
  } catch (error) {
    if (isCurrent() && hasStatus(error, 401, 403)) session.set(null);
    throw error;
  }
}

let renewal: Promise<void> | undefined;

/**
 * Makes a call of the contract. A 401 renews the session once, shared by all
 * waiting calls.
 *
 * @throws {ApiError}
 */
export async function call<Call extends Endpoint>(
  endpoint: Call,
  request: CallRequest<Call>,
): Promise<ResponseOf<Call>> {
  const attempt = () =>
    send(endpoint, request as AnyRequest) as Promise<ResponseOf<Call>>;
  const used = session.get();
  try {
    return await attempt();
  } catch (error) {
    if (!used || endpoint.access === 'public' || !hasStatus(error, 401)) {
      throw error;
    }
    if (session.get()?.accessToken === used.accessToken) {
      await (renewal ??= renewSession(used.refreshToken).finally(() => {
        renewal = undefined;
      }));
    }
    return attempt();
  }
}

type ItemOf<Call extends Endpoint> =
  ResponseOf<Call> extends Page<infer Item> ? Item : never;

export const callPage = <Call extends Endpoint>(
  endpoint: Call,
  query: object,
) =>
  call(endpoint, { query } as unknown as CallRequest<Call>) as Promise<
    Page<ItemOf<Call>>
  >;

/** Every item of a paged list. */
export async function callAll<Call extends Endpoint>(endpoint: Call) {
  const items: ItemOf<Call>[] = [];
  let cursor: string | undefined;
  do {
    const page = await callPage(endpoint, { cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Ends a session on the server if it can be reached; it expires otherwise. */
export function endSession(refreshToken: string) {
  call(accountsApi.signOut, { body: { refreshToken } }).catch(() => undefined);
}

export function signOut() {
  const ending = session.get();
  session.set(null);
  if (ending) endSession(ending.refreshToken);
}
