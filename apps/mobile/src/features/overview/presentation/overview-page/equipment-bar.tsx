import { ASSET_STATUSES } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  ASSET_STATUS_LOOKS,
  Press,
  Row,
  Section,
  Strong,
  Text,
} from '@/core/components';
import { useAssetCounts } from '@/core/sync';
import { radii, sizes, spacing, useTheme } from '@/core/theme';
import { useFormat } from '@/core/translations';

import { openAlarms } from './open-alarms';

/** The width that a letter of the legend needs, with its share of the gaps. */
const LETTER_WIDTH = 10;

export function EquipmentBar() {
  const { t } = useTranslation(['overview', 'common']);
  const { tones } = useTheme();
  const format = useFormat();
  const counts = useAssetCounts();
  const { width, fontScale } = useWindowDimensions();
  const legend = ASSET_STATUSES.map((assetStatus) => ({
    assetStatus,
    count: format.number(counts[assetStatus]),
    name: t(`common:counted.${assetStatus}`, { count: counts[assetStatus] }),
  }));
  const { length } = legend
    .map(({ count, name }) => `${count} ${name}`)
    .join('');
  const fitsOneRow = length * LETTER_WIDTH * fontScale <= width;
  return (
    <Section title={t('equipment')}>
      <Row aria-hidden gap="hair" style={styles.bar}>
        {ASSET_STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <View
            key={status}
            style={[
              styles.share,
              {
                flexGrow: counts[status],
                backgroundColor: tones[ASSET_STATUS_LOOKS[status].tone].fill,
              },
            ]}
          />
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {legend.map(({ assetStatus, count, name }) => (
          <Press
            key={assetStatus}
            onPress={() => openAlarms({ assetStatus })}
            style={[styles.count, !fitsOneRow && styles.half]}
          >
            <Text variant="detail">
              <Strong>{count}</Strong>
              {` ${name}`}
            </Text>
          </Press>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: radii.round },
  // One failure among thousands must still be seen.
  share: { minWidth: spacing.sm, height: spacing.gutter },
  legend: {
    justifyContent: 'space-between',
    rowGap: 0,
    marginBottom: -spacing.md,
  },
  half: { minWidth: '47%' },
  count: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    justifyContent: 'center',
  },
});
