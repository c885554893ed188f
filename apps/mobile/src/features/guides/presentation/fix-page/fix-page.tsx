import { useKeepAwake } from 'expo-keep-awake';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { EmptyState, goBack, Page } from '@/core/components';
import { useRouteParams } from '@/core/routing';
import { useAlarmLookup, useGuide } from '@/core/sync';
import { AlarmNotOpened } from '@/features/alarms/presentation/alarm-not-opened';

import { NoGuide } from '../corrective-actions';
import { FixFlow } from './fix-flow';
import { useFixOnScreen } from './use-fix-on-screen';

export function FixPage() {
  const { id } = useRouteParams<{ id: string }>();
  const { t } = useTranslation(['guides', 'common']);
  const { alarm, failure, refetch } = useAlarmLookup(id);
  const guide = useGuide(alarm?.faultCode ?? '');
  const { fix, isReady, isBeginning } = useFixOnScreen(id, alarm, guide);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (alarm && fix && isReady) return <FixFlow alarm={alarm} fix={fix} />;
  // The first step follows at once; a page built now would be thrown away.
  if (isBeginning) return null;
  return (
    <Page title={t('title')} loading={!isReady && !failure}>
      {!alarm && failure && (
        <AlarmNotOpened id={id} failure={failure} onRetry={refetch} />
      )}
      {isReady && alarm?.state === 'closed' && (
        <EmptyState
          icon={Check}
          tone="success"
          title={t('closed.title')}
          action={{ label: t('common:action.done'), onPress: goBack }}
        />
      )}
      {isReady && alarm && alarm.state !== 'closed' && !guide && (
        <NoGuide alarm={alarm} />
      )}
    </Page>
  );
}
