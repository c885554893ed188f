import { router } from 'expo-router';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';

import { useUnsentOrders } from './use-unsent-orders';

export function UnsentOrdersBanner() {
  const { t } = useTranslation('workOrders');
  const count = useUnsentOrders().length;
  if (count === 0) return null;
  return (
    <Banner
      tone="major"
      icon={ClipboardX}
      title={t('unsent', { count })}
      onPress={() => router.push('/work-orders')}
    />
  );
}
