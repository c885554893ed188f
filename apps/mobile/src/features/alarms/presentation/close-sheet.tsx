import {
  type Alarm,
  isStillFailing,
  type Resolution,
  resolutionSchema,
} from '@fault-tracker/contract';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ChoiceChips,
  FieldError,
  FormTextField,
  Text,
} from '@/core/components';
import { type OpenDraft, useDraft, useDraftForm } from '@/core/drafts';
import { useAsset, useOrgConfig, useRefusedClose, useUser } from '@/core/sync';
import { TIGHT_FONT_SCALE } from '@/core/theme';
import { dotted, useFormat } from '@/core/translations';
import { useServices } from '@/wiring';

import { type CloseDraft, draftOfRefused, resumeClose } from '../domain/drafts';
import { isColleagues } from '../domain/ownership';
import { DraftSheet } from './draft-sheet';
import { useClosingOthers } from './use-closing-others';

interface CloseSheetProps {
  alarm: Alarm;
  /** Closed with it, as they are here, with the same code and note. */
  others?: readonly Alarm[];
  /** What a guided fix has found, so that closing takes one more tap. */
  initial?: Partial<Omit<Resolution, 'guidedPath'>>;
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
  others = [],
  initial,
  onCancel,
  onClosed,
}: CloseSheetProps & { draft: OpenDraft<CloseDraft> }) {
  const { t } = useTranslation(['alarms', 'workOrders']);
  const format = useFormat();
  const user = useUser();
  const { fixes } = useServices();
  const asset = useAsset(alarm.assetId);
  const sendsWorkOrder = useOrgConfig()?.mmsType !== 'none';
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
  const form = useDraftForm({
    draft: useClosingOthers(draft, others),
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
      guidedPath: fixes.pathOf(alarm.id) ?? refused?.guidedPath,
    }),
    replaces: refused?.writeId,
    onSubmitted: onClosed,
    failureTitle: t('detail.notSaved'),
  });
  const { control } = form;
  const { errors } = useFormState({ control });

  const all = [alarm, ...others];
  const isSeveral = others.length > 0;
  const failingCount = all.filter(isStillFailing).length;
  const colleaguesCount = all.filter((each) =>
    isColleagues(each, user.id),
  ).length;

  return (
    <DraftSheet
      action={{
        icon: Check,
        label: isSeveral
          ? t('close.several', { value: all.length })
          : t('action.closeAlarm'),
      }}
      subtitle={
        isSeveral
          ? t('close.severalHint')
          : dotted(asset?.name, alarm.faultCode)
      }
      draft={draft}
      form={form}
      footnote={
        errors.resolutionCode ? (
          <FieldError message={t('close.codeInvalid')} />
        ) : (
          <Text
            variant="caption"
            muted
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          >
            {t(
              sendsWorkOrder ? 'workOrders:finalWithOrder' : 'workOrders:final',
            )}
          </Text>
        )
      }
      onCancel={onCancel}
    >
      {failingCount > 0 && (
        <Banner
          tone="major"
          icon={Activity}
          title={
            isSeveral
              ? t('close.severalFailing', { value: failingCount })
              : t('detail.stillFailing')
          }
          message={isSeveral ? undefined : t('close.stillFailing')}
        />
      )}
      {isSeveral && colleaguesCount > 0 && (
        <Banner
          tone="major"
          icon={Users}
          title={t('close.severalColleagues', { value: colleaguesCount })}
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
    </DraftSheet>
  );
}
