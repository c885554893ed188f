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

import { WriteMark } from '@/features/alarms/presentation/write-mark';
import { Assignment } from './assignment';

export function AlarmSummary({ alarm }: { alarm: Alarm }) {
  return (
    <Column gap="sm">
      <Row wrap>
        <SeverityBadge severity={alarm.severity} />
        <AlarmStateBadge state={alarm.state} />
        <Badge label={alarm.faultCode} />
        <WriteMark alarmId={alarm.id} />
      </Row>
      {alarm.closedAt ? (
        <Outcome alarm={alarm} closedAt={alarm.closedAt} />
      ) : (
        <Column gap="xs">
          <Text headingLevel={2} variant="heading">
            {alarm.description}
          </Text>
          <Assignment alarm={alarm} />
        </Column>
      )}
    </Column>
  );
}

function Outcome({ alarm, closedAt }: { alarm: Alarm; closedAt: string }) {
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
    </>
  );
}
