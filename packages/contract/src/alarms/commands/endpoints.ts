import * as z from 'zod';

import {
  type QueuedWriteTimes,
  queuedWriteSchema,
  timestampSchema,
  uuidParamsSchema,
} from '../../common';
import { alarmSchema } from '../alarm';
import {
  ALARM_COMMAND_KINDS,
  ALARM_COMMANDS,
  type AlarmCommand,
  type AlarmCommandKind,
  type SeenVersion,
} from './index';

type BodyOf<Kind extends AlarmCommandKind> = Omit<AlarmCommand<Kind>, 'kind'> &
  SeenVersion<Kind> &
  QueuedWriteTimes;

function endpointOf(kind: AlarmCommandKind) {
  const { path, summary, access, fields, conflict } = ALARM_COMMANDS[kind];
  return {
    method: 'POST',
    path: `/alarms/:id/${path}`,
    summary,
    access,
    params: uuidParamsSchema,
    body: z.object({
      ...queuedWriteSchema.shape,
      ...(conflict && { updatedAt: timestampSchema }),
      ...fields,
    }) as z.ZodType,
    response: alarmSchema,
  } as const;
}

/** The call of each alarm command, by its kind. */
export const alarmCommandsApi = Object.fromEntries(
  ALARM_COMMAND_KINDS.map((kind) => [kind, endpointOf(kind)]),
) as {
  [Kind in AlarmCommandKind]: Omit<ReturnType<typeof endpointOf>, 'body'> & {
    body: z.ZodType<BodyOf<Kind>, BodyOf<Kind>>;
  };
};
