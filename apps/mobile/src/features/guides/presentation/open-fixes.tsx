import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import { useAlarm, useAsset } from '@/core/sync';
import { dotted } from '@/core/translations';

import type { Fix } from '../domain/fix';
import { openFix } from './routes';
import { useFixes } from './use-fix';

/** After a restart, one tap leads back into each unfinished fix. */
export function OpenFixes() {
  const fixes = useFixes();
  return [...(fixes?.values() ?? [])].map((fix) => (
    <OpenFix key={fix.alarmId} fix={fix} />
  ));
}

function OpenFix({ fix }: { fix: Fix }) {
  const { t } = useTranslation('guides');
  const alarm = useAlarm(fix.alarmId);
  const asset = useAsset(fix.assetId);
  if (!alarm || alarm.state === 'closed' || fix.moves.length === 0) return null;
  return (
    <Banner
      tone="action"
      icon={Wrench}
      title={t('resumeBanner')}
      message={dotted(asset?.name, alarm.faultCode)}
      onPress={() => openFix(alarm.id)}
    />
  );
}
