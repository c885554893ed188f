import { View } from 'react-native';

import { makeStyles, radii, spacing } from '@/core/theme';

import { ListRow, type ListRowProps } from '../content/list-row';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: spacing.xxl + spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.onFill,
  },
}));
