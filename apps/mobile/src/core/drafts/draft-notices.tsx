import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { Banner, confirmDiscard } from '../components';
import type { OpenDraft } from './use-draft';

interface DraftNoticesProps {
  draft: Pick<OpenDraft<unknown>, 'kept' | 'discard'>;
  isAtRisk: boolean;
}

/** Says that a form began from a draft, or that its draft cannot be stored. */
export function DraftNotices({ draft, isAtRisk }: DraftNoticesProps) {
  const { t } = useTranslation();
  return (
    <>
      {isAtRisk && (
        <Banner
          alert
          tone="critical"
          icon={HardDrive}
          title={t('draft.notKept')}
        />
      )}
      {!!draft.kept && (
        <Banner
          tone="action"
          icon={History}
          title={t('draft.restored')}
          action={{
            variant: 'plain',
            label: t('draft.discard'),
            onPress: async () => (await confirmDiscard()) && draft.discard(),
          }}
        />
      )}
    </>
  );
}
