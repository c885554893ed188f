import type { Alarm } from '@fault-tracker/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { type Action, Button } from '@/core/components';
import { useGuide } from '@/core/sync';

import {
  awaitsAcknowledgement,
  type NextStep,
  nextStepOf,
} from '../../domain/next-step';
import { useAlarmCommand } from '../use-alarm-command';

export const openFix = (id: string) =>
  router.push({ pathname: '/alarm/[id]/fix', params: { id } });

export function MainActions({
  alarm,
  onClose,
}: {
  alarm: Alarm;
  onClose: () => void;
}) {
  const { t } = useTranslation('alarms');
  const send = useAlarmCommand();
  const step = nextStepOf(alarm, !!useGuide(alarm.faultCode));
  const { id: alarmId, updatedAt } = alarm;
  const actions: Record<NextStep, Action> = {
    fix: {
      icon: Wrench,
      label: t('action.startFix'),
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
