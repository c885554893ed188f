import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Timeline, type TimelineStop } from '@/core/components';
import { PATH_LOOKS } from '@/features/logbook/presentation/path-looks';

import type { PathStop } from '../../domain/fix-path';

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
      ...PATH_LOOKS[kind],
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
