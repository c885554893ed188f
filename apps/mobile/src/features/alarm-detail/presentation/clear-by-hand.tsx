import {
  type Alarm,
  clearReasonSchema,
  refusalOf,
} from '@fault-tracker/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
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
import { useUser } from '@/core/sync';
import { useAlarmCommand } from '@/features/alarms/presentation/use-alarm-command';

const formSchema = z.object({ reason: clearReasonSchema });

/** Lets a manager end a fault that monitoring will never clear. */
export function ClearByHand({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('alarms');
  const user = useUser();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {!refusalOf(alarm, 'clear', user) && (
        <Button
          variant="plain"
          icon={Eraser}
          label={t('clear.action')}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <ClearSheet alarm={alarm} onDone={() => setOpen(false)} />}
    </>
  );
}

function ClearSheet({ alarm, onDone }: { alarm: Alarm; onDone: () => void }) {
  const { t } = useTranslation('alarms');
  const enqueue = useAlarmCommand();
  // What happens behind the open sheet is unseen, so it must count as a conflict.
  const [updatedAt] = useState(alarm.updatedAt);
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const submit = handleSubmit(async ({ reason }) => {
    const alarmId = alarm.id;
    const result = await enqueue({ kind: 'clear', alarmId, updatedAt, reason });
    if (result.isOk()) onDone();
  });

  async function cancel() {
    if (!getValues('reason').trim() || (await confirmDiscard())) onDone();
  }

  return (
    <Sheet
      title={t('clear.action')}
      subtitle={alarm.faultCode}
      onClose={cancel}
      footer={
        <Button
          icon={Eraser}
          label={t('clear.confirm')}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text muted>{t('clear.message')}</Text>
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('clear.reason')}
        invalidMessage={t('clear.reasonInvalid')}
      />
    </Sheet>
  );
}
