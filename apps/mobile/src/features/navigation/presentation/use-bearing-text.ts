import { useTranslation } from 'react-i18next';

import type { DistanceAndBearing } from '@/features/location/domain/bearing';

/** "north-east (47°)". */
export function useBearingText() {
  const { t } = useTranslation('navigation');
  return ({ compassPoint, bearing }: DistanceAndBearing) =>
    t('bearing', { point: t(`compass.${compassPoint}`), degrees: bearing });
}
