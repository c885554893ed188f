import { isDeepStrictEqual } from 'node:util';

import { mapValues } from 'es-toolkit';

import { ProblemError } from './problem';

type Values = Record<string, unknown>;

/**
 * Refuses a change that would undo somebody else's: a field that no longer has
 * its expected value, unless it already has the new one.
 */
export function requireExpectedValues(
  current: Values,
  changes: Values,
  expected: Values = {},
) {
  const overtaken = Object.keys(changes).filter(
    (field) =>
      field in expected &&
      !isDeepStrictEqual(current[field], expected[field]) &&
      !isDeepStrictEqual(current[field], changes[field]),
  );
  if (overtaken.length === 0) return;
  const lines = overtaken.map(
    (field) => `${field} is now ${JSON.stringify(current[field] ?? null)}`,
  );
  throw new ProblemError(
    'conflict',
    `Nothing was saved, as someone else made a change meanwhile: ${lines.join('; ')}`,
    {
      current: Object.fromEntries(
        overtaken.map((field) => [field, current[field]]),
      ),
    },
  );
}

/** The same for a record that is replaced whole, where a field can also be absent. */
export function requireExpectedRecord(
  current: Values,
  replacement: Values,
  expected?: Values,
) {
  if (!expected) return;
  const absent = mapValues(current, () => undefined);
  requireExpectedValues(
    current,
    { ...absent, ...replacement },
    { ...absent, ...expected },
  );
}
