import * as z from 'zod';

export const API_BASE = '/api';

export const idempotencyKeySchema = z
  .string()
  .regex(/^[ -~]{1,255}$/, 'Use 1 to 255 ASCII characters');

/** Who may call: anyone, a kind of signed-in user, or a monitoring feed. */
export type Access = 'public' | 'user' | 'manager' | 'admin' | 'feed';

/** One HTTP call. The server's routes and both clients are built from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below {@link API_BASE}, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart form data, with the upload in `file`. */
  multipart?: true;
  /** What the OpenAPI page shows of a body that its handler checks. */
  documentedBody?: z.ZodType;
  response: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes for a call. */
export type RequestOf<Call extends Endpoint> = {
  [Part in RequestPart & keyof Call]: z.input<Call[Part]>;
};

/** What a handler gets once the request has been validated. */
export type ParsedRequestOf<Call extends Endpoint> = {
  [Part in RequestPart & keyof Call]: z.output<Call[Part]>;
};

export type ResponseOf<Call extends Endpoint> = z.output<Call['response']>;

/** The path of a call with its parameters filled in and escaped. */
export function pathOf(
  endpoint: Endpoint,
  params: Readonly<Record<string, unknown>> = {},
): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
