import { isEqual, pickBy } from 'es-toolkit';

/** The fields of `values` that differ from those of `other`. */
export const changedFields = <Values extends Record<string, unknown>>(
  other: Values,
  values: Values,
) => pickBy(values, (value, field) => !isEqual(other[field], value));

/**
 * The fields of a form that were changed, with the values that they began with.
 * So a save from an older page cannot undo what a colleague has saved since.
 */
export const changesBetween = <Values extends Record<string, unknown>>(
  initial: Values,
  values: Values,
) => ({
  ...changedFields(initial, values),
  expected: changedFields(values, initial),
});
