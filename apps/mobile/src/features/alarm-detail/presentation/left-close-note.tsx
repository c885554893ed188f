import type { Alarm } from '@fault-tracker/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, confirmDiscard, Text } from '@/core/components';
import { useDraft } from '@/core/drafts';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useServices } from '@/wiring';

/** The note of a close that was never submitted, on an alarm now closed. */
export function LeftCloseNote({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation(['alarms', 'common']);
  const noticeFailure = useFailureNotice();
  const draft = useDraft(useServices().closeDrafts, alarm.id);
  const [isSaved, setSaved] = useState(false);
  if (!draft?.kept || isSaved) return null;
  const text = draft.kept.resolutionNote.trim();

  const save = async () => {
    const { id: alarmId, assetId } = alarm;
    const entry = { kind: 'create_entry', assetId, alarmId, text } as const;
    setSaved(noticeFailure(await draft.submit(entry)).isOk());
  };

  return (
    <Card tone="action">
      <Text variant="detail" strong>
        {t('close.leftNote')}
      </Text>
      <Text selectable>{text}</Text>
      <Button compact label={t('close.saveNote')} onPress={save} />
      <Button
        compact
        variant="plain"
        label={t('common:draft.discard')}
        onPress={async () => (await confirmDiscard()) && draft.discard()}
      />
    </Card>
  );
}
