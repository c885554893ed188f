import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, goBack, Page } from '@/core/components';
import { type OpenDraft, useDraft } from '@/core/drafts';
import { useRouteParams } from '@/core/routing';
import { useHasAllData } from '@/core/sync';
import { useServices } from '@/wiring';

import {
  blankOf,
  type EditorTarget,
  type EntryDraft,
  keyOf,
  resumeEntry,
} from '../../domain/draft';
import { EntryForm } from './entry-form';

export function EditorPage() {
  const target = useRouteParams<Record<keyof EditorTarget, string>>();
  const draft = useDraft(useServices().logbook.drafts, keyOf(target));
  if (!draft) return <NoForm target={target} isLoading />;
  return <Editor key={draft.id} target={target} draft={draft} />;
}

interface EditorProps {
  target: EditorTarget;
  draft: OpenDraft<EntryDraft>;
}

function Editor({ target, draft }: EditorProps) {
  const { clock, sync } = useServices();
  const hasSynced = useHasAllData();
  const start = () =>
    draft.kept
      ? resumeEntry(draft.kept, clock.now())
      : blankOf(target, sync.view.getState());
  const [initial, setInitial] = useState(start);
  // A link to an entry may be opened before the first sync has brought it.
  if (!initial && start()) setInitial(start());

  if (!initial) return <NoForm target={target} isLoading={!hasSynced} />;
  return <EntryForm target={target} draft={draft} initial={initial} />;
}

function NoForm(props: { target: EditorTarget; isLoading: boolean }) {
  const { t } = useTranslation(['logbook', 'common']);
  return (
    <Page
      title={t(props.target.entryId ? 'editor.editTitle' : 'editor.newTitle')}
      loading={props.isLoading}
    >
      {!props.isLoading && (
        <EmptyState
          icon={NotebookPen}
          title={t('editor.missing')}
          action={{ label: t('common:action.back'), onPress: goBack }}
        />
      )}
    </Page>
  );
}
