import { isStillFailing } from '../alarm';
import { resolutionSchema } from '../fields';
import { defineCommand, record, refusalIfClosed } from './define';

export const close = defineCommand({
  path: 'close',
  summary: 'Close an alarm and order its work order',
  access: 'user',
  fields: resolutionSchema.shape,
  typedField: 'resolutionNote',
  refusal: (alarm, actor) =>
    alarm.state === 'raised' && actor.role !== 'manager'
      ? 'not_acknowledged'
      : refusalIfClosed(alarm),
  conflict: (unseen, alarm) =>
    unseen.last('closed') ??
    unseen.handoverToAnother ??
    (isStillFailing(alarm) ? unseen.last('returned', 'worsened') : undefined),
  apply: (
    alarm,
    { resolutionCode, resolutionNote, guidedPath = [] },
    context,
  ) =>
    record(
      {
        ...alarm,
        state: 'closed',
        closedAt: context.at,
        clearedAt: alarm.source === 'manual' ? context.at : alarm.clearedAt,
        resolutionCode,
        resolutionNote: resolutionNote || null,
      },
      context,
      { kind: 'closed', resolutionCode, guidedPath },
    ),
});
