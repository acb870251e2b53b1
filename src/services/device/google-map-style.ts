import type { MapStyleElement } from 'react-native-maps';

import { MAP_COLORS, type MapTheme } from '../map-view';

/** A quiet map in the app's colors, without borders, businesses or icons that would compete with the pins. */
export function buildGoogleMapStyle(theme: MapTheme): MapStyleElement[] {
  const { land, water, park, road, label } = MAP_COLORS[theme];
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative', elementType: 'geometry', stylers: hidden },
    { featureType: 'poi.business', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
