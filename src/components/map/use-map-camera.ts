import { useState } from 'react';

import type { MapCamera } from '@/lib/map-camera';
import type { MapViewHandle } from '@/services/map-view';

export type MapCameraControl = ReturnType<typeof useMapCamera>;

/** Holds the camera of one map. Clusters follow a requested move at once, without waiting for its animation. */
export function useMapCamera(createInitialCamera: () => MapCamera) {
  const [mapView, attachMapView] = useState<MapViewHandle | null>(null);
  const [camera, recordCamera] = useState(createInitialCamera);

  function moveCamera({ lat, lng, zoom }: MapCamera) {
    recordCamera({ lat, lng, zoom });
    mapView?.moveCamera({ lat, lng, zoom });
  }

  async function readCamera(): Promise<MapCamera> {
    return (await mapView?.readCamera()) ?? camera;
  }

  return { camera, moveCamera, readCamera, recordCamera, attachMapView };
}
