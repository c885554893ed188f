import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, sizes, spacing } from '@/core/theme';

import { Body, type BodyProps } from './body';
import { TitleBlock, type TitleBlockProps } from './title-block';

interface PageProps extends TitleBlockProps, BodyProps {
  /** The first page of a tab: no back button, and the tab bar below it. */
  tab?: boolean;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** Leaves the page; after a deep link there is only Overview to go to. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Page({
  tab,
  footer,
  title,
  subtitle,
  onBack = tab ? undefined : goBack,
  action,
  loading,
  ...body
}: PageProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.ground, !tab && { paddingBottom: bottom }]}>
      <View style={styles.column}>
        <View style={styles.header}>
          <TitleBlock {...{ title, subtitle, onBack, action, loading }} />
        </View>
        <Body {...body} />
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: sizes.pageWidth },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.sm },
}));
