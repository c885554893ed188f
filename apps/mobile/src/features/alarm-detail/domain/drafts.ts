import * as z from 'zod';

import type { DraftKind } from '@/core/drafts/drafts';
import type { View } from '@/core/sync';

const onAlarm = z.object({ id: z.string(), alarmId: z.string() });

const isOver = ({ alarmId }: { alarmId: string }, { alarms }: View) =>
  alarms.get(alarmId)?.state === 'closed';

const releaseDraftSchema = onAlarm.extend({ note: z.string() });
export type ReleaseDraft = z.infer<typeof releaseDraftSchema>;

export const RELEASE_DRAFTS: DraftKind<ReleaseDraft> = {
  name: 'release-draft',
  version: 1,
  schema: releaseDraftSchema,
  hasContent: ({ note }) => !!note.trim(),
  isOver,
};

const holdDraftSchema = onAlarm.extend({
  reason: z.string(),
  hours: z.number(),
});
export type HoldDraft = z.infer<typeof holdDraftSchema>;

export const HOLD_DRAFTS: DraftKind<HoldDraft> = {
  name: 'hold-draft',
  version: 1,
  schema: holdDraftSchema,
  hasContent: ({ reason }) => !!reason.trim(),
  isOver,
};
