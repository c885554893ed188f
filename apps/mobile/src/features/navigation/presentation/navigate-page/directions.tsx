import type { Maneuver, RouteStep } from '@fault-tracker/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Compass from 'lucide-react-native/icons/compass';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import Route from 'lucide-react-native/icons/route';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  type Glyph,
  Icon,
  ListRow,
  Row,
  Section,
  Text,
} from '@/core/components';
import { dotted, useFormat, useNow } from '@/core/translations';

import type { Progress } from '../../domain/progress';

const MANEUVER_ICONS: Record<Maneuver, Glyph> = {
  unmapped: Compass,
  depart: Navigation,
  straight: ArrowUp,
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  u_turn: Undo2,
  roundabout: RefreshCcw,
  arrive: Flag,
};

/** A figure that changes with every metre cannot be read at a glance. */
const roughly = (metres: number) => Math.round(metres / 10) * 10;

/** The router words the last step as done, and a route may end short of the goal. */
function useInstruction() {
  const { t } = useTranslation('navigation');
  return ({ maneuver, instruction }: RouteStep) =>
    maneuver === 'arrive' ? t('navigate.lastStep') : instruction;
}

interface NextStepProps {
  status: 'driving' | 'rerouting';
  progress: Progress;
}

export function NextStep({ status, progress }: NextStepProps) {
  const { t } = useTranslation('navigation');
  const format = useFormat();
  const now = useNow();
  const instructionOf = useInstruction();
  const step = status === 'driving' ? progress.stepsAhead[0] : undefined;
  const remainingMs = progress.remainingS * 1000;
  return (
    <Card tone="action">
      <Row gap="gutter">
        <Icon
          icon={step ? MANEUVER_ICONS[step.maneuver] : Route}
          tone="action"
          size="lg"
        />
        <Column fill>
          {step && step.maneuver !== 'depart' && (
            <Text variant="title">
              {format.distance(roughly(progress.toNextStepM))}
            </Text>
          )}
          <Text variant="subheading" aria-live="polite">
            {step ? instructionOf(step) : t('navigate.rerouting')}
          </Text>
        </Column>
      </Row>
      {step?.maneuver === 'unmapped' && (
        <Text variant="detail" strong>
          {t('navigate.unmapped')}
        </Text>
      )}
      {step && (
        <Text variant="detail">
          {dotted(
            format.distance(roughly(progress.remainingM)),
            format.elapsed(remainingMs),
            t('navigate.eta', { time: format.time(now + remainingMs) }),
          )}
        </Text>
      )}
    </Card>
  );
}

export function StepsAhead({ stepsAhead }: Progress) {
  const { t } = useTranslation('navigation');
  const format = useFormat();
  const instructionOf = useInstruction();
  if (stepsAhead.length < 2) return null;
  return (
    <Section title={t('navigate.then')}>
      {stepsAhead.slice(1).map((step, index) => (
        <ListRow
          key={step.pointIndex}
          icon={MANEUVER_ICONS[step.maneuver]}
          tone="action"
          title={instructionOf(step)}
          subtitle={t('navigate.after', {
            distance: format.distance(stepsAhead[index]?.distanceM ?? 0),
          })}
        />
      ))}
    </Section>
  );
}
