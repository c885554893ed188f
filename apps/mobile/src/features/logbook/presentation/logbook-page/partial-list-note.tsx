import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Text } from '@/core/components';
import { type Failure, isUnreachable } from '@/core/failures';
import { useFailureText } from '@/core/failures/use-failure-text';
import { spacing } from '@/core/theme';

interface PartialListNoteProps {
  failure: Failure;
  onRetry: () => void;
}

/** Says that the server may have entries which the list lacks. */
export function PartialListNote({ failure, onRetry }: PartialListNoteProps) {
  const { t } = useTranslation(['logbook', 'common']);
  const failureText = useFailureText();
  const isOffline = isUnreachable(failure);
  return (
    <Column gap="sm" style={styles.note}>
      <Text variant="detail" muted centered>
        {isOffline ? t('list.partial') : failureText(failure)}
      </Text>
      {!isOffline && (
        <Button
          compact
          variant="plain"
          label={t('common:action.retry')}
          onPress={onRetry}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.gutter } });
