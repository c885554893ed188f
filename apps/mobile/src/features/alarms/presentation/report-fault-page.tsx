import { faultReportSchema } from '@fault-tracker/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import {
  Button,
  ChoiceChips,
  FormTextField,
  Page,
  useDiscardGuard,
} from '@/core/components';
import { useAsset } from '@/core/sync';
import { AssetPicker } from '@/features/assets/presentation/asset-picker';
import { useServices } from '@/wiring';

import { useAlarmCommand } from './use-alarm-command';
import { useSeverityChoices } from './use-severity-choices';

const formSchema = faultReportSchema.extend({
  faultCode: z
    .string()
    .transform((code) => code.trim() || undefined)
    .pipe(faultReportSchema.shape.faultCode),
});

export function ReportFaultPage() {
  const { t } = useTranslation('alarms');
  const { assetId = '' } = useLocalSearchParams<{ assetId?: string }>();
  const linkedAsset = useAsset(assetId);
  const severities = useSeverityChoices();
  const send = useAlarmCommand();
  const [id] = useState(useServices().newId);
  const [isSent, setSent] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      assetId: linkedAsset?.id ?? '',
      description: '',
      faultCode: '',
    },
  });

  useDiscardGuard(formState.isDirty && !isSent);
  useEffect(() => {
    if (isSent) router.replace({ pathname: '/alarm/[id]', params: { id } });
  }, [isSent, id]);

  const submit = handleSubmit(async (report) => {
    const result = await send({ kind: 'report', ...report }, { id });
    setSent(result.isOk());
  });

  return (
    <Page
      title={t('report.title')}
      footer={
        <Button
          label={t('report.submit')}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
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
