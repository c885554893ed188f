import { type PointsAnalysis, THROW_DIRECTIONS } from '@fault-tracker/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryChart } from 'victory-native/lib/components/victory-chart';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import { Row, Section, Text } from '@/core/components';
import { sizes, spacing, typography, useTheme } from '@/core/theme';
import { useFormat } from '@/core/translations';

type Sample = PointsAnalysis['series'][number];

const MEASURES = {
  throwTime: (sample: Sample) => sample.throwTimeMs / 1000,
  current: (sample: Sample) => sample.peakCurrentA,
};
const PADDING = {
  top: spacing.sm,
  right: spacing.lg,
  bottom: spacing.xl,
  left: spacing.xxl,
};
const DATE_WIDTH = 120;
/** Fewer throws than this are also drawn as dots; one alone makes no line. */
const SPARSE = 30;
/** Room above and below, so that a steady machine does not look erratic. */
const HEADROOM = 0.15;

interface ThrowChartProps {
  measure: keyof typeof MEASURES;
  analysis: PointsAnalysis;
}

export function ThrowChart({ measure, analysis }: ThrowChartProps) {
  const { t } = useTranslation('points');
  const format = useFormat();
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);

  const valueOf = MEASURES[measure];
  const values = analysis.series.map(valueOf);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const [from, to] = [Date.parse(analysis.from), Date.parse(analysis.to)];
  const lines = THROW_DIRECTIONS.map((direction) => ({
    direction,
    stroke: direction === 'normal' ? tones.action.fill : colors.text,
    strokeWidth: sizes.border,
    strokeDasharray: direction === 'normal' ? undefined : '4 3',
  }));
  const pointsOf = (direction: Sample['direction']) =>
    analysis.series
      .filter((sample) => sample.direction === direction)
      .map((sample) => ({ x: Date.parse(sample.at), y: valueOf(sample) }));
  const tickCount = Math.max(2, Math.floor(width / DATE_WIDTH));
  const ticks = Array.from(
    { length: tickCount },
    (_, index) => from + ((to - from) * (index + 0.5)) / tickCount,
  );
  const axis = {
    axis: { stroke: 'transparent' },
    tickLabels: {
      ...typography.caption,
      fill: colors.muted,
      padding: spacing.sm,
    },
  };

  const title = t(`chart.${measure}`);
  return (
    <Section title={title}>
      <View
        accessible
        role="img"
        aria-label={t('chart.summary', {
          title,
          low: format.number(low, 1),
          high: format.number(high, 1),
        })}
        style={{ height: sizes.chart, pointerEvents: 'box-only' }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg aria-hidden width={width} height={sizes.chart}>
            <VictoryChart
              standalone={false}
              width={width}
              height={sizes.chart}
              padding={PADDING}
              domain={{
                x: [from, to],
                y: [low * (1 - HEADROOM), high * (1 + HEADROOM) || 1],
              }}
            >
              <VictoryAxis
                style={axis}
                tickValues={ticks}
                tickFormat={(at: number) => format.date(at)}
              />
              <VictoryAxis
                dependentAxis
                style={{ ...axis, grid: { stroke: colors.hairline } }}
                tickCount={4}
                tickFormat={(value: number) => format.number(value, 1)}
              />
              {lines.flatMap(({ direction, ...line }) => {
                const data = pointsOf(direction);
                return [
                  data.length > 1 && (
                    <VictoryLine
                      key={direction}
                      data={data}
                      style={{ data: line }}
                    />
                  ),
                  data.length > 0 && data.length < SPARSE && (
                    <VictoryScatter
                      key={`${direction} dots`}
                      data={data}
                      style={{ data: { fill: line.stroke } }}
                    />
                  ),
                ];
              })}
            </VictoryChart>
          </Svg>
        )}
      </View>
      <Row wrap gap="gutter">
        {lines.map(({ direction, ...line }) => (
          <Row key={direction}>
            <Svg aria-hidden width={spacing.lg} height={spacing.sm}>
              <Line x2={spacing.lg} y1={spacing.xs} y2={spacing.xs} {...line} />
            </Svg>
            <Text variant="caption" muted>
              {t(`direction.${direction}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}
