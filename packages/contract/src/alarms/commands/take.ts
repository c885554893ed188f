import { handoverNoteSchema } from '../fields';
import { defineCommand, record, refusalIfClosed } from './define';
import { acknowledged } from './progress';

export const take = defineCommand({
  path: 'take',
  summary: 'Become the assignee of an alarm, and acknowledge it',
  access: 'user',
  fields: { note: handoverNoteSchema.optional() },
  typedField: 'note',
  refusal: refusalIfClosed,
  conflict: (unseen) => unseen.last('closed') ?? unseen.handoverAway,
  apply(alarm, { note }, context) {
    const assigneeId = context.actor.id;
    return record(acknowledged({ ...alarm, assigneeId }, context), context, {
      kind: 'taken',
      assigneeId,
      previousAssigneeId: alarm.assigneeId,
      note: note || null,
    });
  },
});
