import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../basics/text';

/** Ends the results of a search that found more than it shows. */
export function CutShortNote() {
  const { t } = useTranslation('common');
  return (
    <Text variant="detail" muted role="status" style={styles.note}>
      {t('cutShort')}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.gutter, textAlign: 'center' },
});
