import {
  type Alarm,
  needsDecision,
  parseWorkOrderError,
} from '@fault-tracker/contract';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardClock from 'lucide-react-native/icons/clipboard-clock';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  Column,
  RoundIcon,
  Row,
  Text,
} from '@/core/components';
import { useAlarmWrites, useOrgConfig, useUser } from '@/core/sync';
import { HAS_ROOM_FOR_ICONS } from '@/core/theme';
import { useFormat } from '@/core/translations';
import { useAlarmCommand } from '@/features/alarms/presentation/use-alarm-command';

import {
  type WorkOrderState,
  workOrderStateOf,
} from '../domain/work-order-state';
import { DecisionSheet } from './decision-sheet';

const LOOKS = {
  closeQueued: { icon: ClipboardClock, tone: 'neutral' },
  retryQueued: { icon: ClipboardClock, tone: 'neutral' },
  sending: { icon: ClipboardClock, tone: 'action' },
  retrying: { icon: ClipboardClock, tone: 'major' },
  notSent: { icon: ClipboardX, tone: 'critical' },
  sent: { icon: ClipboardCheck, tone: 'success' },
} as const;

export function WorkOrderCard({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('workOrders');
  const mmsType = useOrgConfig()?.mmsType ?? 'none';
  const writes = useAlarmWrites(alarm.id);
  const state = workOrderStateOf(alarm, writes, mmsType !== 'none');
  if (!state) return null;

  return (
    <Card>
      <Row gap="md" aria-live="polite">
        {HAS_ROOM_FOR_ICONS && <RoundIcon {...LOOKS[state]} />}
        <Column fill>
          <Text strong headingLevel={2}>
            {t('title')}
          </Text>
          <Progress alarm={alarm} state={state} />
        </Column>
      </Row>
      {state === 'notSent' && <NextStep alarm={alarm} />}
    </Card>
  );
}

function NextStep({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('workOrders');
  const send = useAlarmCommand();
  const isManager = useUser().role === 'manager';
  const [isDeciding, setDeciding] = useState(false);
  if (!needsDecision(alarm)) {
    return (
      <Button
        icon={RefreshCw}
        label={t('retry')}
        onPress={() =>
          void send({ kind: 'retry_work_order', alarmId: alarm.id })
        }
      />
    );
  }
  if (!isManager)
    return <Text variant="detail">{t('decision.byManager')}</Text>;
  return (
    <>
      <Button label={t('decision.open')} onPress={() => setDeciding(true)} />
      {isDeciding && (
        <DecisionSheet alarm={alarm} onClose={() => setDeciding(false)} />
      )}
    </>
  );
}

function Progress({ alarm, state }: { alarm: Alarm; state: WorkOrderState }) {
  const { t } = useTranslation('workOrders');
  if (state === 'retrying' || state === 'notSent') {
    return <SendFailure alarm={alarm} />;
  }
  if (state !== 'sent') {
    return (
      <Text variant="detail" muted>
        {t(state)}
      </Text>
    );
  }
  return (
    <Row gap="sm" wrap>
      <Text variant="subheading" selectable>
        {alarm.workOrderId}
      </Text>
      <Badge label={t('sent')} tone="success" icon={Check} />
    </Row>
  );
}

function SendFailure({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('workOrders');
  const format = useFormat();
  const { code, detail } = parseWorkOrderError(alarm.workOrderError ?? '');
  const { workOrderAttempts: count, workOrderRetryAt: nextAt } = alarm;
  const last = alarm.events.findLast(
    ({ kind }) => kind === 'work_order_failed',
  );
  const attempts = nextAt
    ? t(code === 'checking' ? 'checkingUntil' : 'retrying', {
        time: format.time(nextAt),
      })
    : t('attempts', { count, time: format.when(last?.at ?? alarm.updatedAt) });
  return (
    <>
      <Text variant="detail" muted>
        {`${t(`reason.${code}`)} ${attempts}`}
      </Text>
      {!!detail && (
        <Text variant="caption" muted selectable>
          {t('detail', { detail })}
        </Text>
      )}
    </>
  );
}
