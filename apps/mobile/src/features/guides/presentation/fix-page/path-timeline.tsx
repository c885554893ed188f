import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Timeline, type TimelineStop } from '@/core/components';

import type { PathStop } from '../../domain/fix-path';

const LOOKS: Record<PathStop['kind'], Pick<TimelineStop, 'icon' | 'tone'>> = {
  safety: { icon: ShieldCheck, tone: 'success' },
  refused: { icon: ShieldX, tone: 'critical' },
  answer: { icon: Check, tone: 'success' },
  reading: { icon: Gauge, tone: 'success' },
  unexpected: { icon: Gauge, tone: 'major' },
  failed: { icon: Wrench, tone: 'major' },
  fixed: { icon: Wrench, tone: 'success' },
  break: { icon: CirclePause, tone: 'neutral' },
};

/** Below this height, at the user's text size, one row is all that fits. */
const ROOMY_HEIGHT = 760;

/** The steps so far. `folded` keeps the question below them on the screen. */
export function PathTimeline({
  stops,
  folded,
}: {
  stops: PathStop[];
  folded?: boolean;
}) {
  const { t } = useTranslation('guides');
  const { height, fontScale } = useWindowDimensions();
  const [isUnfolded, setUnfolded] = useState(!folded);
  const rows = height / fontScale < ROOMY_HEIGHT ? 1 : 3;
  const hidden =
    isUnfolded || stops.length <= rows ? 0 : stops.length - rows + 1;
  if (stops.length === 0) return null;

  const shown: TimelineStop[] = stops
    .map(({ kind, summary, result }, index) => ({
      key: String(index),
      title: summary,
      detail: result,
      ...LOOKS[kind],
    }))
    .slice(hidden);
  if (hidden > 0) {
    shown.unshift({
      key: 'earlier',
      icon: Ellipsis,
      tone: 'action',
      title: t('earlierSteps', { count: hidden }),
      onPress: () => setUnfolded(true),
    });
  }
  return <Timeline stops={shown} />;
}
