import { uuidSchema } from '@fault-tracker/contract';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@/core/components';
import type { Failure } from '@/core/failures';
import { useFailureText } from '@/core/failures/use-failure-text';

interface AlarmNotOpenedProps {
  id: string;
  failure: Failure;
  onRetry: () => void;
}

export function AlarmNotOpened({ id, failure, onRetry }: AlarmNotOpenedProps) {
  const { t } = useTranslation('alarms');
  const failureText = useFailureText();
  if (uuidSchema.safeParse(id).success) {
    return (
      <ErrorState
        title={t('detail.missing')}
        message={failureText(failure)}
        onRetry={onRetry}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('badLink.title')}
      message={t('badLink.message')}
      action={{
        label: t('badLink.action'),
        onPress: () => router.dismissTo('/alarms'),
      }}
    />
  );
}
