import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';

import { useRemedyButton } from './use-remedy-button';
import { useWakeChecks } from './use-wake-checks';

/** Names the first thing that could cost the user a critical alarm. */
export function NotificationBanner() {
  const { t } = useTranslation('alerts');
  const actionOf = useRemedyButton();
  const failure = useWakeChecks().find(({ level }) => level === 'failure');
  if (!failure) return null;

  if (failure.finding === 'notAsked') {
    return (
      <Banner
        tone="action"
        icon={BellRing}
        title={t('permission.ask')}
        message={t('permission.askMessage')}
        onPress={actionOf('askPermission').onPress}
      />
    );
  }
  return (
    <Banner
      tone="major"
      icon={BellOff}
      title={t('wake.banner')}
      message={t(`wake.${failure.finding}.title`)}
      onPress={() => router.push('/notifications')}
    />
  );
}
