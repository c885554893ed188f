import { uuidSchema } from '../../common';
import { defineCommand, record, refusalIfClosed } from './define';

export const assign = defineCommand({
  path: 'assign',
  summary: 'Assign an alarm',
  access: 'manager',
  fields: { assigneeId: uuidSchema },
  typedField: null,
  refusal: refusalIfClosed,
  conflict: (unseen) => unseen.last('closed') ?? unseen.handover,
  apply: (alarm, { assigneeId }, context) =>
    record({ ...alarm, assigneeId }, context, {
      kind: 'assigned',
      assigneeId,
      previousAssigneeId: alarm.assigneeId,
    }),
});
