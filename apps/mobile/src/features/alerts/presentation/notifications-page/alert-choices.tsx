import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { Section, SEVERITY_LOOKS, SwitchRow, Text } from '@/core/components';
import { useUser } from '@/core/sync';

import { useIsSettingQueued, useUpdateSettings } from '../use-settings';

const CHOICES = [
  { name: 'critical', look: SEVERITY_LOOKS.critical },
  { name: 'major', look: SEVERITY_LOOKS.major },
  { name: 'assigned', look: { icon: UserCheck, tone: 'action' } },
] as const;

export function AlertChoices() {
  const { t } = useTranslation('alerts');
  const { notifications } = useUser();
  const update = useUpdateSettings();
  const isQueued = useIsSettingQueued('notifications');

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
            onChange={(value) =>
              update({ notifications: { ...notifications, [name]: value } })
            }
          />
        ))}
      </Section>
      {isQueued && (
        <Text variant="detail" muted>
          {t('choices.queued')}
        </Text>
      )}
    </>
  );
}
