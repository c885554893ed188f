import { problemSchema } from '@fault-tracker/contract';
import * as z from 'zod';

import { FAILURE_KINDS } from '../../failures';
import { commandSchema } from './commands';

const refusalSchema = z.object({
  kind: z.enum(FAILURE_KINDS),
  detail: z.string().optional(),
  changedBy: problemSchema.shape.changedBy,
  reason: problemSchema.shape.reason,
  /** The photo that could not be uploaded. */
  photo: z.string().optional(),
  /** A close that lost to another was saved as a logbook entry. */
  keptAsEntry: z.boolean().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

const queuedWriteSchema = z.object({
  /** The idempotency key, and the id of the record if the write makes one. */
  id: z.string(),
  position: z.number(),
  command: commandSchema,
  /** By the phone's steady clock, which the server is sent. */
  occurredAt: z.string(),
  /** The same moment by the server's clock as far as known, for screens. */
  madeAt: z.string(),
  /** The server may have it, so it must be repeated exactly as it is. */
  attempted: z.boolean(),
  /** Null while the write is waiting. */
  refusal: refusalSchema.nullable(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

export const WRITE_FORMAT = { version: 1, schema: queuedWriteSchema };

/** The `updatedAt` of a record that the server has not confirmed. */
export const NEVER_SYNCED = new Date(0).toISOString();

export const isWaiting = (write: QueuedWrite) => write.refusal === null;

/** The alarm that a write makes or changes; an entry changes none. */
export function alarmIdOf({ id, command }: QueuedWrite): string | null {
  switch (command.kind) {
    case 'report':
      return id;
    case 'create_entry':
    case 'record_fix':
    case 'guide_outcome':
      return null;
    default:
      return 'alarmId' in command ? command.alarmId : null;
  }
}

export function entryIdOf({ id, command }: QueuedWrite): string | null {
  if (command.kind === 'create_entry') return id;
  if (command.kind === 'record_fix') return command.entryId;
  return 'entry' in command ? command.entry.id : null;
}

/** The alarm that a write changes, or that it is a note about. */
export const relatedAlarmIdOf = (write: QueuedWrite) =>
  ('alarmId' in write.command && write.command.alarmId) || alarmIdOf(write);

const laneOf = (write: QueuedWrite) =>
  alarmIdOf(write) ??
  entryIdOf(write) ??
  // The server counts an action's last outcome, so a correction must come last.
  (write.command.kind === 'guide_outcome'
    ? `outcomes ${write.command.alarmId}`
    : null) ??
  (write.command.kind === 'update_settings' ? 'settings' : write.id);

/**
 * The writes that wait for no other. Those on one record keep their order. A
 * note about an alarm follows the earlier writes on it, and holds none up.
 */
export function readyWrites(writes: readonly QueuedWrite[]): QueuedWrite[] {
  const taken = new Set<string | null>();
  return writes.filter(isWaiting).filter((write) => {
    const lane = laneOf(write);
    const isReady = !taken.has(lane) && !taken.has(relatedAlarmIdOf(write));
    taken.add(lane);
    return isReady;
  });
}
