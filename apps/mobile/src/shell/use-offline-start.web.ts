import { useEffect } from 'react';

import { showNotice } from '@/core/components';
import { i18n } from '@/core/translations';

const offerReload = () =>
  showNotice({
    tone: 'action',
    title: i18n.t('update.title', { ns: 'sync' }),
    action: {
      label: i18n.t('update.reload', { ns: 'sync' }),
      onPress: () => location.reload(),
    },
  });

/** Keeps the app's files for a start without a connection, and up to date. */
export function useOfflineStart() {
  useEffect(() => {
    // A page served over plain HTTP cannot have a service worker.
    if (__DEV__ || !isSecureContext) return;
    const workers = navigator.serviceWorker;
    let isKept = workers.controller !== null;
    workers.oncontrollerchange = () => {
      if (isKept) offerReload();
      isKept = true;
    };

    const lookForUpdate = () => {
      if (document.hidden) return;
      workers
        .register('/service-worker.js')
        .then((registration) => registration.update())
        .catch(() => undefined);
    };
    lookForUpdate();
    document.addEventListener('visibilitychange', lookForUpdate);
    return () =>
      document.removeEventListener('visibilitychange', lookForUpdate);
  }, []);
}
