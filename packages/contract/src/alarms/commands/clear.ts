import { isStillFailing } from '../alarm';
import { clearReasonSchema } from '../fields';
import { defineCommand, record } from './define';

export const clear = defineCommand({
  path: 'clear',
  summary: 'Clear a fault that monitoring will never clear',
  access: 'manager',
  fields: { reason: clearReasonSchema },
  typedField: 'reason',
  refusal: (alarm) => (isStillFailing(alarm) ? null : 'not_failing'),
  conflict: (unseen) => unseen.last('returned', 'worsened'),
  apply(alarm, { reason }, context) {
    const state = alarm.state === 'closed' ? 'closed' : 'cleared';
    return record({ ...alarm, state, clearedAt: context.at }, context, {
      kind: 'cleared_by_hand',
      reason,
    });
  },
});
