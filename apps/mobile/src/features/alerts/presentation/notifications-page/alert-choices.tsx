import type { NotificationSettings } from '@fault-tracker/contract';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { Section, SEVERITY_LOOKS, SwitchRow, Text } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useIsOnline, useQueuedWrites, useUser } from '@/core/sync';
import { useServices } from '@/wiring';

const CHOICES = [
  { name: 'critical', look: SEVERITY_LOOKS.critical },
  { name: 'major', look: SEVERITY_LOOKS.major },
  { name: 'assigned', look: { icon: UserCheck, tone: 'action' } },
] as const;

export function AlertChoices() {
  const { t } = useTranslation('alerts');
  const showFailure = useFailureNotice();
  const { enqueue } = useServices();
  const { notifications } = useUser();
  const isOnline = useIsOnline();
  const isQueued = useQueuedWrites().some(
    ({ command }) =>
      command.kind === 'update_settings' && command.notifications,
  );

  async function choose(change: Partial<NotificationSettings>) {
    const stored = await enqueue({
      kind: 'update_settings',
      notifications: { ...notifications, ...change },
    });
    showFailure(stored);
  }

  return (
    <>
      <Section title={t('choices.title')}>
        {CHOICES.map(({ name, look }) => (
          <SwitchRow
            key={name}
            {...look}
            title={t(`choices.${name}`)}
            subtitle={t(`choices.${name}Hint`)}
            value={notifications[name]}
            onChange={(value) => void choose({ [name]: value })}
          />
        ))}
      </Section>
      {isQueued && !isOnline && (
        <Text variant="detail" muted>
          {t('choices.queued')}
        </Text>
      )}
    </>
  );
}
