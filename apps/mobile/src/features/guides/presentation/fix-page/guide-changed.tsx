import { type Alarm, positionOf } from '@fault-tracker/contract';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Banner, confirm } from '@/core/components';
import { useGuide, useHasAllData } from '@/core/sync';
import { useServices } from '@/wiring';

import type { Fix } from '../../domain/fix';
import { useSaveCheck } from '../use-fix';

/** Says that the fix follows a guide which has been changed or withdrawn since. */
export function GuideChanged({ alarm, fix }: { alarm: Alarm; fix: Fix }) {
  const { t } = useTranslation('guides');
  const { fixes } = useServices();
  const check = useSaveCheck();
  const latest = useGuide(alarm.faultCode);
  const hasSynced = useHasAllData();
  if (!hasSynced || latest?.version === fix.guide.version) return null;

  const isFixed = positionOf(fix.guide, fix.moves).kind === 'fixed';
  const canRestart = latest && !isFixed && alarm.state !== 'closed';
  const restart = async () => {
    const question = {
      title: t('changed.question'),
      message: t('changed.consequence'),
      confirmLabel: t('changed.confirm'),
    };
    if (latest && (await confirm(question)))
      await check(fixes.restart(alarm, latest));
  };
  return (
    <Banner
      alert
      tone="major"
      icon={RefreshCw}
      title={t(latest ? 'changed.title' : 'changed.removed')}
      message={t('changed.message')}
      action={
        canRestart
          ? {
              label: t('changed.restart'),
              variant: 'raised',
              onPress: () => void restart(),
            }
          : undefined
      }
    />
  );
}
