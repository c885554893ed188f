import { handoverNoteSchema } from '../fields';
import { unassigned } from '../handovers';
import { lastHoldOf } from '../standing';
import { defineCommand, record } from './define';

export const release = defineCommand({
  path: 'release',
  summary: 'Leave an alarm with nobody, and alert its area again',
  access: 'user',
  fields: { note: handoverNoteSchema.optional() },
  typedField: 'note',
  refusal(alarm, actor) {
    if (alarm.state === 'closed') return 'closed';
    if (!alarm.assigneeId && !alarm.acknowledgedAt && !lastHoldOf(alarm)) {
      return 'unassigned';
    }
    const mayRelease =
      alarm.assigneeId === actor.id || actor.role === 'manager';
    return mayRelease ? null : 'not_assignee';
  },
  conflict: (unseen) => unseen.last('closed') ?? unseen.handover,
  apply: (alarm, { note }, context) =>
    record(unassigned(alarm), context, {
      kind: 'released',
      previousAssigneeId: alarm.assigneeId,
      note: note || null,
    }),
});
