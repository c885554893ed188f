import type {
  AlarmState,
  AssetStatus,
  AssetType,
  Severity,
} from '@fault-tracker/contract';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import Box from 'lucide-react-native/icons/box';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Construction from 'lucide-react-native/icons/construction';
import Cpu from 'lucide-react-native/icons/cpu';
import Diamond from 'lucide-react-native/icons/diamond';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Plug from 'lucide-react-native/icons/plug';
import Split from 'lucide-react-native/icons/split';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { Tone } from '@/core/theme';

import type { Glyph } from './icon';

export interface Look {
  tone: Tone;
  icon: Glyph;
}

export const SEVERITY_LOOKS: Record<Severity, Look> = {
  critical: { tone: 'critical', icon: OctagonAlert },
  major: { tone: 'major', icon: TriangleAlert },
  minor: { tone: 'minor', icon: Diamond },
  info: { tone: 'neutral', icon: Info },
};

export const ALARM_STATE_LOOKS: Record<AlarmState, Look> = {
  raised: { tone: 'critical', icon: Bell },
  acknowledged: { tone: 'action', icon: Hand },
  in_progress: { tone: 'action', icon: Wrench },
  cleared: { tone: 'success', icon: Activity },
  closed: { tone: 'success', icon: Check },
};

export const ASSET_STATUS_LOOKS: Record<AssetStatus, Look> = {
  failed: { tone: 'critical', icon: OctagonAlert },
  degraded: { tone: 'major', icon: TriangleAlert },
  unknown: { tone: 'neutral', icon: CircleQuestionMark },
  ok: { tone: 'success', icon: CircleCheck },
};

export const ASSET_TYPE_ICONS: Record<AssetType, Glyph> = {
  signal: Lightbulb,
  points: Split,
  track_circuit: Zap,
  axle_counter: CircleDot,
  interlocking: Cpu,
  level_crossing: Construction,
  power: Plug,
  other: Box,
};
