import { faultReportSchema } from '@fault-tracker/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button, ChoiceChips, FormTextField, Page } from '@/core/components';
import {
  DraftNotices,
  type OpenDraft,
  useDraft,
  useDraftForm,
  useDraftList,
} from '@/core/drafts';
import { alarmHref, useRouteParams } from '@/core/routing';
import { useAsset } from '@/core/sync';
import { AssetPicker } from '@/features/assets/presentation/asset-picker';
import { useServices } from '@/wiring';

import type { ReportDraft } from '../domain/drafts';
import { useSeverityChoices } from './use-severity-choices';

const formSchema = faultReportSchema.extend({
  faultCode: z
    .string()
    .transform((code) => code.trim() || undefined)
    .pipe(faultReportSchema.shape.faultCode),
});

export function ReportFaultPage() {
  const { t } = useTranslation('alarms');
  const { assetId = '' } = useRouteParams<{ assetId?: string }>();
  const left = useDraftList(useServices().reportDrafts);
  if (!left) return <Page loading title={t('report.title')} />;
  // Opened for no asset, it goes on with a report that was begun anywhere.
  const begun = left.find(({ draft }) => !assetId || draft.assetId === assetId);
  return <Report key={assetId} assetId={assetId} begunKey={begun?.key} />;
}

function Report(props: { assetId: string; begunKey: string | undefined }) {
  const { t } = useTranslation('alarms');
  const { newId, reportDrafts } = useServices();
  // The form stays with its draft, whichever asset is then chosen.
  const [key] = useState(() => props.begunKey ?? newId());
  const draft = useDraft(reportDrafts, key);
  if (!draft) return <Page loading title={t('report.title')} />;
  return <ReportForm key={draft.id} draft={draft} assetId={props.assetId} />;
}

interface ReportFormProps {
  draft: OpenDraft<ReportDraft>;
  assetId: string;
}

function ReportForm({ draft, assetId }: ReportFormProps) {
  const { t } = useTranslation('alarms');
  const asset = useAsset(draft.kept?.assetId ?? assetId);
  const severities = useSeverityChoices();
  const { control, submit, isSubmitting, isAtRisk } = useDraftForm({
    draft,
    initial: {
      description: '',
      faultCode: '',
      ...draft.kept,
      assetId: asset?.retired ? '' : (draft.kept?.assetId ?? asset?.id ?? ''),
    },
    schema: formSchema,
    commandOf: (report) => ({ kind: 'report', ...report }),
    onSubmitted: () => router.replace(alarmHref(draft.id)),
    failureTitle: t('detail.notSaved'),
  });

  return (
    <Page
      title={t('report.title')}
      footer={
        <Button
          label={t('report.submit')}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <DraftNotices draft={draft} isAtRisk={isAtRisk} />
      <AssetPicker control={control} name="assetId" />
      <Controller
        control={control}
        name="severity"
        render={({ field, fieldState }) => (
          <ChoiceChips
            label={t('filter.severity')}
            hint={t('report.alerts')}
            options={severities}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.invalid ? t('report.severityInvalid') : undefined}
          />
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('report.description')}
        invalidMessage={t('report.descriptionInvalid')}
      />
      <FormTextField
        control={control}
        name="faultCode"
        label={t('report.faultCode')}
        hint={t('report.faultCodeHint')}
        invalidMessage={t('report.faultCodeInvalid')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Page>
  );
}
