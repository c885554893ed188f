import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { i18n } from '@/core/translations';

import { confirm } from '../overlays/overlay-store';

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('action.discard'),
    destructive: true,
  });

/** Asks before the user leaves a page that holds unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
