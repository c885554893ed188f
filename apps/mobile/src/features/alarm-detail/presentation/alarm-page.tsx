import { type Alarm, isCurrent } from '@fault-tracker/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BelowFold, Page } from '@/core/components';
import { useRouteParams } from '@/core/routing';
import { useAlarmLookup, useAsset } from '@/core/sync';
import { usePlace } from '@/features/assets/presentation/use-place';
import { CorrectiveActions } from '@/features/guides/presentation/corrective-actions';
import { useFixResolution } from '@/features/guides/presentation/use-fix';
import { LogbookSection } from '@/features/logbook/presentation/logbook-section';
import { SupportButton } from '@/features/support/presentation/support-button';
import { RefusedWrites } from '@/features/unsent/presentation/refused-writes';
import { WorkOrderCard } from '@/features/work-orders/presentation/work-order-card';

import { AlarmNotOpened } from '@/features/alarms/presentation/alarm-not-opened';
import { CloseSheet } from '@/features/alarms/presentation/close-sheet';
import { AlarmFacts } from './alarm-facts';
import { AlarmSummary } from './alarm-summary';
import { AlarmTimeline } from './alarm-timeline';
import {
  EarlierFaults,
  RepeatBanner,
  useEarlierFaults,
} from './earlier-faults';
import { LeftCloseNote } from './left-close-note';
import { MainActions } from './main-actions';
import { SideActions } from './side-actions';

export function AlarmPage() {
  const { t } = useTranslation('alarms');
  const { id } = useRouteParams<{ id: string }>();
  const { alarm, failure, refetch } = useAlarmLookup(id);
  if (alarm) return <AlarmDetail key={id} alarm={alarm} />;
  return (
    <Page title={t('detail.title')} loading={!failure}>
      {failure && (
        <AlarmNotOpened id={id} failure={failure} onRetry={refetch} />
      )}
    </Page>
  );
}

function AlarmDetail({ alarm }: { alarm: Alarm }) {
  const asset = useAsset(alarm.assetId);
  const place = usePlace(asset);
  const earlier = useEarlierFaults(alarm);
  const resolution = useFixResolution(alarm.id);
  const [isClosing, setClosing] = useState(false);
  const startClosing = () => setClosing(true);
  const stopClosing = () => setClosing(false);
  return (
    <Page
      title={asset?.name ?? alarm.assetId}
      subtitle={place}
      action={<SupportButton alarmId={alarm.id} />}
      footer={
        isCurrent(alarm) && <MainActions alarm={alarm} onClose={startClosing} />
      }
    >
      <AlarmSummary alarm={alarm} />
      <RefusedWrites alarmId={alarm.id} />
      {alarm.state === 'closed' && !isClosing && (
        <LeftCloseNote alarm={alarm} />
      )}
      <WorkOrderCard alarm={alarm} />
      {isCurrent(alarm) && <RepeatBanner alarm={alarm} earlier={earlier} />}
      <SideActions alarm={alarm} asset={asset} onClose={startClosing} />
      <AlarmTimeline alarm={alarm} />
      <BelowFold>
        <CorrectiveActions alarm={alarm} />
        <LogbookSection assetId={alarm.assetId} alarmId={alarm.id} />
        <EarlierFaults earlier={earlier} />
        <AlarmFacts alarm={alarm} asset={asset} />
      </BelowFold>
      {isClosing && (
        <CloseSheet
          alarm={alarm}
          {...resolution}
          onCancel={stopClosing}
          onClosed={stopClosing}
        />
      )}
    </Page>
  );
}
