import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { Banner, Column } from '@/core/components';
import { useDraftList } from '@/core/drafts';
import { useServices } from '@/wiring';

import { targetOf } from '../../domain/draft';
import { openEditor } from '../open-editor';

/** Leads back to each draft, even once its entry is too old to edit or gone. */
export function LeftDrafts({ assetId }: { assetId: string | undefined }) {
  const { t } = useTranslation('logbook');
  const drafts = useDraftList(useServices().logbook.drafts) ?? [];
  return (
    <Column gap="sm">
      {drafts
        .filter(({ draft }) => !assetId || draft.assetId === assetId)
        .map(({ key, draft }) => (
          <Banner
            key={key}
            tone="action"
            icon={History}
            title={t('list.draft')}
            message={draft.text}
            maxLines={2}
            onPress={() => openEditor(targetOf(key, draft))}
          />
        ))}
    </Column>
  );
}
