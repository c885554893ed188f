import { showNotice } from '@/core/components';
import { i18n } from '@/core/translations';

/** A page cannot open the browser's settings, so it says where they are. */
export const openLocationSettings = () =>
  showNotice({
    tone: 'action',
    title: i18n.t('navigation:location.browser.title'),
    message: i18n.t('navigation:location.browser.message'),
  });
