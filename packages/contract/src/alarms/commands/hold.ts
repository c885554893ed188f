import { timestampSchema } from '../../common';
import { holdReasonSchema } from '../fields';
import { defineCommand, record, refusalIfClosed } from './define';

export const hold = defineCommand({
  path: 'hold',
  summary: 'Mark an alarm as waiting, for up to 7 days',
  access: 'user',
  fields: { reason: holdReasonSchema, until: timestampSchema },
  typedField: 'reason',
  refusal: refusalIfClosed,
  conflict: (unseen) =>
    unseen.last('closed') ?? unseen.handoverAway ?? unseen.last('worsened'),
  apply: (alarm, { reason, until }, context) =>
    record(alarm, context, {
      kind: 'held',
      reason,
      until: new Date(until).toISOString(),
    }),
});
