import { isInForce, type PlannedWork } from '@fault-tracker/contract';
import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import { usePlannedWork, usePlannedWorkTime } from '@/core/sync';

import { useWorkText } from './use-work-text';

/** More than this would push the alarms off the screen. */
const MAX_BANNERS = 2;

const BANNER = {
  tone: 'neutral',
  icon: HardHat,
  onPress: () => router.push('/planned-work'),
} as const;

/** Says where alarms alert nobody at present. */
export function PlannedWorkBanners() {
  const { t } = useTranslation('plannedWork');
  const now = usePlannedWorkTime();
  const works = usePlannedWork().filter((work) => isInForce(work, now));
  if (works.length > MAX_BANNERS) {
    const title = t('banner.many', { value: works.length });
    return <Banner {...BANNER} title={title} message={t('banner.effect')} />;
  }
  return works.map((work) => <WorkBanner key={work.id} work={work} />);
}

function WorkBanner({ work }: { work: PlannedWork }) {
  const { t } = useTranslation('plannedWork');
  const { place, until } = useWorkText(work);
  return (
    <Banner
      {...BANNER}
      title={t('banner.one', { place, until })}
      message={`${t('banner.effect')} ${work.reason}`}
    />
  );
}
