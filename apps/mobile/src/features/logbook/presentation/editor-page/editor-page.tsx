import { useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, goBack, Page } from '@/core/components';
import { useLastSyncAt } from '@/core/sync';
import { useServices } from '@/wiring';

import type { Draft, EditorTarget } from '../../domain/draft';
import { EntryForm } from './entry-form';

type Start =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'ready'; draft: Draft; isRestored: boolean };

export function EditorPage() {
  const { entryId, assetId, alarmId } =
    useLocalSearchParams<Record<keyof EditorTarget, string>>();
  const target = useMemo(
    () => ({ entryId, assetId, alarmId }),
    [entryId, assetId, alarmId],
  );
  return <Editor key={JSON.stringify(target)} target={target} />;
}

function Editor({ target }: { target: EditorTarget }) {
  const { t } = useTranslation(['logbook', 'common']);
  const { logbook } = useServices();
  const hasSynced = useLastSyncAt() !== null;
  const [start, setStart] = useState<Start>({ status: 'loading' });
  const isLoading = start.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    void logbook.findDraft(target).then((kept) => {
      const draft = kept ?? logbook.newDraft(target);
      if (draft) setStart({ status: 'ready', draft, isRestored: !!kept });
      else if (hasSynced) setStart({ status: 'missing' });
    });
  }, [logbook, target, hasSynced, isLoading]);

  async function startAgain() {
    await logbook.dropDraft(target);
    setStart({ status: 'loading' });
  }

  if (start.status === 'ready') {
    return (
      <EntryForm
        target={target}
        initial={start.draft}
        onDiscardDraft={start.isRestored ? startAgain : undefined}
      />
    );
  }
  return (
    <Page
      title={t(target.entryId ? 'editor.editTitle' : 'editor.newTitle')}
      loading={isLoading}
    >
      {start.status === 'missing' && (
        <EmptyState
          icon={NotebookPen}
          title={t('editor.missing')}
          action={{ label: t('common:action.back'), onPress: goBack }}
        />
      )}
    </Page>
  );
}
