import { useTranslation } from 'react-i18next';

import { showNotice } from '@/core/components';
import { openLocationSettings } from '@/features/location/presentation/open-location-settings';
import { useLocation } from '@/features/location/presentation/use-location';

/** The map works without a position, so it asks for one only on `locate`. */
export function useUserPosition() {
  const { t } = useTranslation(['navigation', 'common']);
  const { fix, request } = useLocation({ ask: false });

  function locate() {
    if (fix) return;
    request(({ status }) => {
      if (status !== 'denied' && status !== 'unavailable') return;
      showNotice({
        tone: 'major',
        title: t(`location.${status}.title`),
        action: {
          label: t('common:action.openSettings'),
          onPress: openLocationSettings,
        },
      });
    });
  }
  return { user: fix, locate };
}
