import { useImperativeHandle, useRef } from 'react';
import { Pressable, View } from 'react-native';

/** A map that is ready once it has a size, and shows exactly what it is told to. */
export default function MapView({ ref, onLayout, children, ...props }) {
  useImperativeHandle(ref, () => ({
    fitToCoordinates: ([from, to]) =>
      props.onRegionChangeComplete({
        latitude: (from.latitude + to.latitude) / 2,
        longitude: (from.longitude + to.longitude) / 2,
        latitudeDelta: to.latitude - from.latitude,
        longitudeDelta: to.longitude - from.longitude,
      }),
  }));
  function layOut(event) {
    onLayout(event);
    props.onMapReady();
  }
  return (
    <View testID="native-map" onLayout={layOut}>
      {children}
    </View>
  );
}

/** Like Android's, it keeps the picture from its mounting or last `redraw`. */
export function Marker({ ref, ...props }) {
  const picture = useRef(props.accessibilityLabel);
  useImperativeHandle(ref, () => ({
    redraw: () => (picture.current = props.accessibilityLabel),
  }));
  return <Pressable {...props} {...{ picture }} />;
}

export const Polyline = (props) => <View testID="map-line" {...props} />;
