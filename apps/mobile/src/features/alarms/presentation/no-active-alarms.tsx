import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/core/components';

export function NoActiveAlarms() {
  const { t } = useTranslation('alarms');
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('empty.current')}
      message={t('empty.currentMessage')}
      action={{
        label: t('report.title'),
        icon: Plus,
        onPress: () => router.push('/report-fault'),
      }}
    />
  );
}
