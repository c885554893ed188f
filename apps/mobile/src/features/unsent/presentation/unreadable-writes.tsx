import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { useTranslation } from 'react-i18next';

import { Banner, confirm } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useServices } from '@/wiring';

/** Queue records that are damaged, or that a newer version of the app wrote. */
export function UnreadableWrites({ ids }: { ids: readonly string[] }) {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useServices();
  const noticeFailure = useFailureNotice();
  const label = t('common:action.discard');

  async function discard() {
    const isSure = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: label,
      destructive: true,
    });
    if (!isSure) return;
    for (const id of ids) noticeFailure(await sync.discard(id));
  }

  return (
    <Banner
      tone="major"
      icon={FileWarning}
      title={t('unsent.unreadable', { count: ids.length })}
      message={t('unsent.unreadableMessage')}
      action={{ label, variant: 'raised', onPress: discard }}
    />
  );
}
