/** A mistake that whoever runs the server can fix; shown as one line. */
export class OperatorError extends Error {}

/** Whether an error, or the one it wraps, has this system or SQLSTATE code. */
export const hasCode = (error: unknown, code: string) => codeOf(error) === code;

export function codeOf(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error ? String(error.code) : codeOf(error.cause);
}
