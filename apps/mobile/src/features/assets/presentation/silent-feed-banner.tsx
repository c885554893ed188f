import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import { useFeedHealth } from '@/core/sync';
import { useFormat } from '@/core/translations';

/** Silence must not look like health. Renders nothing while the feed reports. */
export function SilentFeedBanner() {
  const { t } = useTranslation('assets');
  const format = useFormat();
  const feed = useFeedHealth();
  if (!feed?.silent) return null;
  const title = feed.lastContactAt
    ? t('silent.since', { time: format.when(feed.lastContactAt) })
    : t('silent.never');
  const names = feed.silentKeys?.join(', ');
  return (
    <Banner
      tone="major"
      icon={RadioTower}
      title={title}
      message={names ? t('silent.sources', { names }) : t('silent.message')}
    />
  );
}
