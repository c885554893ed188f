import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/core/components';

export const openSupport = (alarmId: string) =>
  router.push({ pathname: '/support', params: { alarmId } });

/** For a page's title block. */
export function SupportButton({ alarmId }: { alarmId: string }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Phone}
      tone="action"
      label={t('action.contactSupport')}
      onPress={() => openSupport(alarmId)}
    />
  );
}
