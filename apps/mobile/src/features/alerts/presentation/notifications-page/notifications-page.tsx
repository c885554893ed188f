import { useTranslation } from 'react-i18next';

import { Page } from '@/core/components';

import { NotificationBanner } from '../notification-banner';
import { AlertAreas } from './alert-areas';
import { AlertChoices } from './alert-choices';
import { ReachBanner } from './reach-banner';
import { TestButton } from './test-button';

export function NotificationsPage() {
  const { t } = useTranslation('alerts');
  return (
    <Page title={t('title')} footer={<TestButton />}>
      <NotificationBanner onSettingsPage />
      <ReachBanner />
      <AlertChoices />
      <AlertAreas />
    </Page>
  );
}
