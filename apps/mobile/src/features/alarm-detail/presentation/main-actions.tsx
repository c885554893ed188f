import { type Alarm, isCurrent } from '@fault-tracker/contract';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { type Action, Button } from '@/core/components';
import { useGuide } from '@/core/sync';
import { openFix } from '@/features/guides/presentation/routes';
import { useFix } from '@/features/guides/presentation/use-fix';

import {
  awaitsAcknowledgement,
  type NextStep,
  nextStepOf,
} from '../domain/next-step';
import { useAlarmCommand } from '@/features/alarms/presentation/use-alarm-command';

/** A fix under way comes first, even if its alarm cleared or its guide went. */
export function useNextStep(alarm: Alarm) {
  const hasGuide = !!useGuide(alarm.faultCode);
  const isResuming = !!useFix(alarm.id)?.moves.length && isCurrent(alarm);
  const step = isResuming ? 'fix' : nextStepOf(alarm, hasGuide);
  return { step, hasGuide, isResuming } as const;
}

export function MainActions({
  alarm,
  onClose,
}: {
  alarm: Alarm;
  onClose: () => void;
}) {
  const { t } = useTranslation(['alarms', 'guides']);
  const send = useAlarmCommand();
  const { step, isResuming } = useNextStep(alarm);
  const { id: alarmId, updatedAt } = alarm;
  const actions: Record<NextStep, Action> = {
    fix: {
      icon: Wrench,
      label: t(isResuming ? 'guides:resume' : 'action.startFix'),
      onPress: () => openFix(alarmId),
    },
    acknowledge: {
      icon: Hand,
      label: t('action.acknowledge'),
      onPress: () => void send({ kind: 'acknowledge', alarmId, updatedAt }),
    },
    close: { icon: Check, label: t('action.closeAlarm'), onPress: onClose },
  };
  return (
    <>
      {step !== 'acknowledge' && awaitsAcknowledgement(alarm) && (
        <Button compact variant="secondary" {...actions.acknowledge} />
      )}
      {step && <Button {...actions[step]} />}
    </>
  );
}
