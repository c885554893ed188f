import {
  MAX_PLANNED_WORK_REASON_LENGTH,
  plannedWorkApi,
} from '@fault-tracker/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import {
  Button,
  FormTextField,
  goBack,
  Page,
  Text,
  useDiscardGuard,
} from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useServices } from '@/wiring';

import { NodePicker } from './node-picker';
import { PeriodFields } from './period-fields';

const isoTime = z.number().transform((time) => new Date(time).toISOString());

const schema = plannedWorkApi.create.body
  .pick({ nodeId: true, reason: true })
  .extend({
    period: z.object({
      from: isoTime.nullable(),
      until: z.number().nullable().pipe(isoTime),
    }),
  });

export function PlanWorkPage() {
  const { t } = useTranslation('plannedWork');
  const { plannedWork } = useServices();
  const showFailure = useFailureNotice(t('form.notSaved'));
  const [save] = useState(() => plannedWork.createSaver());
  const [isSaved, setSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      nodeId: '',
      reason: '',
      period: { from: null, until: null },
    },
    resolver: zodResolver(schema),
  });
  useDiscardGuard(formState.isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  const submit = handleSubmit(async ({ period: { from, until }, ...work }) => {
    const body = { ...work, from: from ?? undefined, until };
    setSaved(showFailure(await save(body)).isOk());
  });

  return (
    <Page
      title={t('plan')}
      footer={
        <Button
          label={t('form.save')}
          busy={formState.isSubmitting || isSaved}
          onPress={() => void submit()}
        />
      }
    >
      <Text variant="detail" muted>
        {t('effect')}
      </Text>
      <Controller
        control={control}
        name="nodeId"
        render={({ field, fieldState }) => (
          <NodePicker
            value={field.value}
            error={fieldState.invalid ? t('form.placeInvalid') : undefined}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('form.reason')}
        maxLength={MAX_PLANNED_WORK_REASON_LENGTH}
        invalidMessage={t('form.reasonInvalid')}
      />
      <Controller
        control={control}
        name="period"
        render={({ field, fieldState }) => (
          <PeriodFields
            value={field.value}
            error={fieldState.invalid ? t('form.untilInvalid') : undefined}
            onChange={field.onChange}
          />
        )}
      />
    </Page>
  );
}
