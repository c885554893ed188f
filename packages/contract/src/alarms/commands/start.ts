import { defineCommand, record, refusalIfClosed } from './define';
import { acknowledged, inProgress, newAssigneeOf } from './progress';

export const start = defineCommand({
  path: 'start',
  summary: 'Start work on an alarm',
  access: 'user',
  fields: {},
  typedField: null,
  refusal: refusalIfClosed,
  conflict: (unseen) => unseen.last('closed'),
  apply(before, _, context) {
    const alarm = inProgress(acknowledged(before, context));
    const holderId = alarm.assigneeId;
    const assigneeId = newAssigneeOf(alarm, context.actor);
    return record({ ...alarm, assigneeId: holderId ?? assigneeId }, context, {
      kind: 'started',
      ...(assigneeId && { assigneeId }),
      ...(holderId &&
        holderId !== context.actor.id && { sharedWithId: holderId }),
    });
  },
});
