import type { Ref } from 'react';

import type { Coordinates } from '@/lib/types';

/** The visible area: its center and its span in degrees. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export interface MapViewHandle {
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
}
