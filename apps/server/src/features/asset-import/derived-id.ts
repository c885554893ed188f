import { createHash } from 'node:crypto';

/** The same parts give the same id, in every import. */
export const derivedId = (prefix: string, parts: unknown[]) =>
  `${prefix}-${createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 14)}`;
