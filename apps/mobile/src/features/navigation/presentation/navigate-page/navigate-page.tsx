import type { Asset } from '@fault-tracker/contract';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { lazy, Suspense, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Fact, Page } from '@/core/components';
import { AssetRoute } from '@/features/assets/presentation/asset-route';
import { isPreciseEnough } from '@/features/location/domain/bearing';
import { useLocation } from '@/features/location/presentation/use-location';

import { placesToShow } from '../../domain/places-to-show';
import { LocationNotice } from '../location-notice';
import { NextStep, StepsAhead } from './directions';
import { OpenInMaps } from './open-in-maps';
import { StraightLine } from './straight-line';
import { useGuidance } from './use-guidance';

const RouteMap = lazy(async () => ({
  default: (await import('@/features/map/presentation/maps')).RouteMap,
}));

const openTrackside = (id: string) =>
  router.replace({ pathname: '/asset/[id]/trackside', params: { id } });

function Navigate({ asset }: { asset: Asset }) {
  const { t } = useTranslation('navigation');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const location = useLocation({ ask: true });
  const { fix } = location;
  const { state, destination, retry } = useGuidance(asset, fix);
  const { status } = state;
  const isGuiding = !!fix && isPreciseEnough(fix, destination);
  const isAsking =
    status === 'routing' ||
    status === 'rerouting' ||
    (status === 'noRoute' && state.isRetrying);
  const goal = t(asset.accessPoint ? 'accessPoint' : 'assetPosition');

  useEffect(() => {
    if (status === 'arrived') openTrackside(asset.id);
  }, [status, asset.id]);

  return (
    <Page
      title={t('navigate.title')}
      subtitle={asset.name}
      loading={!!fix && isAsking}
      footer={
        <Button
          variant={status === 'roadEnded' ? 'primary' : 'secondary'}
          icon={Footprints}
          label={t('trackside.title')}
          onPress={() => openTrackside(asset.id)}
        />
      }
    >
      <LocationNotice {...location} />
      {isGuiding && 'progress' in state && <NextStep {...state} />}
      {isGuiding && (status === 'noRoute' || status === 'roadEnded') && (
        <StraightLine {...{ state, fix, destination, goal, retry }} />
      )}
      {!asset.accessPoint && (
        <Banner
          tone="major"
          icon={MapPinOff}
          title={t('navigate.noAccessPoint.title')}
          message={t('navigate.noAccessPoint.message')}
        />
      )}
      {fix && (
        <Suspense>
          <RouteMap
            asset={asset}
            route={'route' in state ? state.route : undefined}
            fix={fix}
            places={placesToShow(state, destination)}
          />
        </Suspense>
      )}
      <OpenInMaps destination={destination} />
      {isGuiding && 'progress' in state && <StepsAhead {...state.progress} />}
      <Fact
        label={goal}
        value={`${destination.lat.toFixed(5)}, ${destination.lng.toFixed(5)}`}
      />
    </Page>
  );
}

export function NavigatePage() {
  const { t } = useTranslation('navigation');
  return <AssetRoute title={t('navigate.title')} page={Navigate} />;
}
