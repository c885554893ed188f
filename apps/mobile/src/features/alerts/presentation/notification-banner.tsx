import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import { useServices } from '@/wiring';

import { useAlertsState } from './use-alerts-state';

/** Says when this device may not show alerts, and leads to the remedy. */
export function NotificationBanner({ onSettingsPage = false }) {
  const { t } = useTranslation(['alerts', 'common']);
  const { alerts } = useServices();
  const permission = useAlertsState((state) => state.permission);

  if (permission === 'undetermined') {
    return (
      <Banner
        tone="action"
        icon={BellRing}
        title={t('permission.ask')}
        message={t('permission.askMessage')}
        onPress={() => void alerts.requestPermission()}
      />
    );
  }
  if (permission !== 'denied') return null;

  // A page cannot open the browser's settings; ours says where they are.
  const explainsBrowser = onSettingsPage && !alerts.openSettings;
  return (
    <Banner
      tone="major"
      icon={BellOff}
      title={t('permission.denied')}
      message={t(
        explainsBrowser ? 'permission.inBrowser' : 'permission.deniedMessage',
      )}
      action={
        explainsBrowser
          ? undefined
          : {
              label: t('common:action.openSettings'),
              onPress:
                alerts.openSettings ?? (() => router.push('/notifications')),
            }
      }
    />
  );
}
