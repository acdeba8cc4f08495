import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import type { MapViewProps } from '../location';

const REGION_SPAN_DEGREES = 0.005;

export function GoogleMapView({ pin, onPinChange, onLoad }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const coordinate = { latitude: pin.lat, longitude: pin.lng };
  const isEditable = onPinChange !== undefined;

  // A controlled `region` would also reset the zoom each time the pin moves.
  useEffect(() => {
    mapRef.current?.animateCamera({ center: { latitude: pin.lat, longitude: pin.lng } });
  }, [pin.lat, pin.lng]);

  function handleMove({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        ...coordinate,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={handleMove}
      onMapLoaded={onLoad}
    >
      <Marker coordinate={coordinate} draggable={isEditable} onDragEnd={handleMove} />
    </MapView>
  );
}
