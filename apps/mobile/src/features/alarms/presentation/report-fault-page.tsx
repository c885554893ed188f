import { faultReportSchema } from '@fault-tracker/contract';
import { router } from 'expo-router';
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
import { useRouteParams } from '@/core/routing';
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
  const { reportDrafts } = useServices();
  const left = useDraftList(reportDrafts);
  // Opened for no asset, it goes on with a report that was begun anywhere.
  const draft = useDraft(
    reportDrafts,
    assetId || (left && (left[0]?.key ?? '')),
  );
  if (!draft) return <Page loading title={t('report.title')} />;
  return <ReportForm key={draft.id} draft={draft} assetId={assetId} />;
}

interface ReportFormProps {
  draft: OpenDraft<ReportDraft>;
  assetId: string;
}

function ReportForm({ draft, assetId }: ReportFormProps) {
  const { t } = useTranslation('alarms');
  const linkedAsset = useAsset(assetId);
  const severities = useSeverityChoices();
  const { control, submit, isSubmitting, isAtRisk } = useDraftForm({
    draft,
    initial: draft.kept ?? {
      assetId: linkedAsset?.id ?? '',
      description: '',
      faultCode: '',
    },
    schema: formSchema,
    commandOf: (report) => ({ kind: 'report', ...report }),
    onSubmitted: () =>
      router.replace({ pathname: '/alarm/[id]', params: { id: draft.id } }),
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
