import axios, { AxiosError } from 'axios';

const MAX_ANSWER_BYTES = 1024 * 1024;

/** Errors that arise before a byte of the request has left. */
const NOT_CONNECTED =
  /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ERR_SSL_WRONG_VERSION_NUMBER|UNABLE_TO_VERIFY_LEAF_SIGNATURE)$|CERT/;

export class OutboundError extends Error {
  constructor(
    readonly kind:
      'host_not_allowed' | 'unreachable' | 'no_answer' | 'answer_too_large',
    message: string,
  ) {
    super(message);
  }
}

export interface OutboundRequest {
  method: 'GET' | 'POST';
  url: string;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  json?: unknown;
}

export interface OutboundAnswer {
  status: number;
  headers: Record<string, unknown>;
  /** Parsed if it is JSON, else the text. */
  body: unknown;
}

/** Resolves for any status; rejects with an {@link OutboundError}. */
export type OutboundHttp = (
  request: OutboundRequest,
) => Promise<OutboundAnswer>;

const bareHost = (host: string) => host.toLowerCase().replace(/^\[|\]$/g, '');

export function isHostAllowed(url: string, allowedHosts: readonly string[]) {
  const host = URL.parse(url)?.hostname;
  return !!host && allowedHosts.map(bareHost).includes(bareHost(host));
}

/**
 * HTTP to other systems: only to the given hosts, through no proxy or
 * redirect, and with limits on the whole call's time and the answer's size.
 */
export function outboundHttp(limits: {
  allowedHosts: readonly string[];
  timeoutMs: number;
  signal?: AbortSignal;
}): OutboundHttp {
  return async ({ method, url, query = {}, headers, json }) => {
    if (!isHostAllowed(url, limits.allowedHosts)) {
      throw new OutboundError('host_not_allowed', URL.parse(url)?.host ?? '');
    }
    // Not AbortSignal.timeout: inside AbortSignal.any, Node 20 may collect it
    // as garbage, and it then never fires.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), limits.timeoutMs);
    try {
      const answer = await axios.request({
        method,
        url: url + queryString(query),
        headers: {
          Accept: 'application/json',
          // Axios would call a POST with no body a form.
          'Content-Type': json === undefined ? false : 'application/json',
          ...headers,
        },
        data: json,
        proxy: false,
        maxRedirects: 0,
        maxContentLength: MAX_ANSWER_BYTES,
        validateStatus: null,
        signal: AbortSignal.any([
          deadline.signal,
          ...(limits.signal ? [limits.signal] : []),
        ]),
      });
      const { status, data: body } = answer;
      return { status, headers: { ...answer.headers }, body };
    } catch (error) {
      throw error instanceof AxiosError ? withoutRequest(error) : error;
    } finally {
      clearTimeout(timer);
    }
  };
}

/** Spaces become `%20`: OData servers do not all read `+` as one. */
function queryString(query: Record<string, string | undefined>) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** An AxiosError holds the request's credentials, which no log may see. */
function withoutRequest({ code = '', message }: AxiosError) {
  if (NOT_CONNECTED.test(code)) return new OutboundError('unreachable', code);
  if (message.includes('maxContentLength')) {
    return new OutboundError('answer_too_large', 'The answer is over 1 MB');
  }
  const timedOut = code === AxiosError.ERR_CANCELED;
  return new OutboundError('no_answer', timedOut ? '' : code);
}
