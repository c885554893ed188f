import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

import { makeStyles, radii, sizes, spacing } from '@/core/theme';

import { DoubleTapGuard } from '../basics/double-tap-guard';
import { Text } from '../basics/text';
import { Button } from '../controls/button';
import { Body } from '../layout/body';
import type { Question } from './overlay-store';

interface LayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * On iOS a modal cannot open while another opens or closes, and a sheet that
 * closes together with a modal on top of it stays, blocking the app.
 */
function ViewLayer({ label, onDismiss, children }: LayerProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** Takes Android's back button, and a browser's focus. */
function ModalLayer({ label, onDismiss, children }: LayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

const Layer = Platform.OS === 'ios' ? ViewLayer : ModalLayer;

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  destructive,
  answer,
}: Question & { answer: (confirmed: boolean) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancel = () => answer(false);
  return (
    <Layer label={title} onDismiss={cancel}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Body>
            <Text headingLevel={2} variant="subheading">
              {title}
            </Text>
            {!!message && <Text muted>{message}</Text>}
            <DoubleTapGuard subject={title} style={styles.buttons}>
              <Button
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => answer(true)}
              />
              <Button
                variant="secondary"
                label={t('action.cancel')}
                onPress={cancel}
              />
            </DoubleTapGuard>
          </Body>
        </View>
      </View>
    </Layer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  buttons: { gap: spacing.sm },
  dialog: {
    width: '100%',
    maxWidth: sizes.sidePanel,
    maxHeight: '90%',
    padding: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
  },
}));
