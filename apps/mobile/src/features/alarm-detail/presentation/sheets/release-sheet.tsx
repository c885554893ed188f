import { handoverNoteSchema } from '@fault-tracker/contract';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormTextField } from '@/core/components';
import { type OpenDraft, useDraft, useDraftForm } from '@/core/drafts';
import { DraftSheet } from '@/features/alarms/presentation/draft-sheet';
import { useServices } from '@/wiring';

import type { ReleaseDraft } from '../../domain/drafts';
import type { AlarmSheetProps } from './props';

const schema = z.object({ note: handoverNoteSchema });

export function ReleaseSheet(props: AlarmSheetProps) {
  const draft = useDraft(useServices().releaseDrafts, props.alarm.id);
  return draft && <ReleaseForm key={draft.id} draft={draft} {...props} />;
}

function ReleaseForm({
  draft,
  alarm,
  onClose,
}: AlarmSheetProps & { draft: OpenDraft<ReleaseDraft> }) {
  const { t } = useTranslation('alarms');
  const [{ id: alarmId, updatedAt }] = useState(alarm);
  const form = useDraftForm({
    draft,
    initial: draft.kept ?? { alarmId, note: '' },
    schema,
    commandOf: ({ note }) => ({ kind: 'release', alarmId, updatedAt, note }),
    onSubmitted: onClose,
    failureTitle: t('detail.notSaved'),
  });
  return (
    <DraftSheet
      action={{ icon: UserX, label: t('release.title') }}
      subtitle={t('release.effect')}
      draft={draft}
      form={form}
      onCancel={onClose}
    >
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('close.note')}
        hint={t('release.noteHint')}
        invalidMessage={t('close.noteInvalid')}
      />
    </DraftSheet>
  );
}
