import { StyleSheet } from 'react-native';

import { Button, DoubleTapGuard } from '@/core/components';
import { spacing } from '@/core/theme';

import type { AlarmActions } from './use-alarm-actions';

/** The next step, and above it the guided fix if that is not the next step. */
export function MainActions({ actions }: { actions: AlarmActions }) {
  const { main, others, buttons } = actions;
  if (!main) return null;
  return (
    <DoubleTapGuard subject={main} style={styles.buttons}>
      {others.includes('fix') && (
        <Button compact variant="secondary" {...buttons.fix} />
      )}
      <Button {...buttons[main]} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
