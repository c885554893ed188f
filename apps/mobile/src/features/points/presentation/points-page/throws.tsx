import { type PointsAnalysis, THROW_DIRECTIONS } from '@fault-tracker/contract';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { BelowFold, EmptyState, Fact, Section, Text } from '@/core/components';
import { useFormat } from '@/core/translations';

import { ThrowChart } from './throw-chart';

export default function Throws({
  analysis,
}: {
  analysis: PointsAnalysis | undefined;
}) {
  const { t } = useTranslation('points');
  const format = useFormat();
  if (!analysis) return null;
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
      <ThrowChart measure="throwTime" analysis={analysis} />
      <BelowFold>
        <ThrowChart measure="current" analysis={analysis} />
      </BelowFold>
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
