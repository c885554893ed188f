import { ASSET_STATUSES } from '@fault-tracker/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FrostedPanel, IconButton, Row, Text } from '@/core/components';
import { radii, spacing, TIGHT_FONT_SCALE } from '@/core/theme';

import { StatusDot } from '../canvas/symbols';

interface ControlsProps {
  hasLegend: boolean;
  onShowNetwork: () => void;
  onShowUser: () => void;
}

/** The legend and the map's two buttons. */
export function Controls({
  hasLegend,
  onShowNetwork,
  onShowUser,
}: ControlsProps) {
  const { t } = useTranslation(['map', 'common']);
  return (
    <View style={styles.frame}>
      {hasLegend && (
        <FrostedPanel aria-hidden style={styles.legend}>
          {ASSET_STATUSES.map((status) => (
            <Row key={status} gap="xs">
              <StatusDot status={status} small />
              <Text variant="caption" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
                {t(`common:assetStatus.${status}`)}
              </Text>
            </Row>
          ))}
        </FrostedPanel>
      )}
      <FrostedPanel style={styles.buttons}>
        <IconButton
          plain
          icon={Maximize}
          label={t('showNetwork')}
          onPress={onShowNetwork}
        />
        <IconButton
          plain
          icon={LocateFixed}
          label={t('showUser')}
          onPress={onShowUser}
        />
      </FrostedPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: { marginLeft: 'auto' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.badge,
    pointerEvents: 'none',
  },
});
