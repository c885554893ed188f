import type { Alarm } from '@fault-tracker/contract';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, confirm } from '@/core/components';
import { useGuide, useUser } from '@/core/sync';
import {
  isColleagues,
  mustAskAboutColleague,
} from '@/features/alarms/domain/ownership';
import { CloseSheet } from '@/features/alarms/presentation/close-sheet';
import { useAlarmCommand } from '@/features/alarms/presentation/use-alarm-command';
import { usePersonName } from '@/features/alarms/presentation/use-person-name';
import { openFix } from '@/features/guides/presentation/routes';
import {
  useFix,
  useFixResolution,
} from '@/features/guides/presentation/use-fix';

import { type ActionName, actionsFor } from '../domain/actions';
import { AssignSheet } from './sheets/assign-sheet';
import { ColleagueSheet } from './sheets/colleague-sheet';
import { HoldSheet } from './sheets/hold-sheet';
import { ReleaseSheet } from './sheets/release-sheet';

type OpenSheet =
  | { name: 'assign' | 'hold' | 'release' | 'close' }
  | { name: 'colleague'; onAgreed: () => void };

export type AlarmActions = ReturnType<typeof useAlarmActions>;

/** What the user can do to an alarm, and the sheet that one of them has opened. */
export function useAlarmActions(alarm: Alarm) {
  const { t } = useTranslation(['alarms', 'guides']);
  const user = useUser();
  const nameOf = usePersonName();
  const send = useAlarmCommand();
  const hasGuide = !!useGuide(alarm.faultCode);
  const isResuming = !!useFix(alarm.id)?.moves.length;
  const resolution = useFixResolution(alarm.id);
  const [open, setOpen] = useState<OpenSheet | null>(null);
  const { id: alarmId, updatedAt } = alarm;
  const hasColleague = isColleagues(alarm, user.id);

  /** On a colleague's alarm, it first asks how the two will work. */
  function startFix(start: () => void) {
    if (!mustAskAboutColleague(alarm, user.id)) start();
    else setOpen({ name: 'colleague', onAgreed: start });
  }

  async function take() {
    const isWanted =
      !hasColleague ||
      (await confirm({
        title: t('take.question', { name: nameOf(alarm.assigneeId ?? '') }),
        message: t('willBeTold'),
        confirmLabel: t('action.takeOver'),
      }));
    if (isWanted) await send({ kind: 'take', alarmId, updatedAt });
  }

  const buttons: Record<ActionName, Action> = {
    acknowledge: {
      icon: Hand,
      label: t('action.acknowledge'),
      onPress: () => void send({ kind: 'acknowledge', alarmId, updatedAt }),
    },
    take: {
      icon: UserCheck,
      label: t(hasColleague ? 'action.takeOver' : 'action.take'),
      onPress: () => void take(),
    },
    assign: {
      icon: UserPlus,
      label: t('action.assign'),
      onPress: () => setOpen({ name: 'assign' }),
    },
    hold: {
      icon: Pause,
      label: t('action.hold'),
      onPress: () => setOpen({ name: 'hold' }),
    },
    release: {
      icon: UserX,
      label: t('action.release'),
      onPress: () => setOpen({ name: 'release' }),
    },
    fix: {
      icon: Wrench,
      label: t(isResuming ? 'guides:resume' : 'action.startFix'),
      onPress: () => startFix(() => openFix(alarmId)),
    },
    close: {
      icon: Check,
      label: t('action.closeAlarm'),
      onPress: () => setOpen({ name: 'close' }),
    },
  };

  const onClose = () => setOpen(null);
  const sheet = (
    <>
      {open?.name === 'assign' && (
        <AssignSheet alarm={alarm} onClose={onClose} />
      )}
      {open?.name === 'hold' && <HoldSheet alarm={alarm} onClose={onClose} />}
      {open?.name === 'release' && (
        <ReleaseSheet alarm={alarm} onClose={onClose} />
      )}
      {open?.name === 'colleague' && (
        <ColleagueSheet
          alarm={alarm}
          onClose={onClose}
          onAgreed={open.onAgreed}
        />
      )}
      {open?.name === 'close' && (
        <CloseSheet
          alarm={alarm}
          initial={resolution}
          onCancel={onClose}
          onClosed={onClose}
        />
      )}
    </>
  );

  return {
    ...actionsFor(alarm, user, { hasGuide, isResuming }),
    buttons,
    startFix,
    sheet,
    isClosing: open?.name === 'close',
  };
}
