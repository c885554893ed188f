import {
  type Actor,
  type Alarm,
  joinParts,
  type LogbookEntry,
  type OrgConfig,
  refusalOf,
  RETIRED_ASSET,
} from '@fault-tracker/contract';

import {
  type Command,
  type CommandOf,
  isAlarmCommand,
  type QueuedAlarmCommand,
  typedTextOf,
  withoutPhoto,
} from './commands';
import type { QueuedWrite, Refusal } from './queued-write';

/** One tap that gets a refused write through, with what it then sends. */
export type Remedy =
  | {
      kind: 'retry' | 'applyAgain' | 'saveAsEntry' | 'sendWithoutPhoto';
      command: Command;
    }
  | { kind: 'acknowledgeAndClose'; command: QueuedAlarmCommand<'close'> }
  | { kind: 'saveInLogbook'; command: QueuedAlarmCommand; assetId: string };

interface RemedyContext {
  actor: Actor;
  orgConfig: OrgConfig | null;
  /** The records that the write is about, as they stand now. */
  alarm: Alarm | undefined;
  entry: LogbookEntry | undefined;
}

/** What can be done for a write, the most fitting first; it may be nothing. */
export function remediesOf(
  { command, refusal }: QueuedWrite,
  context: RemedyContext,
): Remedy[] {
  const retry = { kind: 'retry', command } as const;
  if (!refusal) return [retry];
  if (refusal.keptAsEntry) return [];
  if (refusal.photo) {
    const lighter = withoutPhoto(command, refusal.photo);
    const without = { kind: 'sendWithoutPhoto', command: lighter } as const;
    return refusal.kind === 'tooLargeForProxy' ? [retry, without] : [without];
  }
  if (!isAlarmCommand(command)) return otherRemedies(command, refusal, context);

  const { alarm } = context;
  if (!alarm) return [retry];
  const remedies = repeatsOf(command, refusal, { ...context, alarm });
  return command.kind === 'close' || typedTextOf(command)
    ? [...remedies, { kind: 'saveInLogbook', command, assetId: alarm.assetId }]
    : remedies;
}

/** The way to do an alarm command after all, if the server would now take it. */
function repeatsOf(
  refused: QueuedAlarmCommand,
  { kind, reason }: Refusal,
  { actor, alarm, orgConfig }: RemedyContext & { alarm: Alarm },
): Remedy[] {
  const hasUnknownValue =
    refused.kind === 'close'
      ? !orgConfig?.resolutionCodes.includes(refused.resolutionCode)
      : kind === 'invalid' && !!reason;
  if (hasUnknownValue) return [];

  // Only a refusal that said what changed lets the write build on the change.
  const isToldOfChange = kind === 'conflict' || kind === 'forbidden';
  const command =
    isToldOfChange && 'updatedAt' in refused
      ? { ...refused, updatedAt: alarm.updatedAt }
      : refused;
  const obstacle = refusalOf(alarm, command.kind, actor);
  if (command.kind === 'close' && obstacle === 'not_acknowledged') {
    return [{ kind: 'acknowledgeAndClose', command }];
  }
  if (obstacle) return [];
  return [{ kind: isToldOfChange ? 'applyAgain' : 'retry', command }];
}

const saveAsEntry = (
  content: Omit<CommandOf<'create_entry'>, 'kind'>,
): Remedy => ({
  kind: 'saveAsEntry',
  command: { kind: 'create_entry', ...content },
});

function otherRemedies(
  command: Command,
  refusal: Refusal,
  { alarm, entry }: RemedyContext,
): Remedy[] {
  const isConflict = refusal.kind === 'conflict';
  const isPastChanging =
    refusal.kind === 'notFound' ||
    refusal.kind === 'editWindowClosed' ||
    (isConflict && !entry);

  if (command.kind === 'edit_entry' && isPastChanging) {
    const { assetId, alarmId, guidedFix } = command.entry;
    const { text, photos, guidedPath = command.entry.guidedPath } = command;
    // A fix's record stays with its own entry; only its author's part is saved.
    const content = guidedFix
      ? { assetId, alarmId, text: text || guidedFix.faultCode, photos }
      : { assetId, alarmId, guidedPath, text, photos };
    return [saveAsEntry(content)];
  }
  if (command.kind === 'report' && refusal.reason === RETIRED_ASSET) {
    const { assetId, faultCode, description } = command;
    const text = joinParts('\n', faultCode, description);
    return [saveAsEntry({ assetId, text }), { kind: 'retry', command }];
  }
  // Its alarm was a report that was discarded or moved, or was lost in a restore.
  const hasLostAlarm = alarm
    ? 'assetId' in command && command.assetId !== alarm.assetId
    : refusal.kind === 'notFound';
  if (command.kind === 'create_entry' && command.alarmId && hasLostAlarm) {
    return [saveAsEntry({ ...command, alarmId: null })];
  }
  if (command.kind === 'record_fix' && hasLostAlarm) {
    const { assetId, guidedPath, guidedFix } = command;
    const content = { assetId, guidedPath, text: guidedFix.faultCode };
    return [saveAsEntry(content)];
  }
  if (command.kind === 'delete_entry' && isPastChanging) return [];
  // The order has moved on, and its card offers whatever is left to do.
  if (command.kind === 'decide_work_order' && isConflict) return [];
  if ('entry' in command && isConflict && entry) {
    return [{ kind: 'applyAgain', command: { ...command, entry } }];
  }
  return [{ kind: 'retry', command }];
}
