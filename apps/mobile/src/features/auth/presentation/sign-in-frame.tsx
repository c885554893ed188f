import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Column, FormScrollView, Text } from '@/core/components';
import { radii, sizes, spacing } from '@/core/theme';

import logo from '../../../../assets/logo.png';

export function SignInFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <FormScrollView contentContainerStyle={styles.page}>
      <Column gap="gutter" style={styles.form}>
        <Image aria-hidden source={logo} style={styles.logo} />
        <Column gap="xs" style={styles.heading}>
          <Text headingLevel={1} variant="display">
            {t('common:appName')}
          </Text>
          <Text muted>{t('tagline')}</Text>
        </Column>
        {children}
      </Column>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  form: { width: '100%', maxWidth: sizes.sidePanel },
  logo: {
    width: sizes.disc.lg,
    height: sizes.disc.lg,
    borderRadius: radii.panel,
  },
  heading: { marginBottom: spacing.md },
});
