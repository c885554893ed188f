import {
  type Actor,
  type Alarm,
  type LogbookEntry,
  refusalOf,
} from '@fault-tracker/contract';

import { type Command, withoutPhoto } from './commands';
import type { QueuedWrite } from './queued-write';

/** The one tap that gets a refused write through, with what it then sends. */
export interface Remedy {
  kind: 'retry' | 'applyAgain' | 'saveAsEntry' | 'sendWithoutPhoto';
  command: Command;
}

export interface RemedyContext {
  actor: Actor;
  /** The records that the write is about, as they stand now. */
  alarm: Alarm | undefined;
  entry: LogbookEntry | undefined;
}

/** Null where the action is no longer possible. */
export function remedyOf(
  { command, refusal }: QueuedWrite,
  { actor, alarm, entry }: RemedyContext,
): Remedy | null {
  if (!refusal) return { kind: 'retry', command };
  if (refusal.keptAsEntry) return null;
  if (refusal.photo) {
    const lighter = withoutPhoto(command, refusal.photo);
    return { kind: 'sendWithoutPhoto', command: lighter };
  }
  const isConflict = refusal.kind === 'conflict';
  const isPastChanging =
    refusal.kind === 'notFound' ||
    refusal.kind === 'editWindowClosed' ||
    (isConflict && !entry);

  if ('updatedAt' in command && isConflict) {
    if (!alarm || refusalOf(alarm, command.kind, actor)) return null;
    const { updatedAt } = alarm;
    return { kind: 'applyAgain', command: { ...command, updatedAt } };
  }
  if (command.kind === 'edit_entry' && isPastChanging) {
    const { assetId, alarmId, guidedFix } = command.entry;
    const { text, photos, guidedPath = command.entry.guidedPath } = command;
    // A fix's record stays with its own entry; only its author's part is saved.
    const content = guidedFix
      ? { assetId, alarmId, text: text || guidedFix.faultCode, photos }
      : { assetId, alarmId, guidedPath, text, photos };
    return {
      kind: 'saveAsEntry',
      command: { kind: 'create_entry', ...content },
    };
  }
  // Its alarm was a report that was discarded, or was lost in a restore.
  const hasLostAlarm = refusal.kind === 'notFound' && !alarm;
  if (command.kind === 'create_entry' && command.alarmId && hasLostAlarm) {
    return { kind: 'saveAsEntry', command: { ...command, alarmId: null } };
  }
  if (command.kind === 'record_fix' && hasLostAlarm) {
    const { assetId, guidedPath, guidedFix } = command;
    const content = { assetId, guidedPath, text: guidedFix.faultCode };
    return {
      kind: 'saveAsEntry',
      command: { kind: 'create_entry', ...content },
    };
  }
  if (command.kind === 'delete_entry' && isPastChanging) return null;
  if ('entry' in command && isConflict && entry) {
    return { kind: 'applyAgain', command: { ...command, entry } };
  }
  return { kind: 'retry', command };
}
