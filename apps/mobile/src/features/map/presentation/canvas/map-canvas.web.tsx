import 'leaflet/dist/leaflet.css';

import { toPosition } from '@fault-tracker/contract';
import * as Leaflet from 'leaflet';
import {
  createContext,
  memo,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

import { sizes, useTheme } from '@/core/theme';

import type { Bounds } from '../../domain/bounds';
import type { MapCanvasProps, MapLineProps, MapMarkerProps } from './props';

const MapContext = createContext<Leaflet.Map | null>(null);

/** Leaflet adds a marker's height on screen to its offset. */
const Z_PER_LAYER = 10_000;

/** A map without tiles: a browser would have to fetch them from a service. */
export function MapCanvas(props: MapCanvasProps) {
  const { colors } = useTheme();
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const [isVisible, setVisible] = useState(false);

  const mount = useCallback((element: HTMLDivElement) => {
    const created = Leaflet.map(element, {
      attributionControl: false,
      zoomControl: false,
      // A move is lost while an animated zoom is under way.
      zoomAnimation: false,
      zoomSnap: 0.25,
      minZoom: 2,
      maxZoom: 21,
      trackResize: false,
    });
    setMap(created.fitWorld());
    return () => void created.remove();
  }, []);

  const report = useEffectEvent((from: Leaflet.Map) => {
    const box = from.getBounds();
    props.onViewportChange({
      west: box.getWest(),
      south: box.getSouth(),
      east: box.getEast(),
      north: box.getNorth(),
      zoom: from.getZoom(),
    });
  });
  useEffect(() => {
    map?.on('moveend', () => report(map));
  }, [map]);

  const show = useEffectEvent((box: Bounds) => {
    const { top, right, bottom, left } = props.inset;
    map?.fitBounds(
      Leaflet.latLngBounds([box.south, box.west], [box.north, box.east]),
      { paddingTopLeft: [left, top], paddingBottomRight: [right, bottom] },
    );
  });
  const shown = useRef<Bounds>(null);
  useEffect(() => {
    if (!isVisible || shown.current === props.focus) return;
    shown.current = props.focus;
    show(props.focus);
  }, [isVisible, props.focus]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen that another one covers has no size to fit anything into.
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) map?.invalidateSize();
        setVisible(layout.width > 0);
      }}
    >
      <div
        ref={mount}
        role="group"
        aria-label={props.label}
        style={{ flex: 1, background: colors.land }}
      />
      <MapContext value={map}>{props.children}</MapContext>
    </View>
  );
}

export function MapMarker(props: MapMarkerProps) {
  const { lat, lng, label, layer, onPress } = props;
  const map = use(MapContext);
  const [content] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    Leaflet.marker([lat, lng], {
      icon: Leaflet.divIcon({
        html: content,
        className: '',
        iconSize: [sizes.touch, sizes.touch],
      }),
      interactive: !!onPress,
      keyboard: !!onPress,
      autoPanOnFocus: false,
    }),
  );

  useEffect(() => {
    if (map) marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([lat, lng]).setZIndexOffset(layer * Z_PER_LAYER);
    marker.getElement()?.setAttribute('role', onPress ? 'button' : 'img');
    marker.getElement()?.setAttribute('aria-label', label);
    if (onPress) marker.on('click keypress', onPress);
    return () => void marker.off('click keypress');
  }, [map, marker, lat, lng, layer, label, onPress]);

  return createPortal(props.children, content);
}

export const MapLine = memo(function MapLine(props: MapLineProps) {
  const { points, color, width, layer } = props;
  const map = use(MapContext);
  useEffect(() => {
    if (!map) return;
    const line = Leaflet.polyline(points.map(toPosition), {
      color,
      weight: width,
      interactive: false,
    }).addTo(map);
    if (layer === 0) line.bringToBack();
    return () => void line.remove();
  }, [map, points, color, width, layer]);
  return null;
});
