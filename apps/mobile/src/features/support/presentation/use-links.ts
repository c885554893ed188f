import type { SupportChannel } from '@fault-tracker/contract';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showNotice } from '@/core/components';

export function useCopy() {
  const { t } = useTranslation('support');
  return async (text: string) =>
    showNotice(
      (await setStringAsync(text))
        ? { tone: 'success', title: t('copied') }
        : { tone: 'major', title: t('notCopied') },
    );
}

/** Opens the dialler or the mail app. Where it cannot, `value` is offered to copy. */
export function useOpenLink() {
  const { t } = useTranslation('support');
  const copy = useCopy();
  return async (
    channel: SupportChannel,
    link: string | null,
    value: string,
  ) => {
    const isOpened =
      link !== null &&
      (await openURL(link).then(
        () => true,
        () => false,
      ));
    if (!isOpened) {
      showNotice({
        tone: 'major',
        title: t(`${channel}.failed`),
        message: value,
        action: { label: t('copy'), onPress: () => void copy(value) },
      });
    }
    return isOpened;
  };
}
