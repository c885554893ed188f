import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState } from '@/core/components';

import { openLocationSettings } from '@/features/location/presentation/open-location-settings';
import type { Location } from '@/features/location/presentation/use-location';

/** Says why the position is missing or old; nothing while it is live. */
export function LocationNotice({ status, fix, request }: Location) {
  const { t } = useTranslation(['navigation', 'common']);
  if (status === 'found') return null;
  if (fix) {
    return (
      <Banner
        alert
        tone="major"
        icon={LocateOff}
        title={t('location.lost.title')}
        message={t('location.lost.message')}
      />
    );
  }
  const text = {
    title: t(`location.${status}.title`),
    message: t(`location.${status}.message`),
  };
  if (status === 'searching') {
    return <EmptyState {...text} icon={LocateFixed} tone="action" />;
  }
  return (
    <>
      <EmptyState {...text} icon={LocateOff} tone="major" />
      <Button
        label={t('common:action.openSettings')}
        onPress={openLocationSettings}
      />
      <Button
        variant="plain"
        compact
        label={t('common:action.retry')}
        onPress={() => request()}
      />
    </>
  );
}
