import {
  FEEDBACK_TYPES,
  feedbackContentSchema,
  MAX_FEEDBACK_LENGTH,
  MIN_FEEDBACK_LENGTH,
} from '@fault-tracker/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import * as Device from 'expo-device';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { APP_VERSION } from '@/core/app-version';
import {
  Button,
  FormTextField,
  goBack,
  Page,
  SegmentedControl,
  showNotice,
  Text,
  useDiscardGuard,
} from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { dotted } from '@/core/translations';
import { useServices } from '@/wiring';

import { ScreenshotField } from './screenshot-field';
import { useOrigin } from './use-open-feedback';

const formSchema = feedbackContentSchema.pick({ type: true, text: true });

const DEVICE =
  dotted(Device.modelName, Device.osName, Device.osVersion) || 'unknown';

export function FeedbackPage() {
  const { t } = useTranslation('feedback');
  const { enqueue, newId } = useServices();
  const showFailure = useFailureNotice();
  const { screen } = useOrigin();
  const context = { appVersion: APP_VERSION, device: DEVICE, screen };
  const [id] = useState(newId);
  const [screenshot, setScreenshot] = useState<string>();
  const [isAttaching, setAttaching] = useState(false);
  const [isSaved, setSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { type: 'bug' as const, text: '' },
  });

  useDiscardGuard(!!formState.dirtyFields.text && !isSaved);
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  const submit = handleSubmit(async (content) => {
    const result = await enqueue(
      { kind: 'feedback', ...content, ...context, screenshot },
      { id },
    );
    if (result.isErr()) return showFailure(result);
    showNotice({ tone: 'success', title: t('thanks') });
    setSaved(true);
  });

  return (
    <Page
      title={t('title')}
      footer={
        <Button
          label={t('send')}
          busy={formState.isSubmitting}
          disabled={isAttaching}
          onPress={submit}
        />
      }
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SegmentedControl
            label={t('typeLabel')}
            options={FEEDBACK_TYPES.map((value) => ({
              value,
              label: t(`type.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('text')}
        invalidMessage={t('textInvalid', {
          min: MIN_FEEDBACK_LENGTH,
          max: MAX_FEEDBACK_LENGTH,
        })}
      />
      <ScreenshotField
        value={screenshot}
        onChange={setScreenshot}
        isBusy={isAttaching}
        onBusyChange={setAttaching}
      />
      <Text variant="caption" muted>
        {t('context', context)}
      </Text>
    </Page>
  );
}
