import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, ListRow, Section } from '@/core/components';
import { useUser } from '@/core/sync';
import { spacing } from '@/core/theme';
import { useFormat } from '@/core/translations';
import { useServices } from '@/wiring';

import { type WakeCheck, wakeVerdict } from '../../domain/wake-checks';
import { useAlertsState } from '../use-alerts-state';
import { useRemedyButton } from '../use-remedy-button';
import { useWakeChecks } from '../use-wake-checks';

const LOOKS = {
  failure: { tone: 'critical', icon: X, verdictIcon: BellOff },
  doubt: { tone: 'major', icon: CircleAlert, verdictIcon: CircleAlert },
  fine: { tone: 'success', icon: Check, verdictIcon: BellRing },
} as const;
const WORST_FIRST = ['failure', 'doubt', 'fine'] as const;

/** Answers "Will this phone wake me?", and offers the remedy for each failure. */
export function WakeReport() {
  const { t } = useTranslation('alerts');
  const { platform } = useServices().alerts;
  const checks = useWakeChecks();
  const verdict = platform ? wakeVerdict(checks) : 'failure';
  const { tone, verdictIcon } = LOOKS[verdict];
  const answer = platform ? verdict : 'browser';
  return (
    <Section title={t('wake.question')}>
      <Banner
        tone={platform ? tone : 'neutral'}
        icon={verdictIcon}
        title={t(`wake.answer.${answer}.title`)}
        message={t(`wake.answer.${answer}.hint`)}
      />
      {WORST_FIRST.flatMap((level) =>
        checks.filter((check) => check.level === level),
      ).map((check) => (
        <CheckRow key={check.finding} {...check} />
      ))}
    </Section>
  );
}

function CheckRow({ finding, level, remedies = [] }: WakeCheck) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const actionOf = useRemedyButton();
  const { offDutyUntil } = useUser();
  const testedAt = useAlertsState(({ lastTest }) => lastTest?.at);
  const at = finding === 'offDuty' ? offDutyUntil : testedAt;
  const { tone, icon } = LOOKS[level];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`wake.${finding}.title`)}
      subtitle={t(`wake.${finding}.hint`, { time: at ? format.when(at) : '' })}
    >
      {remedies.length > 0 && (
        <Column gap="sm" style={{ marginTop: spacing.sm }}>
          {remedies.map((remedy) => (
            <Button
              key={remedy}
              compact
              variant="secondary"
              {...actionOf(remedy)}
            />
          ))}
        </Column>
      )}
    </ListRow>
  );
}
