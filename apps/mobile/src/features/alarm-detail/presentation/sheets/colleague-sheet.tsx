import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/core/components';
import { useGuide } from '@/core/sync';
import { useAlarmCommand } from '@/features/alarms/presentation/use-alarm-command';
import { usePersonName } from '@/features/alarms/presentation/use-person-name';
import { useFix, useSaveCheck } from '@/features/guides/presentation/use-fix';
import { useServices } from '@/wiring';

import type { AlarmSheetProps } from './props';

/** Asked before a guide's first step on a colleague's alarm. */
export function ColleagueSheet({
  alarm,
  onClose,
  onAgreed,
}: AlarmSheetProps & { onAgreed: () => void }) {
  const { t } = useTranslation('alarms');
  const send = useAlarmCommand();
  const name = usePersonName()(alarm.assigneeId ?? '');
  const { fixes } = useServices();
  const check = useSaveCheck();
  const guide = useGuide(alarm.faultCode);
  const hasFix = !!useFix(alarm.id);
  const { id: alarmId, updatedAt } = alarm;

  async function choose(kind: 'take' | 'start') {
    onClose();
    // A new fix records its own start, which tells the colleague.
    if (kind === 'start' && !hasFix) void check(fixes.begin(alarm, guide));
    else if ((await send({ kind, alarmId, updatedAt })).isErr()) return;
    onAgreed();
  }

  return (
    <Sheet
      title={t('colleague.title', { name })}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon={UserCheck}
            label={t('action.takeOver')}
            onPress={() => void choose('take')}
          />
          <Button
            icon={Users}
            label={t('colleague.workWith')}
            onPress={() => void choose('start')}
          />
        </>
      }
    >
      <Text muted>{t('colleague.message')}</Text>
    </Sheet>
  );
}
