import { useTranslation } from 'react-i18next';

import type { Sighting } from '@/features/location/domain/sighting';

/** "north-east (47°)". */
export function useBearingText() {
  const { t } = useTranslation('navigation');
  return ({ compassPoint, bearing }: Sighting) =>
    t('bearing', { point: t(`compass.${compassPoint}`), degrees: bearing });
}
