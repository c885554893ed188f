import { SEVERITIES, type Severity } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Icon,
  Press,
  Row,
  Section,
  SEVERITY_LOOKS,
  Text,
  Tiles,
} from '@/core/components';
import { useCurrentAlarms } from '@/core/sync';
import { radii, spacing, useTheme } from '@/core/theme';
import { useFormat } from '@/core/translations';

import { openAlarms } from './open-alarms';

/** A longer figure needs the whole width of its tile. */
const DIGITS_BESIDE_ICON = 3;

export function SeverityCounts() {
  const { t } = useTranslation('overview');
  const alarms = useCurrentAlarms();
  return (
    <Section title={t('activeAlarms')}>
      <Tiles>
        {SEVERITIES.map((severity) => (
          <Count
            key={severity}
            severity={severity}
            count={alarms.filter((alarm) => alarm.severity === severity).length}
          />
        ))}
      </Tiles>
    </Section>
  );
}

function Count({ severity, count }: { severity: Severity; count: number }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const figure = useFormat().number(count);
  const name = t(`counted.${severity}`, { count });
  // Colour is kept for what needs attention.
  const tone = count > 0 ? SEVERITY_LOOKS[severity].tone : 'neutral';
  return (
    <Press
      aria-label={`${figure} ${name}`}
      onPress={() => openAlarms({ severity })}
      style={[styles.tile, { backgroundColor: tones[tone].tint }]}
    >
      <Row gap="xs" style={styles.figure}>
        <Text variant="title" tone={tone}>
          {figure}
        </Text>
        {figure.length <= DIGITS_BESIDE_ICON && (
          <Icon icon={SEVERITY_LOOKS[severity].icon} tone={tone} size="sm" />
        )}
      </Row>
      <Text variant="detail" tone={tone}>
        {name}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    padding: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.button,
  },
  figure: { justifyContent: 'space-between' },
});
