import { type Alarm, isCurrent } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { BelowFold, Page } from '@/core/components';
import { useRouteParams } from '@/core/routing';
import { useAlarmLookup, useAsset } from '@/core/sync';
import { AlarmNotOpened } from '@/features/alarms/presentation/alarm-not-opened';
import { usePlace } from '@/features/assets/presentation/use-place';
import { CorrectiveActions } from '@/features/guides/presentation/corrective-actions';
import { LogbookSection } from '@/features/logbook/presentation/logbook-section';
import { SupportButton } from '@/features/support/presentation/support-button';
import { RefusedWrites } from '@/features/unsent/presentation/refused-writes';
import { WorkOrderCard } from '@/features/work-orders/presentation/work-order-card';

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
import { RelatedBanner, Situation } from './situation';
import { useAlarmActions } from './use-alarm-actions';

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
  const actions = useAlarmActions(alarm);
  return (
    <Page
      title={asset?.name ?? alarm.assetId}
      subtitle={place}
      action={<SupportButton alarmId={alarm.id} />}
      footer={isCurrent(alarm) && <MainActions actions={actions} />}
    >
      <AlarmSummary alarm={alarm} actions={actions} />
      <RefusedWrites alarmId={alarm.id} />
      {alarm.state === 'closed' && !actions.isClosing && (
        <LeftCloseNote alarm={alarm} />
      )}
      <WorkOrderCard alarm={alarm} />
      <Situation alarm={alarm} actions={actions} />
      <RelatedBanner alarm={alarm} />
      {isCurrent(alarm) && <RepeatBanner alarm={alarm} earlier={earlier} />}
      <SideActions alarm={alarm} asset={asset} actions={actions} />
      <AlarmTimeline alarm={alarm} />
      <BelowFold>
        <CorrectiveActions alarm={alarm} onStart={actions.startFix} />
        <LogbookSection assetId={alarm.assetId} alarmId={alarm.id} />
        <EarlierFaults earlier={earlier} />
        <AlarmFacts alarm={alarm} asset={asset} />
      </BelowFold>
      {actions.sheet}
    </Page>
  );
}
