import type { Asset } from '@fault-tracker/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner, Column, Fact, Page } from '@/core/components';
import { useFormat } from '@/core/translations';
import { AssetRoute } from '@/features/assets/presentation/asset-route';
import { isPreciseEnough } from '@/features/location/domain/bearing';
import { useLocation } from '@/features/location/presentation/use-location';

import { LocationNotice } from '../location-notice';
import { BearingCard } from './bearing-card';
import { Landmarks } from './landmarks';

function Trackside({ asset }: { asset: Asset }) {
  const { t } = useTranslation(['navigation', 'common']);
  const format = useFormat();
  const location = useLocation({ ask: true });
  return (
    <Page title={t('trackside.title')} subtitle={asset.name}>
      <LocationNotice {...location} />
      {location.fix && isPreciseEnough(location.fix, asset) && (
        <>
          <BearingCard fix={location.fix} target={asset} />
          <Banner
            tone="major"
            icon={TriangleAlert}
            title={t('notARoute')}
            message={t('trackside.safety')}
          />
        </>
      )}
      <Column>
        {asset.kmPost !== null && (
          <Fact
            label={t('trackside.kmPost')}
            value={format.kmPost(asset.kmPost)}
          />
        )}
        <Fact
          label={t('trackside.side')}
          value={t(`trackside.sides.${asset.trackSide}`)}
        />
        <Fact
          label={t('trackside.lookFor')}
          value={t(`common:assetType.${asset.type}`)}
        />
      </Column>
      <Landmarks photos={asset.guidePhotos} />
    </Page>
  );
}

export function TracksidePage() {
  const { t } = useTranslation('navigation');
  return <AssetRoute title={t('trackside.title')} page={Trackside} />;
}
