import type { ReactElement, Ref } from 'react';

import type { MapCamera } from '@/lib/map-camera';
import type { Coordinates } from '@/lib/types';

export const MAP_COLORS = {
  light: { land: '#F0EDE5', water: '#C5DAE4', park: '#E2E7D5', road: '#FFFFFF', label: '#636363' },
  dark: { land: '#3B3B37', water: '#1D303C', park: '#364036', road: '#52524D', label: '#C8C8C8' },
};

export type MapTheme = keyof typeof MAP_COLORS;

export interface MapMarker extends Coordinates {
  /** Must change whenever `content` looks different: a native map keeps a bitmap of it. */
  key: string;
  label: string;
  /** Drawn centered on the coordinates. */
  content: ReactElement;
  zIndex?: number;
  onPress?: () => void;
}

/** The heights, in dp, that other views cover. The camera's center and the map's logo stay between them. */
interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
  /** Reads the camera even while it is moving. Resolves to null when the map cannot tell. */
  readCamera(): Promise<MapCamera | null>;
}

/** A map that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Read once, at mount. */
  initialCamera: MapCamera;
  markers: MapMarker[];
  theme: MapTheme;
  padding?: MapPadding;
  isSatellite?: boolean;
  /** Turns off panning and zooming. */
  isStatic?: boolean;
  /** Called once the camera has stopped moving. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Called for a tap outside every marker. */
  onPress?: (point: Coordinates) => void;
}
