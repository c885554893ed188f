import { type Alarm, isUntaken, untakenSince } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, DoubleTapGuard, Row, Text } from '@/core/components';
import { useUser } from '@/core/sync';
import { spacing } from '@/core/theme';
import { dotted, useFormat, useNow } from '@/core/translations';
import { usePersonName } from '@/features/alarms/presentation/use-person-name';

import type { AlarmActions } from './use-alarm-actions';

interface AssignmentProps {
  alarm: Alarm;
  actions: AlarmActions;
}

/** Who has the alarm, and the ways to change that. */
export function Assignment({ alarm, actions }: AssignmentProps) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  const now = useNow();
  const user = useUser();
  const nameOf = usePersonName();
  const names = actions.others.filter(
    (name) => name !== 'fix' && name !== 'close',
  );
  function describe(assigneeId: string | null) {
    if (assigneeId === null) return t('detail.unassigned');
    return assigneeId === user.id
      ? t('detail.assignedToYou')
      : t('detail.assignedTo', { name: nameOf(assigneeId) });
  }
  return (
    <Column>
      <Text variant="detail" muted>
        {dotted(
          describe(alarm.assigneeId),
          isUntaken(alarm) &&
            t('row.untaken', {
              age: format.elapsed(now - Date.parse(untakenSince(alarm))),
            }),
        )}
      </Text>
      <DoubleTapGuard subject={names.join()}>
        <Row wrap style={styles.buttons}>
          {names.map((name) => (
            <Button
              key={name}
              compact
              variant="plain"
              {...actions.buttons[name]}
            />
          ))}
        </Row>
      </DoubleTapGuard>
    </Column>
  );
}

const styles = StyleSheet.create({
  // A plain button's padding lies outside, so that its icon lines up with the text.
  buttons: {
    gap: 0,
    marginHorizontal: -spacing.gutter,
    marginBottom: -spacing.sm,
  },
});
