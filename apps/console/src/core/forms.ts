import { schemaResolver, useForm } from '@mantine/form';
import type * as z from 'zod';

/** Words for a form's user, where zod's own are a programmer's. */
export const plainMessage: z.core.$ZodErrorMap = (issue) => {
  if (issue.input == null || issue.input === '') return 'Required';
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return 'Not an e-mail address';
  }
  if (issue.code !== 'too_small' && issue.code !== 'too_big') return undefined;
  const unit = { string: ' characters', array: ' entries' }[
    issue.origin as string
  ];
  if (issue.code === 'too_big') return `At most ${issue.maximum}${unit ?? ''}`;
  return unit && issue.minimum === 1
    ? 'Required'
    : `At least ${issue.minimum}${unit ?? ''}`;
};

/** A form that is checked by the schema that the server checks it with. */
export const useSchemaForm = <Values extends Record<string, unknown>>(
  schema: z.ZodType,
  initialValues: Values,
) =>
  useForm<Values>({
    initialValues,
    validate: (values) => {
      const errors = schemaResolver(schema, { sync: true })(values);
      // A list is one field, so an entry's error belongs to the list.
      return Object.fromEntries(
        Object.entries(errors).map(([path, message]) => [
          path.replace(/\.\d+$/, ''),
          message,
        ]),
      );
    },
  });
