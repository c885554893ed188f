import { guidedPathSchema } from '../../common';
import type { Alarm } from '../alarm';
import { defineCommand, record } from './define';

/** It is taken on a closed alarm too, where someone may still need help. */
export const escalate = defineCommand({
  path: 'escalate',
  summary: 'Mark the alarm as escalated, and alert the managers',
  access: 'user',
  fields: { steps: guidedPathSchema.default([]) },
  typedField: null,
  refusal: () => null,
  conflict: null,
  apply: (alarm, { steps }, context) =>
    record(alarm, context, { kind: 'escalated', steps }),
});

export const isEscalated = ({ state, events }: Alarm) =>
  state !== 'closed' && events.some(({ kind }) => kind === 'escalated');
