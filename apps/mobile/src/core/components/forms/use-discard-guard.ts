import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { confirm } from '../overlays/overlay-store';

/** Asks before the user leaves a page that holds unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const discards = await confirm({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('action.discard'),
      destructive: true,
    });
    if (discards) navigation.dispatch(data.action);
  });
}
