import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showNotice } from '@/core/components';
import { useFailureText } from '@/core/failures/use-failure-text';
import { useServices } from '@/wiring';

export function TestButton() {
  const { t } = useTranslation('alerts');
  const failureText = useFailureText();
  const { alerts } = useServices();
  const [isSending, setSending] = useState(false);

  async function send() {
    setSending(true);
    const result = await alerts.sendTest();
    setSending(false);
    if (result.isErr()) {
      return showNotice({ tone: 'critical', title: failureText(result.error) });
    }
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
