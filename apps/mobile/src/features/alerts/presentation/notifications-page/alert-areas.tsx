import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/core/components';
import { useAssetLookup, useUser } from '@/core/sync';

export function AlertAreas() {
  const { t } = useTranslation('alerts');
  const { role, areaIds } = useUser();
  const assetOf = useAssetLookup();
  const names = areaIds.map((id) => assetOf(id)?.name ?? id).join(', ');
  const isManager = role === 'manager';

  return (
    <Section title={t('areas.title')}>
      {isManager || names ? (
        <ListRow
          icon={MapPin}
          tone="action"
          title={isManager ? t('areas.all') : names}
          subtitle={t(isManager ? 'areas.allHint' : 'areas.someHint')}
        />
      ) : (
        <ListRow
          icon={MapPinOff}
          tone="major"
          title={t('areas.none')}
          subtitle={t('areas.noneHint')}
        />
      )}
    </Section>
  );
}
