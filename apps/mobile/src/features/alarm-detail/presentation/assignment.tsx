import { type Alarm, refusalOf } from '@fault-tracker/contract';
import Check from 'lucide-react-native/icons/check';
import UserIcon from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  Icon,
  List,
  ListRow,
  Row,
  SearchField,
  Sheet,
  Text,
} from '@/core/components';
import { useColleagues, useUser } from '@/core/sync';

import { useAlarmCommand } from '@/features/alarms/presentation/use-alarm-command';
import { usePersonName } from './use-person-name';

export function Assignment({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('alarms');
  const user = useUser();
  const nameOf = usePersonName();
  const [isChoosing, setChoosing] = useState(false);
  function describe(assigneeId: string | null) {
    if (assigneeId === null) return t('detail.unassigned');
    return assigneeId === user.id
      ? t('detail.assignedToYou')
      : t('detail.assignedTo', { name: nameOf(assigneeId) });
  }
  return (
    <Row wrap style={styles.row}>
      <Text variant="detail" muted style={styles.text}>
        {describe(alarm.assigneeId)}
      </Text>
      {!refusalOf(alarm, 'assign', user) && (
        <Button
          compact
          variant="plain"
          icon={UserPlus}
          label={t('action.assign')}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <AssignSheet alarm={alarm} onClose={() => setChoosing(false)} />
      )}
    </Row>
  );
}

function AssignSheet({
  alarm,
  onClose,
}: {
  alarm: Alarm;
  onClose: () => void;
}) {
  const { t } = useTranslation(['alarms', 'common']);
  const send = useAlarmCommand();
  const [text, setText] = useState('');
  const [updatedAt] = useState(alarm.updatedAt);
  const people = useColleagues()
    .filter(
      ({ active, displayName }) =>
        active && displayName.toLowerCase().includes(text.trim().toLowerCase()),
    )
    .sort(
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
    <Sheet visible scroll={false} title={t('assign.title')} onClose={onClose}>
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
            icon={UserIcon}
            tone="action"
            title={item.displayName}
            subtitle={t(`common:role.${item.role}`)}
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

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
  text: { flexShrink: 1 },
});
