import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState } from '@/core/components';
import { useFormat } from '@/core/translations';
import { isCoarse } from '@/features/location/domain/location';
import { openLocationSettings } from '@/features/location/presentation/open-location-settings';
import type { Location } from '@/features/location/presentation/use-location';

/** Says why the position is missing, old or imprecise; otherwise nothing. */
export function LocationNotice({ status, fix, request }: Location) {
  const { t } = useTranslation(['navigation', 'common']);
  const format = useFormat();
  if (status === 'found') {
    if (!fix || !isCoarse(fix)) return null;
    const distance = format.distance(fix.accuracyM ?? 0);
    return (
      <Banner
        tone="major"
        icon={LocateOff}
        title={t('location.coarse.title', { distance })}
        message={t('location.coarse.message')}
        action={{
          label: t('common:action.openSettings'),
          onPress: openLocationSettings,
        }}
      />
    );
  }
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
