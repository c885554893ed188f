import {
  type Alarm,
  isStillFailing,
  type Resolution,
  resolutionSchema,
} from '@fault-tracker/contract';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ChoiceChips,
  confirmDiscard,
  FieldError,
  FormTextField,
  Sheet,
} from '@/core/components';
import {
  DraftNotices,
  type OpenDraft,
  useDraft,
  useDraftForm,
} from '@/core/drafts';
import { useAsset, useOrgConfig, useRefusedClose } from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';
import { useServices } from '@/wiring';

import { type CloseDraft, draftOfRefused, resumeClose } from '../domain/drafts';

interface CloseSheetProps {
  alarm: Alarm;
  /** What a guided fix has found, so that closing takes one more tap. */
  initial?: Partial<Omit<Resolution, 'guidedPath'>>;
  guidedPath?: string[];
  onCancel: () => void;
  /** The close is stored in the queue. */
  onClosed: () => void;
}

/** Open for as long as it is rendered. */
export function CloseSheet(props: CloseSheetProps) {
  const draft = useDraft(useServices().closeDrafts, props.alarm.id);
  return draft && <CloseForm key={draft.id} draft={draft} {...props} />;
}

function CloseForm({
  draft,
  alarm,
  initial,
  guidedPath,
  onCancel,
  onClosed,
}: CloseSheetProps & { draft: OpenDraft<CloseDraft> }) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  const asset = useAsset(alarm.assetId);
  const codes = useOrgConfig()?.resolutionCodes ?? [];
  // What happens behind the open sheet is unseen, so it must count as a conflict.
  const [updatedAt] = useState(alarm.updatedAt);
  const offered = (wanted?: string) =>
    codes.find((code) => code === wanted) ?? '';
  const suggested = {
    resolutionCode: offered(initial?.resolutionCode),
    resolutionNote: initial?.resolutionNote ?? '',
  };
  const refused = useRefusedClose(alarm.id);
  const { resolutionCode, resolutionNote } = resumeClose(
    draft.kept ?? (refused && draftOfRefused(refused, suggested)),
    suggested,
  );
  const { control, submit, isSubmitting, isAtRisk } = useDraftForm({
    draft,
    initial: {
      alarmId: alarm.id,
      suggested,
      resolutionCode: offered(resolutionCode),
      resolutionNote,
    },
    schema: resolutionSchema,
    commandOf: (resolution) => ({
      kind: 'close',
      alarmId: alarm.id,
      updatedAt,
      ...resolution,
      guidedPath: guidedPath?.length ? guidedPath : refused?.guidedPath,
    }),
    replaces: refused?.writeId,
    onSubmitted: onClosed,
    failureTitle: t('detail.notSaved'),
  });
  const { errors } = useFormState({ control });

  async function cancel() {
    if (!isAtRisk || (await confirmDiscard())) onCancel();
  }

  return (
    <Sheet
      visible
      title={t('action.closeAlarm')}
      subtitle={dotted(asset?.name, alarm.faultCode)}
      onClose={cancel}
      footer={
        <>
          {/* Here it is seen even when the codes are scrolled out of view. */}
          {errors.resolutionCode && (
            <FieldError message={t('close.codeInvalid')} />
          )}
          <Button
            icon={Check}
            label={t('action.closeAlarm')}
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <DraftNotices draft={draft} isAtRisk={isAtRisk} />
      {isStillFailing(alarm) && (
        <Banner
          tone="major"
          icon={Activity}
          title={t('detail.stillFailing')}
          message={t('close.stillFailing')}
        />
      )}
      <Controller
        control={control}
        name="resolutionCode"
        render={({ field }) => (
          <ChoiceChips
            label={t('close.code')}
            options={codes.map((value) => ({
              value,
              label: format.resolution(value),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="resolutionNote"
        label={t('close.note')}
        hint={t('close.noteHint')}
        invalidMessage={t('close.noteInvalid')}
      />
    </Sheet>
  );
}
