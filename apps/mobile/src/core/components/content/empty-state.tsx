import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '@/core/theme';

import { type Glyph, RoundIcon } from '../basics/icon';
import { Column } from '../basics/stacks';
import { Text } from '../basics/text';
import { type Action, Button } from '../controls/button';

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message?: string | undefined;
  action?: Action | undefined;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <Column gap="gutter" align="center" style={styles.frame}>
      <RoundIcon icon={icon} tone={tone} size="lg" />
      <Column gap="xs">
        <Text headingLevel={2} variant="subheading" centered>
          {title}
        </Text>
        {!!message && (
          <Text variant="detail" muted centered>
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

export function ErrorState({
  onRetry,
  ...text
}: Pick<EmptyStateProps, 'title' | 'message'> & { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...text}
      icon={CloudAlert}
      tone="major"
      action={{ label: t('action.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: spacing.xl, paddingHorizontal: spacing.gutter },
  action: { minWidth: 2 * sizes.tile, maxWidth: '100%' },
});
