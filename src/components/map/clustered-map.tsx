import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { MapSize } from '@/lib/map-camera';
import { clusterPlaces, expandCluster, type PlaceCluster } from '@/lib/map-clusters';
import type { CatalogPlace, Coordinates } from '@/lib/types';
import type { MapMarker, MapViewProps } from '@/services/map-view';

import { ClusterPin, DevicePin } from './map-pin';
import { ThemedMap } from './themed-map';
import type { MapCameraControl } from './use-map-camera';
import { MARKER_Z_INDEX, usePlaceMarker } from './use-place-marker';

interface ClusteredMapProps extends Pick<MapViewProps, 'padding' | 'isSatellite' | 'onPress'> {
  control: MapCameraControl;
  /** The part of the map that nothing covers. */
  frameSize: MapSize;
  places: CatalogPlace[];
  /** Drawn larger, and never inside a cluster. */
  selectedPlace?: CatalogPlace;
  devicePosition?: Coordinates | null;
  onPlacePress: (place: CatalogPlace) => void;
}

export function ClusteredMap({
  control,
  frameSize,
  places,
  selectedPlace,
  devicePosition,
  onPlacePress,
  ...mapProps
}: ClusteredMapProps) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const buildPlaceMarker = usePlaceMarker();
  const { camera, moveCamera, recordCamera, attachMapView } = control;

  function buildMarker(cluster: PlaceCluster<CatalogPlace>): MapMarker {
    const [place] = cluster.places;
    const count = cluster.places.length;
    if (count === 1) return { ...buildPlaceMarker(place, { isSelected: false }), onPress: () => onPlacePress(place) };
    return {
      key: `cluster:${place.id}:${count}`,
      lat: cluster.lat,
      lng: cluster.lng,
      label: t('common.placeCount', { count }),
      content: <ClusterPin placeCount={count} />,
      zIndex: MARKER_Z_INDEX.cluster,
      onPress: () => moveCamera(expandCluster(cluster, camera, frameSize)),
    };
  }

  const unselectedPlaces = places.filter((place) => place !== selectedPlace);
  const markers = clusterPlaces(unselectedPlaces, camera, windowSize).map(buildMarker);
  if (selectedPlace) markers.push(buildPlaceMarker(selectedPlace, { isSelected: true }));
  if (devicePosition) {
    const { lat, lng } = devicePosition;
    const label = t('map.yourLocation');
    markers.push({ key: 'device', lat, lng, label, content: <DevicePin />, zIndex: MARKER_Z_INDEX.device });
  }

  return (
    <ThemedMap
      ref={attachMapView}
      initialCamera={camera}
      markers={markers}
      onCameraChange={recordCamera}
      {...mapProps}
    />
  );
}
