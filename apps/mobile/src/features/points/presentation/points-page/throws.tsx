import { type PointsAnalysis, THROW_DIRECTIONS } from '@fault-tracker/contract';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Fact, Section, Text } from '@/core/components';
import { useFormat } from '@/core/translations';

const ThrowChart = lazy(() => import('./throw-chart'));

export function Throws(analysis: PointsAnalysis) {
  const { t } = useTranslation('points');
  const format = useFormat();
  if (analysis.series.length === 0) {
    return (
      <EmptyState
        icon={ChartLine}
        title={t('noThrows.title')}
        message={t('noThrows.message')}
      />
    );
  }
  return (
    <>
      <Suspense>
        <ThrowChart measure="throwTime" analysis={analysis} />
        <ThrowChart measure="current" analysis={analysis} />
      </Suspense>
      {analysis.thinned && (
        <Text variant="caption" muted>
          {t('chart.thinned')}
        </Text>
      )}
      <Section title={t('movements')}>
        {THROW_DIRECTIONS.map((direction) => (
          <Fact
            key={direction}
            label={t(`direction.${direction}`)}
            value={format.number(analysis.movements[direction])}
          />
        ))}
      </Section>
    </>
  );
}
