import {
  API_BASE,
  pathOf,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from '@fault-tracker/contract';

type Request<Call extends Endpoint> = Partial<RequestOf<Call>> & {
  /** The Idempotency-Key. */
  key?: string;
  headers?: Record<string, string>;
  form?: FormData;
};

export function formOf(file, fields = {}, filename = 'upload') {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([file]), filename);
  return form;
}

/**
 * Calls a server over HTTP, with an access token or a feed key. `renew` gives
 * a new token for each call.
 */
export function clientOf(
  url: string,
  token?: string,
  renew?: () => Promise<string>,
) {
  const request = async (path: string, init: RequestInit = {}) =>
    fetch(url + path, {
      ...init,
      headers: {
        ...(token && { authorization: `Bearer ${(await renew?.()) ?? token}` }),
        ...init.headers,
      },
    });

  /** Resolves to whatever the server answers. */
  async function send<Call extends Endpoint>(
    endpoint: Call,
    parts: Request<Call> = {},
  ) {
    const { params, query = {}, body, form, key, headers } = parts;
    const search = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value != null),
    );
    const response = await request(
      `${API_BASE}${pathOf(endpoint, params)}?${search}`,
      {
        method: endpoint.method,
        body: form ?? JSON.stringify(body),
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(key && { 'idempotency-key': key }),
          ...headers,
        },
      },
    );
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** Resolves to the answer, and throws unless that is a success. */
  async function call<Call extends Endpoint>(
    endpoint: Call,
    parts?: Request<Call>,
  ): Promise<ResponseOf<Call>> {
    const { status, body } = await send(endpoint, parts);
    if (status === 200) return body;
    throw new Error(
      `${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`,
    );
  }

  return { token, request, send, call };
}
