import Constants from 'expo-constants';
import MapIcon from 'lucide-react-native/icons/map';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type MapMarker as NativeMarker,
  Marker,
  Polyline,
  type Region,
} from 'react-native-maps';

import { EmptyState } from '@/core/components';
import { sizes, useTheme } from '@/core/theme';

import type { Bounds, Viewport } from '../../domain/bounds';
import type { MapCanvasProps, MapLineProps, MapMarkerProps } from './props';

const CENTRE = { x: 0.5, y: 0.5 };

const regionOf = ({ west, south, east, north }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const viewportOf = (region: Region, width: number): Viewport => ({
  west: region.longitude - region.longitudeDelta / 2,
  east: region.longitude + region.longitudeDelta / 2,
  south: region.latitude - region.latitudeDelta / 2,
  north: region.latitude + region.latitudeDelta / 2,
  zoom: Math.log2((360 * width) / (256 * region.longitudeDelta)),
});

function PlatformMap(props: MapCanvasProps) {
  const { scheme } = useTheme();
  const map = useRef<MapView>(null);
  const [width, setWidth] = useState(0);
  const [isLoaded, setLoaded] = useState(false);
  const isReady = isLoaded && width > 0;

  const show = useEffectEvent((box: Bounds) => {
    const corners = [
      { latitude: box.south, longitude: box.west },
      { latitude: box.north, longitude: box.east },
    ];
    map.current?.fitToCoordinates(corners, { edgePadding: props.inset });
  });
  useEffect(() => {
    if (isReady) show(props.focus);
  }, [isReady, props.focus]);

  return (
    <MapView
      ref={map}
      aria-label={props.label}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(props.focus)}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onMapReady={() => setLoaded(true)}
      onRegionChangeComplete={(region) => {
        if (width > 0) props.onViewportChange(viewportOf(region, width));
      }}
    >
      {props.children}
    </MapView>
  );
}

export function MapCanvas(props: MapCanvasProps) {
  const { t } = useTranslation('map');
  // Google's map view crashes the app when the build has no key.
  const hasKey = Constants.expoConfig?.extra?.hasAndroidMapKey === true;
  if (Platform.OS !== 'android' || hasKey) return <PlatformMap {...props} />;
  return (
    <View style={[styles.explanation, props.inset]}>
      <EmptyState
        icon={MapIcon}
        title={t('noKey.title')}
        message={t('noKey.message')}
      />
    </View>
  );
}

export function MapMarker(props: MapMarkerProps) {
  const { scheme } = useTheme();
  const marker = useRef<NativeMarker>(null);
  // Android shows a picture of the children, and misses a change of colour.
  // The next frame comes after the changed views are mounted.
  useEffect(() => {
    const frame = requestAnimationFrame(() => marker.current?.redraw());
    return () => cancelAnimationFrame(frame);
  }, [props.status, scheme]);
  return (
    <Marker
      ref={marker}
      accessibilityLabel={props.label}
      coordinate={{ latitude: props.lat, longitude: props.lng }}
      anchor={CENTRE}
      zIndex={props.layer}
      onPress={props.onPress}
    >
      {/* Android cuts the picture to its first native view. */}
      <View collapsable={false} style={styles.marker}>
        {props.children}
      </View>
    </Marker>
  );
}

export const MapLine = memo(function MapLine(props: MapLineProps) {
  return (
    <Polyline
      coordinates={props.points.map(([longitude, latitude]) => ({
        latitude,
        longitude,
      }))}
      strokeColor={props.color}
      strokeWidth={props.width}
      zIndex={props.layer}
    />
  );
});

const styles = StyleSheet.create({
  marker: { width: sizes.touch, height: sizes.touch },
  explanation: { position: 'absolute', justifyContent: 'center' },
});
