import type { Alarm } from '@fault-tracker/contract';
import { Redirect } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DoubleTapGuard,
  EmptyState,
  goBack,
  List,
  Page,
} from '@/core/components';
import { alarmHref, useRouteParams } from '@/core/routing';
import { useAlarm } from '@/core/sync';

import { AlarmRow } from './alarm-row';
import { SelectionActions, StopSelecting } from './selection/selection-actions';
import { useSelection } from './selection/use-selection';
import { useRelatedAlarms } from './use-related';

/** The current alarms that were raised with one, in its section. */
export function RelatedPage() {
  const { id } = useRouteParams<{ id: string }>();
  const alarm = useAlarm(id);
  if (alarm) return <Related alarm={alarm} />;
  return <Redirect href={alarmHref(id)} />;
}

function Related({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('alarms');
  const { section, related } = useRelatedAlarms()(alarm);
  const selection = useSelection(related);
  const { ids, selected, canSelectAll } = selection;
  return (
    <Page
      scroll={false}
      title={section?.name ?? t('detail.title')}
      subtitle={
        ids
          ? t('select.count', { value: selected.length })
          : t('related.count', { count: related.length })
      }
      action={ids && <StopSelecting selection={selection} />}
      footer={
        ids ? (
          <SelectionActions
            selection={selection}
            onClosed={() => related.length === 0 && goBack()}
          />
        ) : (
          related.length > 0 && (
            <DoubleTapGuard>
              <Button
                icon={ListChecks}
                label={t(canSelectAll ? 'select.all' : 'select.start')}
                onPress={canSelectAll ? selection.selectAll : selection.start}
              />
            </DoubleTapGuard>
          )
        )
      }
    >
      <List
        data={related}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AlarmRow
            alarm={item}
            isSelected={!!ids?.has(item.id)}
            onToggle={ids ? selection.toggle : undefined}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('empty.current')}
          />
        }
      />
    </Page>
  );
}
