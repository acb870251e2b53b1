import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import NativeMapView, {
  Marker,
  PROVIDER_GOOGLE,
  type Camera,
  type MapMarker as NativeMarker,
  type MapPressEvent,
} from 'react-native-maps';

import type { MapCamera } from '@/lib/map-camera';

import type { MapMarker, MapViewProps } from '../map-view';
import { buildGoogleMapStyle } from './google-map-style';

const CAMERA_ANIMATION_MS = 350;
/** Long enough for a marker's icon and text to be drawn before its bitmap is frozen. */
const MARKER_TRACKING_MS = 400;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toNativeCamera({ lat, lng, zoom }: MapCamera): Camera {
  return { center: { latitude: lat, longitude: lng }, zoom, heading: 0, pitch: 0 };
}

async function readNativeCamera(map: NativeMapView | null): Promise<MapCamera | null> {
  // The call rejects when the native map is detached or not ready.
  const camera = await map?.getCamera().catch(() => undefined);
  if (camera?.zoom === undefined) return null;
  return { lat: camera.center.latitude, lng: camera.center.longitude, zoom: camera.zoom };
}

async function moveNativeCamera(map: NativeMapView | null, camera: Camera): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) map?.setCamera(camera);
  else map?.animateCamera(camera, { duration: CAMERA_ANIMATION_MS });
}

function GoogleMarker({ marker: { lat, lng, label, content, zIndex, onPress } }: { marker: MapMarker }) {
  const markerRef = useRef<NativeMarker>(null);
  // A tracked marker is redrawn on every frame, which makes panning stutter.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  function handlePress() {
    // Screen readers need the title, but Google Maps also shows it in a callout.
    markerRef.current?.hideCallout();
    onPress?.();
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      title={label}
      accessibilityLabel={label}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={handlePress}
    >
      {content}
    </Marker>
  );
}

export function GoogleMapView({
  ref,
  initialCamera,
  markers,
  theme,
  padding,
  isSatellite,
  isStatic = false,
  onCameraChange,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  // iOS applies `initialCamera` again whenever its value changes.
  const [mountCamera] = useState(() => toNativeCamera(initialCamera));
  const [isReady, setIsReady] = useState(false);
  const [requestedCamera, setRequestedCamera] = useState<Camera | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera) => setRequestedCamera(toNativeCamera(camera)),
      readCamera: () => readNativeCamera(mapRef.current),
    }),
    [],
  );

  // The native map drops a move that arrives before it is ready.
  useEffect(() => {
    if (isReady && requestedCamera) void moveNativeCamera(mapRef.current, requestedCamera);
  }, [isReady, requestedCamera]);

  function handleReady() {
    setIsReady(true);
    // The padding applies only now, and moves the center away from `mountCamera`.
    if (padding) setRequestedCamera((camera) => camera ?? mountCamera);
  }

  async function reportCamera() {
    const camera = await readNativeCamera(mapRef.current);
    if (camera) onCameraChange?.(camera);
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={mountCamera}
      mapType={isSatellite ? 'satellite' : 'standard'}
      customMapStyle={buildGoogleMapStyle(theme)}
      userInterfaceStyle={theme}
      // Android throws when the padding changes between layout and readiness.
      mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      liteMode={isStatic}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onRegionChangeComplete={reportCamera}
      onPress={handlePress}
    >
      {markers.map((marker) => (
        <GoogleMarker key={`${marker.key}:${theme}`} marker={marker} />
      ))}
    </NativeMapView>
  );
}
