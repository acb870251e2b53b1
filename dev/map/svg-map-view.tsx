import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type MouseEvent,
} from 'react';

import { projectPoint, unprojectOffset, type MapOffset } from '@/lib/map-camera';
import { MAP_COLORS, type MapMarker, type MapViewProps } from '@/services/map-view';

import { useMapGestures } from './use-map-gestures';
import { WorldLayer } from './world-layer';

const CAMERA_IDLE_MS = 80;
/** The preview has no imagery, so its satellite view only changes the colors. */
const SATELLITE_COLORS = { land: '#4C5B3A', water: '#12304A' };
const FRAME_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
  userSelect: 'none',
};

function SvgMarker({ marker: { label, content, zIndex, onPress }, x, y }: { marker: MapMarker } & MapOffset) {
  const style: CSSProperties = {
    position: 'absolute',
    left: `calc(50% + ${x}px)`,
    top: `calc(50% + ${y}px)`,
    translate: '-50% -50%',
    borderRadius: '50%',
    zIndex,
  };

  function handleClick(event: MouseEvent) {
    event.stopPropagation();
    onPress?.();
  }

  return onPress ? (
    <button
      aria-label={label}
      onClick={handleClick}
      style={{ ...style, padding: 0, border: 0, background: 'none', cursor: 'pointer' }}
    >
      {content}
    </button>
  ) : (
    <div role="img" aria-label={label} style={{ ...style, pointerEvents: 'none' }}>
      {content}
    </div>
  );
}

/** The browser's stand-in for Google Maps. */
export function SvgMapView({
  ref,
  initialCamera,
  markers,
  theme,
  padding,
  isSatellite,
  isStatic,
  onCameraChange,
  onPress,
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);
  const centerShift = padding ? (padding.top - padding.bottom) / 2 : 0;
  const gestureHandlers = useMapGestures({
    centerShift,
    setCamera,
    onTap: (offset) => onPress?.(unprojectOffset(camera, offset)),
  });
  const cameraRef = useRef(camera);
  useImperativeHandle(ref, () => ({ moveCamera: setCamera, readCamera: async () => cameraRef.current }), []);

  const reportCamera = useEffectEvent(() => onCameraChange?.(camera));
  useEffect(() => {
    cameraRef.current = camera;
    const timer = setTimeout(() => reportCamera(), CAMERA_IDLE_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  return (
    <div
      data-testid="map-view"
      {...(!isStatic && gestureHandlers)}
      style={isStatic ? FRAME_STYLE : { ...FRAME_STYLE, touchAction: 'none', cursor: 'grab' }}
    >
      <WorldLayer
        camera={camera}
        centerShift={centerShift}
        colors={isSatellite ? SATELLITE_COLORS : MAP_COLORS[theme]}
      />
      {markers.map((marker) => {
        const { x, y } = projectPoint(camera, marker);
        return <SvgMarker key={marker.key} marker={marker} x={x} y={y + centerShift} />;
      })}
    </div>
  );
}
