import {
  type PointsPrediction,
  PREDICTION_DRIVERS,
  riskBandOf,
} from '@fault-tracker/contract';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Icon, Row, Text } from '@/core/components';
import { useFormat } from '@/core/translations';

const BAND_LOOKS = {
  high: { tone: 'critical', icon: OctagonAlert },
  raised: { tone: 'major', icon: TriangleAlert },
} as const;

function Risk({ failureProb7d, drivers, computedAt }: PointsPrediction) {
  const { t } = useTranslation('points');
  const format = useFormat();
  const band = riskBandOf(failureProb7d);
  // A newer server may name drivers that this app has no words for.
  const known = drivers.flatMap((name) =>
    PREDICTION_DRIVERS.filter((driver) => driver === name),
  );
  return (
    <>
      <Row wrap gap="md">
        <Text variant="title">
          {t('percent', { value: format.number(failureProb7d * 100) })}
        </Text>
        {band !== 'low' && (
          <Badge label={t(`prediction.${band}`)} {...BAND_LOOKS[band]} />
        )}
      </Row>
      {known.map((driver) => (
        <Row key={driver}>
          <Icon icon={TrendingUp} tone="neutral" size="sm" />
          <Column fill>
            <Text variant="detail">{t(`prediction.drivers.${driver}`)}</Text>
          </Column>
        </Row>
      ))}
      <Text variant="caption" muted>
        {t('prediction.computed', { when: format.when(computedAt) })}
      </Text>
    </>
  );
}

export function Prediction({
  prediction,
}: {
  prediction: PointsPrediction | null;
}) {
  const { t } = useTranslation('points');
  return (
    <Card>
      <Column gap="xs">
        <Text headingLevel={2} variant="detail" strong muted>
          {t('prediction.title')}
        </Text>
        {prediction ? (
          <Risk {...prediction} />
        ) : (
          <>
            <Text variant="subheading">{t('prediction.none')}</Text>
            <Text variant="detail" muted>
              {t('prediction.noneHint')}
            </Text>
          </>
        )}
      </Column>
    </Card>
  );
}
