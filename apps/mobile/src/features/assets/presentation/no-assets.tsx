import { router } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState, openInBrowser } from '@/core/components';
import { useServerUrl } from '@/core/session';
import { useUser } from '@/core/sync';

export function NoAssets() {
  const { t } = useTranslation('assets');
  const { admin } = useUser();
  const serverUrl = useServerUrl();
  return (
    <EmptyState
      icon={Network}
      title={t('noAssets.title')}
      message={t(admin ? 'noAssets.forAdmin' : 'noAssets.forOthers')}
      action={
        admin
          ? {
              icon: Plus,
              label: t('noAssets.add'),
              onPress: () => openInBrowser(`${serverUrl}/console/`),
            }
          : { label: t('noAssets.ask'), onPress: () => router.push('/support') }
      }
    />
  );
}
