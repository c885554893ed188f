import {
  ALARM_COMMAND_KINDS,
  ALARM_COMMANDS,
  type AlarmCommand,
  type AlarmCommandKind,
  FEEDBACK_TYPES,
  fixRecordSchema,
  joinParts,
  logbookEntrySchema,
  notificationSettingsSchema,
  type SeenVersion,
  severitySchema,
} from '@fault-tracker/contract';
import * as z from 'zod';

const command = <Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) => z.object({ kind: z.literal(kind), ...shape });

const lines = z.array(z.string());

/** One of the contract's alarm commands, on the alarm as the user saw it. */
export type QueuedAlarmCommand<
  Kind extends AlarmCommandKind = AlarmCommandKind,
> = Kind extends Kind
  ? AlarmCommand<Kind> & SeenVersion<Kind> & { alarmId: string }
  : never;

// Its fields were checked against the contract when it was queued.
const alarmCommandSchema = z.looseObject({
  kind: z.enum(ALARM_COMMAND_KINDS),
  alarmId: z.string(),
}) as unknown as z.ZodType<QueuedAlarmCommand>;

const otherCommandSchema = z.discriminatedUnion('kind', [
  command('report', {
    assetId: z.string(),
    severity: severitySchema,
    description: z.string(),
    faultCode: z.string().optional(),
  }),
  command('retry_work_order', { alarmId: z.string() }),
  command('decide_work_order', {
    alarmId: z.string(),
    workOrderId: z.string().optional(),
  }),
  command('retry_all_work_orders', {}),
  command('create_entry', {
    assetId: z.string(),
    alarmId: z.string().nullish(),
    text: z.string(),
    photos: lines.optional(),
    guidedPath: lines.optional(),
  }),
  command('edit_entry', {
    entry: logbookEntrySchema,
    text: z.string(),
    photos: lines,
    /** Left out, the entry keeps its path. */
    guidedPath: lines.optional(),
  }),
  command('delete_entry', { entry: logbookEntrySchema }),
  command('record_fix', { entryId: z.string(), ...fixRecordSchema.shape }),
  command('guide_outcome', {
    faultCode: z.string(),
    alarmId: z.string(),
    actionId: z.string(),
    fixed: z.boolean().nullable(),
    fixId: z.string().optional(),
  }),
  command('feedback', {
    type: z.enum(FEEDBACK_TYPES),
    text: z.string(),
    appVersion: z.string(),
    device: z.string(),
    screen: z.string(),
    screenshot: z.string().nullish(),
  }),
  command('update_settings', {
    language: z.string().optional(),
    notifications: notificationSettingsSchema.optional(),
    offDutyUntil: z.string().nullish(),
  }),
]);

/**
 * Everything a user can change, as it is stored. It sets no limits of length,
 * so that a later version with stricter ones still reads what was typed.
 */
export const commandSchema = z.union([alarmCommandSchema, otherCommandSchema]);

export type Command = z.infer<typeof commandSchema>;
export type CommandOf<Kind extends Command['kind']> = Extract<
  Command,
  { kind: Kind }
>;

export const isAlarmCommand = (
  command: Command,
): command is QueuedAlarmCommand => command.kind in ALARM_COMMANDS;

/** What the user typed into a write, if anything. */
export function typedTextOf(command: Command): string | undefined {
  if (isAlarmCommand(command)) {
    const { typedField } = ALARM_COMMANDS[command.kind];
    const fields: Record<string, unknown> = command;
    return typedField ? (fields[typedField] as string | undefined) : undefined;
  }
  if (command.kind === 'report') return command.description;
  return 'text' in command ? command.text : undefined;
}

/** The logbook entry that keeps what a refused alarm command had to say. */
export function asEntry(
  command: QueuedAlarmCommand,
  assetId: string,
  describeLostClose: (resolutionCode: string) => string,
): CommandOf<'create_entry'> {
  const close = command.kind === 'close' ? command : undefined;
  const heading = close && describeLostClose(close.resolutionCode);
  return {
    kind: 'create_entry',
    assetId,
    alarmId: command.alarmId,
    text: joinParts('\n', heading, typedTextOf(command)),
    guidedPath: close?.guidedPath,
  };
}

/** An unsent write's content with a later edit taken in. */
export function withEdit<
  Earlier extends CommandOf<'create_entry' | 'edit_entry'>,
>(earlier: Earlier, edit: CommandOf<'edit_entry'>): Earlier {
  const { text, photos, guidedPath = earlier.guidedPath } = edit;
  return { ...earlier, text, photos, guidedPath };
}

export function photosOf(command: Command): string[] {
  if (command.kind === 'feedback') {
    return command.screenshot ? [command.screenshot] : [];
  }
  return ('photos' in command && command.photos) || [];
}

export function withoutPhoto(command: Command, photo: string): Command {
  if (command.kind === 'feedback') return { ...command, screenshot: null };
  if (!('photos' in command)) return command;
  const photos = photosOf(command).filter((other) => other !== photo);
  return { ...command, photos };
}
