import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';

import { EmptyState, Page } from '@/core/components';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('appName')}>
      <EmptyState
        icon={Signpost}
        title={t('notFound.title')}
        action={{
          label: t('notFound.action'),
          onPress: () => router.replace('/'),
        }}
      />
    </Page>
  );
}
