import type * as z from 'zod';

/** How one kind of stored value is written and read. */
export interface Format<Value> {
  version: number;
  schema: z.ZodType<Value>;
}

export const encode = <Value>({ version }: Format<Value>, value: Value) =>
  JSON.stringify({ version, value });

/** Undefined for what is missing, damaged or of another version. */
export function decode<Value>(
  { version, schema }: Format<Value>,
  text: string | null | undefined,
): Value | undefined {
  if (!text) return undefined;
  try {
    const stored = JSON.parse(text) as { version: unknown; value: unknown };
    return stored.version === version ? schema.parse(stored.value) : undefined;
  } catch {
    return undefined;
  }
}
