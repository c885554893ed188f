import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radii, sizes, spacing, type Tone } from '@/core/theme';
import { type DateInput, useFormat } from '@/core/translations';

import { type Glyph, RoundIcon } from '../basics/icon';
import { Press } from '../basics/press';
import { Column, Row } from '../basics/stacks';
import { Strong, Text } from '../basics/text';

export interface TimelineStop {
  key: string;
  icon: Glyph;
  tone: Tone;
  title: string;
  /** Follows the title after a middle dot. */
  detail?: string | undefined;
  /** Where two neighbours have one, the time between them is shown. */
  at?: DateInput | undefined;
  /** More below the title. */
  extra?: ReactNode;
  onPress?: (() => void) | undefined;
}

const SHORTEST_SHOWN_GAP = 60_000;
const DOTS = [0, 1, 2];

export function Timeline({ stops }: { stops: readonly TimelineStop[] }) {
  return (
    <View role="list">
      {stops.map((stop, index) => (
        <View key={stop.key} role="listitem">
          {index > 0 && <Leg from={stops[index - 1]?.at} to={stop.at} />}
          <Stop stop={stop} />
        </View>
      ))}
    </View>
  );
}

function Stop({ stop }: { stop: TimelineStop }) {
  const styles = useStyles();
  const content = (
    <Row gap="md" align="flex-start">
      <RoundIcon icon={stop.icon} tone={stop.tone} size="sm" />
      <Column fill gap="xs" align="flex-start" style={styles.text}>
        <Text variant="detail" muted style={styles.line}>
          <Strong>{stop.title}</Strong>
          {!!stop.detail && ` · ${stop.detail}`}
        </Text>
        {stop.extra}
      </Column>
    </Row>
  );
  return stop.onPress ? (
    <Press onPress={stop.onPress} style={styles.target}>
      {content}
    </Press>
  ) : (
    content
  );
}

function Leg({ from, to }: Record<'from' | 'to', DateInput | undefined>) {
  const styles = useStyles();
  const format = useFormat();
  const gap = from && to ? +new Date(to) - +new Date(from) : 0;
  return (
    <Row gap="md">
      <View style={styles.dots}>
        {DOTS.map((dot) => (
          <View key={dot} style={styles.dot} />
        ))}
      </View>
      {gap >= SHORTEST_SHOWN_GAP && (
        <Text variant="caption" muted>
          {`+ ${format.elapsed(gap)}`}
        </Text>
      )}
    </Row>
  );
}

const TARGET_OVERHANG = (sizes.touch - sizes.disc.sm) / 2;

const useStyles = makeStyles(({ colors }) => ({
  text: { minHeight: sizes.disc.sm, justifyContent: 'center' },
  line: { maxWidth: '100%' },
  target: {
    paddingVertical: TARGET_OVERHANG,
    marginVertical: -TARGET_OVERHANG,
  },
  dots: {
    width: sizes.disc.sm,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  dot: {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
}));
