import { openBrowserAsync } from 'expo-web-browser';

import { i18n } from '@/core/translations';

import { showNotice } from './overlay-store';

/** A managed Android phone may have no browser. */
export function openInBrowser(url: string) {
  openBrowserAsync(url).catch(() =>
    showNotice({ tone: 'major', title: i18n.t('noBrowser') }),
  );
}
