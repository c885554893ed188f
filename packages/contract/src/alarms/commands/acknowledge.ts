import { defineCommand } from './define';
import { acknowledged } from './progress';

export const acknowledge = defineCommand({
  path: 'acknowledge',
  summary: 'Acknowledge an alarm',
  access: 'user',
  fields: {},
  typedField: null,
  refusal(alarm, actor) {
    if (alarm.state === 'closed') return 'closed';
    if (alarm.acknowledgedAt === null) return null;
    const last = alarm.events.findLast(({ kind }) => kind === 'acknowledged');
    return last?.actorId === actor.id ? null : 'already_acknowledged';
  },
  conflict: (unseen) =>
    unseen.last('closed') ??
    unseen.last('acknowledged') ??
    unseen.handoverToAnother,
  apply: (alarm, _, context) => acknowledged(alarm, context),
});
