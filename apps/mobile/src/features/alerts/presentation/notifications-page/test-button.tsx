import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showNotice } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useServices } from '@/wiring';

export function TestButton() {
  const { t } = useTranslation('alerts');
  const showFailure = useFailureNotice();
  const { alerts } = useServices();
  const [isSending, setSending] = useState(false);

  async function send() {
    setSending(true);
    const result = await alerts.sendTest();
    setSending(false);
    if (result.isErr()) return showFailure(result);
    const outcome = result.value;
    const hasWorked = outcome === 'sent' || outcome === 'browser';
    showNotice({
      tone: hasWorked ? 'success' : 'major',
      title: t(`test.${outcome}`),
    });
  }

  return (
    <Button
      icon={BellRing}
      label={t('test.send')}
      busy={isSending}
      onPress={() => void send()}
    />
  );
}
