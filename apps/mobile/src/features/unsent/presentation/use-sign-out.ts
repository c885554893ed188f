import { joinParts } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/core/components';
import { useIsOnline, useQueuedWrites } from '@/core/sync';
import { useServices } from '@/wiring';

/** Signs out, after saying what that means for unsent work and without signal. */
export function useSignOut() {
  const { t } = useTranslation('sync');
  const { session } = useServices();
  const count = useQueuedWrites().length;
  const isOnline = useIsOnline();

  return async () => {
    const message = joinParts(
      ' ',
      count > 0 && t('signOut.unsent', { count }),
      t(isOnline ? 'signOut.alerts' : 'signOut.offline'),
    );
    const isSure = await confirm({
      title: t('signOut.title'),
      message,
      confirmLabel: t('signOut.confirm'),
      destructive: count > 0 || !isOnline,
    });
    if (isSure) await session.signOut();
  };
}
