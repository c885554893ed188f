import {
  type Alarm,
  parseWorkOrderError,
  workOrderNumberSchema,
} from '@fault-tracker/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import {
  Button,
  confirmDiscard,
  FormTextField,
  Sheet,
  Text,
} from '@/core/components';
import { useAlarmCommand } from '@/features/alarms/presentation/use-alarm-command';

const formSchema = z.object({ workOrderId: workOrderNumberSchema });

interface DecisionSheetProps {
  alarm: Alarm;
  onClose: () => void;
}

/** A manager has looked in the other system, and says whether the order is there. */
export function DecisionSheet({ alarm, onClose }: DecisionSheetProps) {
  const { t } = useTranslation('workOrders');
  const send = useAlarmCommand();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { workOrderId: '' },
  });
  const { detail: system } = parseWorkOrderError(alarm.workOrderError ?? '');

  // Once the decision is queued, the card no longer shows this sheet.
  const decide = (found?: { workOrderId: string }) =>
    send({ kind: 'decide_work_order', alarmId: alarm.id, ...found });

  async function cancel() {
    if (!getValues('workOrderId') || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('decision.title')}
      onClose={cancel}
      footer={
        <>
          <Button
            icon={Check}
            label={t('decision.found')}
            onPress={handleSubmit(decide)}
          />
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t('decision.sendAgain')}
            onPress={() => void decide()}
          />
        </>
      }
    >
      <Text selectable>
        {t('decision.explanation', { reference: alarm.reference, system })}
      </Text>
      <FormTextField
        control={control}
        name="workOrderId"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('decision.number')}
        invalidMessage={t('decision.numberInvalid')}
      />
    </Sheet>
  );
}
