import { holdReasonSchema, MAX_HOLD_MS } from '@fault-tracker/contract';
import { millisecondsInHour } from 'date-fns/constants';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ChoiceChips, FormTextField } from '@/core/components';
import { type OpenDraft, useDraft, useDraftForm } from '@/core/drafts';
import { useFormat, useNow } from '@/core/translations';
import { DraftSheet } from '@/features/alarms/presentation/draft-sheet';
import { useServices } from '@/wiring';

import type { HoldDraft } from '../../domain/drafts';
import type { AlarmSheetProps } from './props';

const HOURS = [1, 4, 8, 12, 24, 3 * 24, 7 * 24];
const DEFAULT_HOURS = 4;
/** The phone's idea of the server's time may be a little ahead. */
const CLOCK_MARGIN_MS = 60_000;

const USUAL_REASONS = ['part', 'access', 'watching'] as const;

const schema = z.object({ reason: holdReasonSchema, hours: z.number() });

export function HoldSheet(props: AlarmSheetProps) {
  const draft = useDraft(useServices().holdDrafts, props.alarm.id);
  return draft && <HoldForm key={draft.id} draft={draft} {...props} />;
}

function HoldForm({
  draft,
  alarm,
  onClose,
}: AlarmSheetProps & { draft: OpenDraft<HoldDraft> }) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  const now = useNow();
  const [{ id: alarmId, updatedAt }] = useState(alarm);
  const endAfter = (hours: number) =>
    new Date(
      now + Math.min(hours * millisecondsInHour, MAX_HOLD_MS - CLOCK_MARGIN_MS),
    ).toISOString();
  const form = useDraftForm({
    draft,
    initial: draft.kept ?? { alarmId, reason: '', hours: DEFAULT_HOURS },
    schema,
    commandOf: ({ reason, hours }) => ({
      kind: 'hold',
      alarmId,
      updatedAt,
      reason,
      until: endAfter(hours),
    }),
    onSubmitted: onClose,
    failureTitle: t('detail.notSaved'),
  });
  const usualReasons = USUAL_REASONS.map((name) => t(`hold.usual.${name}`));
  return (
    <DraftSheet
      action={{ icon: Pause, label: t('hold.title') }}
      subtitle={t('hold.effect')}
      draft={draft}
      form={form}
      onCancel={onClose}
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field }) => (
          <ChoiceChips
            label={t('hold.usual.label')}
            options={usualReasons.map((label) => ({ value: label, label }))}
            value={usualReasons.find((usual) => field.value.startsWith(usual))}
            onChange={(usual) =>
              field.onChange(withReason(field.value, usual, usualReasons))
            }
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('hold.reason')}
        invalidMessage={t('hold.reasonInvalid')}
      />
      <Controller
        control={form.control}
        name="hours"
        render={({ field }) => (
          <ChoiceChips
            label={t('hold.length')}
            hint={t('hold.ends', { time: format.when(endAfter(field.value)) })}
            options={HOURS.map((value) => ({
              value,
              label: format.age(value * millisecondsInHour),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </DraftSheet>
  );
}

/** Puts a usual reason first, in place of another, and keeps what was typed. */
function withReason(text: string, chosen: string, usualReasons: string[]) {
  const before = usualReasons.find((usual) => text.startsWith(usual));
  if (before) return chosen + text.slice(before.length);
  return text.trim() ? `${chosen}, ${text}` : chosen;
}
