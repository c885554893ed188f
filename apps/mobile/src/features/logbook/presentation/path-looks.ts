import type { PathLineKind } from '@fault-tracker/contract';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Gauge from 'lucide-react-native/icons/gauge';
import Headset from 'lucide-react-native/icons/headset';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';

import type { TimelineStop } from '@/core/components';

/** Only a confirmation and a cure have a tick. An answer is neither good nor bad. */
export const PATH_LOOKS: Record<
  PathLineKind,
  Pick<TimelineStop, 'icon' | 'tone'>
> = {
  safety: { icon: ShieldCheck, tone: 'success' },
  refused: { icon: ShieldX, tone: 'critical' },
  answer: { icon: CircleDot, tone: 'neutral' },
  reading: { icon: Gauge, tone: 'neutral' },
  unexpected: { icon: Gauge, tone: 'major' },
  action: { icon: Wrench, tone: 'neutral' },
  failed: { icon: X, tone: 'major' },
  fixed: { icon: Check, tone: 'success' },
  break: { icon: CirclePause, tone: 'neutral' },
  escalated: { icon: Headset, tone: 'major' },
};
