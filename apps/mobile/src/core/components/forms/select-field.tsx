import { joinParts } from '@fault-tracker/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { makeStyles, radii, sizes, spacing } from '@/core/theme';

import { Icon } from '../basics/icon';
import { Press } from '../basics/press';
import { Column } from '../basics/stacks';
import { Text } from '../basics/text';
import { FieldFrame, type FieldFrameProps } from './field-frame';

interface SelectFieldProps extends FieldFrameProps {
  value: string | undefined;
  detail?: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  value,
  detail,
  placeholder,
  onPress,
  ...frame
}: SelectFieldProps) {
  const styles = useStyles();
  const text = joinParts(' ', value ?? placeholder, detail);
  return (
    <FieldFrame {...frame}>
      <Press
        aria-label={`${frame.label}: ${text}`}
        onPress={onPress}
        style={styles.box}
      >
        <Column fill>
          <Text muted={!value} strong={!!value}>
            {value ?? placeholder}
          </Text>
          {!!detail && (
            <Text variant="detail" muted>
              {detail}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronDown} tone="neutral" />
      </Press>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.search,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.block,
  },
}));
