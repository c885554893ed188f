import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import { useServerQuery } from '@/core/sync';
import { useServices } from '@/wiring';

/** Says so when alerts cannot reach the app while it is closed. */
export function ReachBanner() {
  const { t } = useTranslation('alerts');
  const { alerts } = useServices();
  const isPhone = alerts.platform !== null;
  const { data: hasGateway } = useServerQuery(
    ['push-gateway'],
    alerts.hasGateway,
    { enabled: isPhone },
  );
  if (isPhone && hasGateway !== false) return null;
  return (
    <Banner
      tone={isPhone ? 'major' : 'neutral'}
      icon={Info}
      title={t('reach.openOnly')}
      message={t(isPhone ? 'reach.noGateway' : 'reach.browser')}
    />
  );
}
