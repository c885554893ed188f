import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useFeedHealth } from '@/core/sync';
import { SilentFeedBanner } from '@/features/assets/presentation/silent-feed-banner';

import { contains, uncovered, type Viewport } from '../../domain/bounds';
import { keyOf } from '../../domain/pin';
import { MapCanvas } from '../canvas/map-canvas';
import { UserMarker } from '../canvas/symbols';
import { TrackLayer } from '../canvas/track-layer';
import { AssetCard, FurtherAlarms } from './asset-card';
import { Controls } from './controls';
import { layOutPanels } from './panel-layout';
import { Panels } from './panels';
import { PinsList, PinsTitle } from './pin-contents';
import { Pins } from './pins';
import { Search } from './search';
import { useCamera } from './use-camera';
import { usePins } from './use-pins';
import { useUserPosition } from './use-user-position';

export function NetworkMap() {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const [headHeight, setHeadHeight] = useState(0);
  // It only grows, since the title's height depends on the count that it shows.
  const [titleHeight, setTitleHeight] = useState(0);
  const hasBanner = useFeedHealth()?.silent ?? false;
  const screen = { width: window.width, height, hasBanner };
  const layout = layOutPanels({ ...screen, headHeight });
  const { covered } = layOutPanels({ ...screen, headHeight: titleHeight });

  // The tab is built ahead, but the map would fetch tiles that nobody sees.
  const [wasVisited, setVisited] = useState(false);
  if (useIsFocused() && !wasVisited) setVisited(true);

  const [viewport, setViewport] = useState<Viewport>();
  const { user, locate } = useUserPosition();
  const camera = useCamera(user);
  const { asset, stack } = camera;
  const { pins, stackPin } = usePins(viewport, asset?.id, stack);
  const inView = viewport && uncovered(viewport, covered);
  const listed = stackPin
    ? [stackPin]
    : pins.filter((pin) => inView && contains(inView, pin));

  function measureHead(measured: number) {
    if (measured === 0 || measured === headHeight) return;
    setHeadHeight(measured);
    if (!asset) setTitleHeight(Math.max(titleHeight, measured));
    camera.reframe();
  }

  return (
    <GestureHandlerRootView
      style={styles.page}
      onLayout={({ nativeEvent }) =>
        setHeight(nativeEvent.layout.height || height)
      }
    >
      {wasVisited && (
        <MapCanvas
          label={t('tabs.map')}
          focus={camera.focus}
          inset={layout.inset}
          onViewportChange={setViewport}
        >
          {viewport && <TrackLayer viewport={viewport} />}
          <Pins pins={pins} chosen={asset} onOpen={camera.openPin} />
          {user && <UserMarker {...user} />}
        </MapCanvas>
      )}
      <Panels
        layout={layout}
        subject={asset?.id ?? (stack ? keyOf(stack) : '')}
        search={<Search onChoose={camera.showAsset} />}
        banner={<SilentFeedBanner />}
        controls={
          <Controls
            hasLegend={layout.isWide || !asset}
            onShowNetwork={camera.showNetwork}
            onShowUser={() => {
              locate();
              camera.showUser();
            }}
          />
        }
      >
        <View
          onLayout={({ nativeEvent }) => measureHead(nativeEvent.layout.height)}
        >
          {asset ? (
            <AssetCard asset={asset} user={user} onClose={camera.close} />
          ) : (
            <PinsTitle pins={listed} onClose={stack && camera.close} />
          )}
        </View>
        {asset ? (
          <FurtherAlarms asset={asset} />
        ) : (
          <PinsList
            pins={listed}
            isOnePlace={!!stack}
            onChoose={camera.showAsset}
          />
        )}
      </Panels>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, overflow: 'hidden' } });
