import {
  FEEDBACK_TYPES,
  feedbackContentSchema,
  MAX_FEEDBACK_LENGTH,
  MIN_FEEDBACK_LENGTH,
} from '@fault-tracker/contract';
import * as Device from 'expo-device';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { APP_VERSION } from '@/core/app-version';
import {
  Button,
  FormTextField,
  goBack,
  Page,
  SegmentedControl,
  showNotice,
  Text,
} from '@/core/components';
import {
  DraftNotices,
  type OpenDraft,
  useDraft,
  useDraftForm,
} from '@/core/drafts';
import { dotted } from '@/core/translations';
import { useServices } from '@/wiring';

import { type FeedbackDraft, screenOf } from '../domain/draft';
import { ScreenshotField } from './screenshot-field';
import { useOrigin } from './use-open-feedback';

const formSchema = feedbackContentSchema
  .pick({ type: true, text: true })
  .extend({ screenshot: z.string().nullable() });

const DEVICE =
  dotted(Device.modelName, Device.osName, Device.osVersion) || 'unknown';

export function FeedbackPage() {
  const { t } = useTranslation('feedback');
  const draft = useDraft(useServices().feedbackDrafts, 'only');
  if (!draft) return <Page loading title={t('title')} />;
  return <FeedbackForm key={draft.id} draft={draft} />;
}

function FeedbackForm({ draft }: { draft: OpenDraft<FeedbackDraft> }) {
  const { t } = useTranslation('feedback');
  const origin = useOrigin(({ screen }) => screen);
  const contextOf = (text: string) => ({
    appVersion: APP_VERSION,
    device: DEVICE,
    screen: screenOf(text, draft.kept, origin),
  });
  const keep: typeof draft.keep = (content) =>
    draft.keep({ ...content, screen: contextOf(content.text).screen });
  const [isAttaching, setAttaching] = useState(false);
  const { control, submit, isSubmitting, isAtRisk } = useDraftForm({
    draft: { ...draft, keep },
    initial: draft.kept ?? {
      type: 'bug',
      text: '',
      screen: origin,
      screenshot: null,
    },
    schema: formSchema,
    commandOf: (content) => ({
      kind: 'feedback',
      ...content,
      ...contextOf(content.text),
    }),
    onSubmitted() {
      showNotice({ tone: 'success', title: t('thanks') });
      goBack();
    },
  });
  const text = useWatch({ control, name: 'text' });

  return (
    <Page
      title={t('title')}
      footer={
        <Button
          label={t('send')}
          busy={isSubmitting}
          disabled={isAttaching}
          onPress={submit}
        />
      }
    >
      <DraftNotices draft={draft} isAtRisk={isAtRisk} />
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
      <Controller
        control={control}
        name="screenshot"
        render={({ field }) => (
          <ScreenshotField
            value={field.value}
            onChange={field.onChange}
            isBusy={isAttaching}
            onBusyChange={setAttaching}
          />
        )}
      />
      <Text variant="caption" muted>
        {t('context', contextOf(text))}
      </Text>
    </Page>
  );
}
