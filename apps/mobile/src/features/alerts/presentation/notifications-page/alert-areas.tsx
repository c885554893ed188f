import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/core/components';
import { useAssetLookup, useUser } from '@/core/sync';

export function AlertAreas() {
  const { t } = useTranslation('alerts');
  const { role, areaIds } = useUser();
  const assetOf = useAssetLookup();
  const names = areaIds.map((id) => assetOf(id)?.name ?? id).join(', ');
  const isManager = role === 'manager';
  if (!isManager && !names) return null;

  return (
    <Section title={t('areas.title')}>
      <ListRow
        icon={MapPin}
        tone="action"
        title={isManager ? t('areas.all') : names}
        subtitle={t(isManager ? 'areas.allHint' : 'areas.someHint')}
      />
    </Section>
  );
}
