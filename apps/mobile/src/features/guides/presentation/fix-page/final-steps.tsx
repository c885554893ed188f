import type { CorrectiveAction } from '@fault-tracker/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, confirm, Row } from '@/core/components';
import { alarmHref } from '@/core/routing';
import { CloseSheet } from '@/features/alarms/presentation/close-sheet';
import { SupportContact } from '@/features/support/presentation/support-contact';

import { useFixResolution, useStepsTried } from '../use-fix';
import { ManagersNote } from './managers-note';
import { StepFrame, type Walk } from './step-frame';

const backToAlarm = (id: string) => router.dismissTo(alarmHref(id));

export function FixedStep({
  walk,
  action,
}: {
  walk: Walk;
  action: CorrectiveAction;
}) {
  const { t } = useTranslation(['guides', 'common']);
  const { alarm } = walk;
  const resolution = useFixResolution(alarm.id);
  const isOpen = alarm.state !== 'closed';
  const [isClosing, setClosing] = useState(isOpen);
  const [isCovered, setCovered] = useState(isOpen);
  // What lies behind the sheet must not hold up the close.
  const walkBehind = useDeferredValue(walk);
  return (
    <>
      <StepFrame
        walk={walkBehind}
        isCovered={isCovered}
        pathBelow
        badge={
          <Row>
            <Badge tone="success" icon={Check} label={t('fixed')} />
          </Row>
        }
        heading={action.title}
        detail={t('inLogbook')}
        buttons={
          <Button
            label={t(isOpen ? 'closeAlarm' : 'common:action.done')}
            onPress={() => (isOpen ? setClosing(true) : backToAlarm(alarm.id))}
          />
        }
        secondaryAction={null}
      />
      {isClosing && (
        <CloseSheet
          alarm={alarm}
          initial={resolution}
          onCancel={() => {
            setClosing(false);
            setCovered(false);
          }}
          onClosed={() => {
            setClosing(false);
            backToAlarm(alarm.id);
          }}
        />
      )}
    </>
  );
}

export function EscalationStep({ walk }: { walk: Walk }) {
  const { t } = useTranslation('guides');
  const steps = useStepsTried(walk.alarm.id);
  const end = async () => {
    const question = {
      title: t('end.title'),
      message: t('end.message'),
      confirmLabel: t('end.confirm'),
    };
    if ((await confirm(question)) && (await walk.end()))
      backToAlarm(walk.alarm.id);
  };
  return (
    <StepFrame
      walk={walk}
      pathBelow
      heading={t('escalation.title')}
      detail={t('escalation.message')}
      secondaryAction={{ label: t('end.button'), onPress: () => void end() }}
    >
      <ManagersNote alarmId={walk.alarm.id} />
      <SupportContact alarm={walk.alarm} steps={steps} />
    </StepFrame>
  );
}
