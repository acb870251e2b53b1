import { useState } from 'react';

import { useCatalog } from '@/hooks/use-catalog';
import { useIsSignedIn } from '@/hooks/use-travel';
import { fitCamera, focusCamera, type MapSize } from '@/lib/map-camera';
import { listMapPlaces, type MapFilter, type StatusFilter } from '@/lib/map-places';
import type { CatalogPlace, Coordinates } from '@/lib/types';

import { useMapCamera } from './use-map-camera';
import { useMapViewer } from './use-map-viewer';

/** Shows a town and its outskirts. */
const TOWN_ZOOM = 12;

/** What a map shows when it opens. */
export interface MapTarget {
  collectionId?: string;
  placeId?: string;
}

/** The filter, selection and camera of the Map screen. `frameSize` is the part of the map that nothing covers. */
export function useMapExplorer(target: MapTarget, frameSize: MapSize) {
  const catalog = useCatalog();
  const viewer = useMapViewer();
  const isSignedIn = useIsSignedIn();
  const [collectionId, setCollectionId] = useState(target.collectionId);
  const [status, setStatus] = useState<StatusFilter>();
  const [selection, setSelection] = useState(target);

  // A guest has no status chips, so a filter left from before a sign-out could not be turned off.
  const filter: MapFilter = {
    collection: catalog.collectionById.get(collectionId ?? ''),
    status: isSignedIn ? status : undefined,
  };
  const places = listMapPlaces(catalog, viewer, filter);
  const selectedPlace = catalog.placeById.get(selection.placeId ?? '');
  const control = useMapCamera(() =>
    selectedPlace ? focusCamera(selectedPlace, places) : fitCamera(places, frameSize, TOWN_ZOOM),
  );
  const clearSelection = () => setSelection({});

  function centerPlace(place: CatalogPlace) {
    control.moveCamera({ ...place, zoom: control.camera.zoom });
  }

  function selectPlace(place: CatalogPlace) {
    setSelection({ placeId: place.id, collectionId });
    centerPlace(place);
  }

  function stepToPlace(place: CatalogPlace, storyCollectionId?: string) {
    setSelection({ placeId: place.id, collectionId: storyCollectionId });
    control.moveCamera(focusCamera(place, places));
  }

  function changeFilter(change: MapFilter) {
    const nextFilter = { ...filter, ...change };
    setCollectionId(nextFilter.collection?.id);
    setStatus(nextFilter.status);
    clearSelection();
    const nextPlaces = listMapPlaces(catalog, viewer, nextFilter);
    if (nextPlaces.length > 0) control.moveCamera(fitCamera(nextPlaces, frameSize, TOWN_ZOOM));
  }

  function showPosition(position: Coordinates) {
    clearSelection();
    control.moveCamera({ ...position, zoom: Math.max(control.camera.zoom, TOWN_ZOOM) });
  }

  return {
    filter,
    places,
    selectedPlace,
    storyCollectionId: selection.collectionId,
    control,
    centerPlace,
    selectPlace,
    stepToPlace,
    clearSelection,
    changeFilter,
    showPosition,
  };
}
