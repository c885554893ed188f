import {
  type Alarm,
  isStillFailing,
  type Resolution,
  resolutionSchema,
} from '@fault-tracker/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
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
import { useAsset, useOrgConfig } from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';
import { useServices } from '@/wiring';

import { useAlarmCommand } from './use-alarm-command';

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
export function CloseSheet({
  alarm,
  initial,
  guidedPath,
  onCancel,
  onClosed,
}: CloseSheetProps) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  const send = useAlarmCommand();
  const asset = useAsset(alarm.assetId);
  const codes = useOrgConfig()?.resolutionCodes ?? [];
  const [id] = useState(useServices().newId);
  // What happens behind the open sheet is unseen, so it must count as a conflict.
  const [updatedAt] = useState(alarm.updatedAt);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(resolutionSchema),
    defaultValues: {
      resolutionCode:
        codes.find((code) => code === initial?.resolutionCode) ?? '',
      resolutionNote: initial?.resolutionNote ?? '',
    },
  });
  const hasTypedNote = formState.dirtyFields.resolutionNote;

  const submit = handleSubmit(async (resolution) => {
    const result = await send(
      {
        kind: 'close',
        alarmId: alarm.id,
        updatedAt,
        ...resolution,
        guidedPath,
      },
      { id },
    );
    if (result.isOk()) onClosed();
  });

  async function cancel() {
    if (!hasTypedNote || (await confirmDiscard())) onCancel();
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
          {formState.errors.resolutionCode && (
            <FieldError message={t('close.codeInvalid')} />
          )}
          <Button
            icon={Check}
            label={t('action.closeAlarm')}
            busy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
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
