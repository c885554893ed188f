import {
  type PointsPrediction,
  PREDICTION_DRIVERS,
} from '@fault-tracker/contract';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Row, Text } from '@/core/components';
import { useFormat } from '@/core/translations';

import { RiskBadge } from '../risk-badge';

function Risk({ failureProb7d, drivers, computedAt }: PointsPrediction) {
  const { t } = useTranslation('points');
  const format = useFormat();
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
        <RiskBadge failureProb7d={failureProb7d} />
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
