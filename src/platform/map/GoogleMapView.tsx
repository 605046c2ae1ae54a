import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { durations, useTheme } from '../../theme';
import { GoogleMapLine } from './GoogleMapLine';
import { GoogleMapMarker } from './GoogleMapMarker';
import { createMapStyle, toGoogleCamera } from './googleMapProps';
import type { MapViewProps } from './mapView';

/** Mounting a map without a key crashes Android, so the build records which keys it was given. */
export function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}

export function GoogleMapView(props: MapViewProps): ReactNode {
  const { scheme } = useTheme();
  // Android reads the interface style only when it creates the map.
  return <ThemedGoogleMapView key={scheme} {...props} />;
}

function ThemedGoogleMapView({
  camera,
  padding,
  markers,
  selectedMarkerId,
  lines,
  isInteractive,
  isSatellite,
  onLoad,
  onMarkerPress,
  onGestureStart,
  onCameraSettle,
}: MapViewProps): ReactNode {
  const { colors, scheme } = useTheme();
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);

  // Android ignores padding and camera commands until the map is both ready and laid out.
  const canMoveCamera = isReady && hasLayout;
  useEffect(() => {
    if (!canMoveCamera) return;
    if (isMotionReduced) mapRef.current?.setCamera(toGoogleCamera(camera));
    else mapRef.current?.animateCamera(toGoogleCamera(camera), { duration: durations.medium });
  }, [camera, canMoveCamera, isMotionReduced]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      mapPadding={canMoveCamera ? padding : undefined}
      paddingAdjustmentBehavior="never"
      mapType={isSatellite ? 'hybrid' : 'standard'}
      customMapStyle={mapStyle}
      userInterfaceStyle={scheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoorLevelPicker={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={() => setHasLayout(true)}
      onMapLoaded={() => onLoad()}
      onMarkerPress={(event) => onMarkerPress?.(event.nativeEvent.id)}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart?.()}
      // The region's centre is that of the whole view; only the camera respects the padding.
      onRegionChangeComplete={
        onCameraSettle &&
        (async () => {
          const settledCamera = await mapRef.current?.getCamera();
          if (!settledCamera) return;
          const { latitude, longitude } = settledCamera.center;
          onCameraSettle({ lat: latitude, lng: longitude }, settledCamera.zoom ?? camera.zoom);
        })
      }
    >
      {lines.map((line) => (
        // Android keeps a dash pattern after the prop is removed, so each kind is its own line.
        <GoogleMapLine key={`${line.id}:${line.kind}`} line={line} />
      ))}
      {markers.map((marker) => (
        <GoogleMapMarker
          key={marker.id}
          marker={marker}
          isSelected={marker.id === selectedMarkerId}
        />
      ))}
    </MapView>
  );
}
