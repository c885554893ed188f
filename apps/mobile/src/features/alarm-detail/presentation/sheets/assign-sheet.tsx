import { filterBySearch, isOffDuty } from '@fault-tracker/contract';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import UserIcon from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  Icon,
  List,
  ListRow,
  SearchField,
  Sheet,
} from '@/core/components';
import { useColleagues, useUser } from '@/core/sync';
import { dotted, useFormat, useNow } from '@/core/translations';
import { isColleagues } from '@/features/alarms/domain/ownership';
import { useAlarmCommand } from '@/features/alarms/presentation/use-alarm-command';
import { usePersonName } from '@/features/alarms/presentation/use-person-name';

import type { AlarmSheetProps } from './props';

export function AssignSheet({ alarm, onClose }: AlarmSheetProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const format = useFormat();
  const now = useNow();
  const user = useUser();
  const nameOf = usePersonName();
  const send = useAlarmCommand();
  const [text, setText] = useState('');
  const [updatedAt] = useState(alarm.updatedAt);
  const people = filterBySearch(
    useColleagues().filter(({ active }) => active),
    text,
    ({ displayName }) => [displayName],
  ).sort(
    (a, b) =>
      a.role.localeCompare(b.role) ||
      a.displayName.localeCompare(b.displayName),
  );

  function assign(assigneeId: string) {
    onClose();
    if (assigneeId === alarm.assigneeId) return;
    void send({ kind: 'assign', alarmId: alarm.id, updatedAt, assigneeId });
  }

  return (
    <Sheet scroll={false} title={t('assign.title')} onClose={onClose}>
      {isColleagues(alarm, user.id) && (
        <Banner
          tone="major"
          icon={UserIcon}
          title={t('assign.takesFrom', {
            name: nameOf(alarm.assigneeId ?? ''),
          })}
          message={t('willBeTold')}
        />
      )}
      <SearchField
        label={t('assign.search')}
        value={text}
        onChangeText={setText}
      />
      <List
        data={people}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            icon={isOffDuty(item, now) ? Moon : UserIcon}
            tone={isOffDuty(item, now) ? 'neutral' : 'action'}
            title={item.displayName}
            subtitle={dotted(
              t(`common:role.${item.role}`),
              isOffDuty(item, now) &&
                t('assign.offDuty', {
                  time: format.when(item.offDutyUntil ?? now),
                }),
            )}
            trailing={
              item.id === alarm.assigneeId && (
                <Icon icon={Check} tone="action" />
              )
            }
            onPress={() => assign(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={UserIcon} title={t('assign.none')} />
        }
      />
    </Sheet>
  );
}
