import Activity from 'lucide-react-native/icons/activity';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import {
  useAssetLookup,
  useClosedAlarms,
  useFeedHealth,
  useUser,
} from '@/core/sync';
import { stillFailingFaults } from '@/features/alarms/domain/still-failing';

import { openAlarms } from './open-alarms';

export function StillFailingBanner() {
  const { t } = useTranslation('overview');
  const value = stillFailingFaults(useClosedAlarms(), useAssetLookup()).length;
  if (value === 0) return null;
  return (
    <Banner
      tone="major"
      icon={Activity}
      title={t('stillFailing', { value })}
      onPress={() => openAlarms({ view: 'historic', stillFailing: 'true' })}
    />
  );
}

export function RejectedEventsBanner() {
  const { t } = useTranslation('overview');
  const { role } = useUser();
  const count = useFeedHealth()?.rejectedCount;
  if (!count || role !== 'manager') return null;
  return (
    <Banner
      tone="minor"
      icon={CircleSlash}
      title={t('rejected.title', { count })}
      message={t('rejected.message')}
    />
  );
}
