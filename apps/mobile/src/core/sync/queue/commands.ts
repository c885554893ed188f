import {
  FEEDBACK_TYPES,
  logbookEntrySchema,
  notificationSettingsSchema,
  severitySchema,
  supportChannelSchema,
} from '@fault-tracker/contract';
import * as z from 'zod';

const command = <Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) => z.object({ kind: z.literal(kind), ...shape });

const lines = z.array(z.string());

/** The alarm, and its `updatedAt` as the user saw it. */
const seenAlarm = { alarmId: z.string(), updatedAt: z.string() };

/**
 * Everything a user can change, as it is stored. It sets no limits of length,
 * so that a later version with stricter ones still reads what was typed.
 */
export const commandSchema = z.discriminatedUnion('kind', [
  command('report', {
    assetId: z.string(),
    severity: severitySchema,
    description: z.string(),
    faultCode: z.string().optional(),
  }),
  command('acknowledge', seenAlarm),
  command('start', seenAlarm),
  command('assign', { ...seenAlarm, assigneeId: z.string() }),
  command('close', {
    ...seenAlarm,
    resolutionCode: z.string(),
    resolutionNote: z.string().optional(),
    guidedPath: lines.optional(),
  }),
  command('contact_support', {
    alarmId: z.string(),
    channel: supportChannelSchema,
  }),
  command('retry_work_order', { alarmId: z.string() }),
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
  command('guide_outcome', {
    faultCode: z.string(),
    alarmId: z.string(),
    actionId: z.string(),
    fixed: z.boolean(),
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
  }),
]);

export type Command = z.infer<typeof commandSchema>;
export type CommandOf<Kind extends Command['kind']> = Extract<
  Command,
  { kind: Kind }
>;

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
