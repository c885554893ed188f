import { isEqual, pickBy } from 'es-toolkit';

/**
 * The fields of a form that were changed, with the values that they began with.
 * So a save from an older page cannot undo what a colleague has saved since.
 */
export function changesBetween<Values extends Record<string, unknown>>(
  initial: Values,
  values: Values,
) {
  const isChanged = (_: unknown, field: keyof Values) =>
    !isEqual(initial[field], values[field]);
  return { ...pickBy(values, isChanged), expected: pickBy(initial, isChanged) };
}
