import { useTranslation } from 'react-i18next';

import { Page } from '@/core/components';
import { useAlarm, useAsset, useOrgConfig } from '@/core/sync';
import { dotted } from '@/core/translations';

import { SupportContact } from './support-contact';

export function SupportPage({
  alarmId,
  steps,
}: {
  alarmId: string;
  steps: string[];
}) {
  const { t } = useTranslation('support');
  const alarm = useAlarm(alarmId);
  const asset = useAsset(alarm?.assetId ?? '');
  const config = useOrgConfig();
  return (
    <Page
      title={t('title')}
      subtitle={alarm ? dotted(asset?.name, alarm.faultCode) : config?.name}
    >
      <SupportContact alarm={alarm} steps={steps} />
    </Page>
  );
}
