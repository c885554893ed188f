import type { Asset } from '@fault-tracker/contract';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { ActionTile, Row } from '@/core/components';
import { openTab } from '@/core/routing';

export function AssetActions({ asset: { id, type } }: { asset: Asset }) {
  const { t } = useTranslation('assets');
  return (
    <Row wrap align="stretch">
      <ActionTile
        icon={MapPin}
        label={t('showOnMap')}
        onPress={() => openTab({ pathname: '/map', params: { assetId: id } })}
      />
      <ActionTile
        icon={Footprints}
        label={t('trackside')}
        onPress={() =>
          router.push({ pathname: '/asset/[id]/trackside', params: { id } })
        }
      />
      {type === 'points' && (
        <ActionTile
          icon={ChartLine}
          label={t('pointsAnalysis')}
          onPress={() =>
            router.push({ pathname: '/asset/[id]/points', params: { id } })
          }
        />
      )}
    </Row>
  );
}
