import { SEVERITIES } from '@fault-tracker/contract';
import {
  mmsInputSchema,
  type MmsSettings,
  orderDefaultsOf,
} from '@fault-tracker/contract/admin';
import * as z from 'zod';

/** One system's types and priorities mean nothing in another. */
export const orderValuesOf = (type: MmsSettings['type']) =>
  withEveryPriority(orderDefaultsOf(type));

const withEveryPriority = <Values extends { priorities?: object }>(
  values: Values,
) => ({
  ...values,
  priorities: {
    ...Object.fromEntries(SEVERITIES.map((severity) => [severity, ''])),
    ...values.priorities,
  },
});

export const valuesOf = (settings: MmsSettings): Record<string, unknown> =>
  withEveryPriority({
    baseUrl: '',
    siteId: '',
    apiKey: '',
    username: '',
    password: '',
    client: '',
    timeZone: 'UTC',
    ...orderDefaultsOf(settings.type),
    ...settings,
  });

const filledIn = (values: object) =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== ''),
  );

// An empty field is left out, which keeps a stored secret.
export const formSchema = z.preprocess(
  (values: { priorities: object }) => ({
    ...filledIn(values),
    priorities: filledIn(values.priorities),
  }),
  mmsInputSchema,
);
