import { riskBandOf } from '@fault-tracker/contract';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/core/components';
import { useServerQuery } from '@/core/sync';
import { useServices } from '@/wiring';

const BAND_LOOKS = {
  high: { tone: 'critical', icon: OctagonAlert },
  raised: { tone: 'major', icon: TriangleAlert },
} as const;

/** A low risk has no badge. */
export function RiskBadge({ failureProb7d }: { failureProb7d: number }) {
  const { t } = useTranslation('points');
  const band = riskBandOf(failureProb7d);
  if (band === 'low') return null;
  return <Badge label={t(`prediction.${band}`)} {...BAND_LOOKS[band]} />;
}

/** The badge of one points machine, once the server has answered. */
export function PointsRiskBadge({ assetId }: { assetId: string }) {
  const { points } = useServices();
  const { data } = useServerQuery(['prediction', assetId], () =>
    points.prediction(assetId),
  );
  return data && <RiskBadge failureProb7d={data.failureProb7d} />;
}
