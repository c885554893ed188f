import type { Position } from '@fault-tracker/contract';
import Flag from 'lucide-react-native/icons/flag';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Column, Text } from '@/core/components';
import { type Failure, isUnreachable } from '@/core/failures';
import { useFormat } from '@/core/translations';

import type { GuidanceState } from '../../domain/guidance';
import { distanceAndBearing } from '@/features/location/domain/bearing';
import { useBearingText } from '../use-bearing-text';

/** Asking again from the same place would get the same answer. */
const FINAL_CAUSES = ['no_road_map', 'no_road_nearby', 'no_route'] as const;

function NoRoute({ failure, retry }: { failure: Failure; retry: () => void }) {
  const { t } = useTranslation(['navigation', 'common']);
  const final = FINAL_CAUSES.find((code) => code === failure.code);
  const cause = final ?? (isUnreachable(failure) ? 'offline' : 'failed');
  return (
    <Banner
      alert
      tone="major"
      icon={RouteOff}
      title={t('navigate.noRoute.title')}
      message={t(`navigate.noRoute.${cause}`)}
      action={
        final ? undefined : { label: t('common:action.retry'), onPress: retry }
      }
    />
  );
}

interface StraightLineProps {
  state: GuidanceState;
  fix: Position;
  destination: Position;
  /** What the destination is. */
  goal: string;
  retry: () => void;
}

/** Where there is no road to follow: why not, and which way the goal lies. */
export function StraightLine(props: StraightLineProps) {
  const { t } = useTranslation('navigation');
  const format = useFormat();
  const bearingText = useBearingText();
  const direction = distanceAndBearing(props.fix, props.destination);
  return (
    <>
      {props.state.status === 'noRoute' ? (
        <NoRoute failure={props.state.failure} retry={props.retry} />
      ) : (
        <Banner
          alert
          tone="action"
          icon={Flag}
          title={t('navigate.roadEnded.title')}
          message={t('navigate.roadEnded.message')}
        />
      )}
      <Card>
        <Column>
          <Text variant="detail" muted>
            {t('navigate.straightLine', { goal: props.goal })}
          </Text>
          <Text variant="title">{format.distance(direction.distanceM)}</Text>
          <Text>{bearingText(direction)}</Text>
        </Column>
        <Text variant="detail" muted>
          {t('notARoute')}
        </Text>
      </Card>
    </>
  );
}
