import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import {
  makeStyles,
  radii,
  sizes,
  spacing,
  TIGHT_FONT_SCALE,
  useTheme,
} from '@/core/theme';

import { type Glyph, Icon } from '../basics/icon';
import { Press, type PressProps } from '../basics/press';
import { Row } from '../basics/stacks';
import { Text } from '../basics/text';
import { FieldFrame, type FieldFrameProps } from '../forms/field-frame';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: Glyph | undefined;
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of two to four views. Only screen readers get its `label`. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Press
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosenSegment]}
          >
            <Text
              variant="detail"
              strong
              centered
              muted={!isChosen}
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

/** A form field with one value out of several, all in view. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  ...frame
}: ChoicesProps<Value> & FieldFrameProps) {
  return (
    <FieldFrame label={label} {...frame}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Chip
              key={String(option.value)}
              role="radio"
              aria-checked={isChosen}
              label={option.label}
              icon={option.icon ?? (isChosen ? Check : undefined)}
              selected={isChosen}
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}

interface ChipProps extends PressProps {
  label: string;
  icon?: Glyph | undefined;
  selected?: boolean;
}

export function Chip({ label, icon, selected, ...props }: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = selected ? colors.onFill : colors.text;
  return (
    <Press {...props} style={[styles.chip, selected && styles.chosenChip]}>
      {icon && <Icon icon={icon} size="sm" color={color} />}
      <Text variant="detail" strong style={[styles.chipLabel, { color }]}>
        {label}
      </Text>
    </Press>
  );
}

const useStyles = makeStyles(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.block,
    backgroundColor: colors.block,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.block,
    borderWidth: spacing.xs,
    borderColor: colors.block,
  },
  chosenSegment: {
    backgroundColor: scheme === 'dark' ? colors.raised : colors.surface,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touch,
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.block,
    backgroundColor: colors.block,
  },
  chosenChip: { backgroundColor: colors.primary },
  chipLabel: { flexShrink: 1 },
}));
