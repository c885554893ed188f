import { type Alarm, isStillFailing } from '@fault-tracker/contract';
import Activity from 'lucide-react-native/icons/activity';
import { useTranslation } from 'react-i18next';

import {
  AlarmStateBadge,
  Badge,
  Banner,
  Column,
  Row,
  SeverityBadge,
  Text,
} from '@/core/components';
import { useFormat } from '@/core/translations';
import { AlarmMarks } from '@/features/alarms/presentation/alarm-marks';

import { Assignment } from './assignment';
import { ClearByHand } from './clear-by-hand';
import type { AlarmActions } from './use-alarm-actions';

export function AlarmSummary({
  alarm,
  actions,
}: {
  alarm: Alarm;
  actions: AlarmActions;
}) {
  return (
    <Column gap="sm">
      <Row wrap>
        <SeverityBadge severity={alarm.severity} />
        <AlarmStateBadge state={alarm.state} />
        <Badge label={alarm.faultCode} />
        <AlarmMarks alarm={alarm} />
      </Row>
      {alarm.closedAt ? (
        <Resolution alarm={alarm} closedAt={alarm.closedAt} />
      ) : (
        <Column gap="xs">
          <Text headingLevel={2} variant="heading">
            {alarm.description}
          </Text>
          <Assignment alarm={alarm} actions={actions} />
        </Column>
      )}
    </Column>
  );
}

function Resolution({ alarm, closedAt }: { alarm: Alarm; closedAt: string }) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  return (
    <>
      <Column gap="xs">
        <Text headingLevel={2} variant="heading">
          {t('detail.closedIn', {
            resolution: format.resolution(alarm.resolutionCode ?? ''),
            time: format.elapsed(
              Date.parse(closedAt) - Date.parse(alarm.raisedAt),
            ),
          })}
        </Text>
        <Text variant="detail" muted>
          {alarm.description}
        </Text>
        {!!alarm.resolutionNote && (
          <Text variant="detail">{alarm.resolutionNote}</Text>
        )}
      </Column>
      {isStillFailing(alarm) && (
        <Banner
          tone="major"
          icon={Activity}
          title={t('detail.stillFailing')}
          message={t('detail.stillFailingMessage')}
        />
      )}
      <ClearByHand alarm={alarm} />
    </>
  );
}
