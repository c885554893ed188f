import { useTranslation } from 'react-i18next';

import { Page } from '@/core/components';

import { AlertAreas } from './alert-areas';
import { AlertChoices } from './alert-choices';
import { TestButton } from './test-button';
import { WakeReport } from './wake-report';

export function NotificationsPage() {
  const { t } = useTranslation('alerts');
  return (
    <Page title={t('title')} footer={<TestButton />}>
      <WakeReport />
      <AlertChoices />
      <AlertAreas />
    </Page>
  );
}
