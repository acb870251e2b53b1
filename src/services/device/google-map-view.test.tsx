import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import NativeMapView, { Marker } from 'react-native-maps';

import { buildUser, buildVisit } from '../../../test-support/builders';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import type { MapViewHandle } from '../map-view';
import { GoogleMapView } from './google-map-view';

// The library's own components run; only its native module is absent.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// On iOS the library draws markers only if the Google Maps view is registered when it loads.
jest.mock('react-native-maps', () => {
  jest.requireActual('react-native').UIManager.hasViewManagerConfig = (name: string) => name === 'AIRGoogleMap';
  return jest.requireActual('react-native-maps');
});

function findNativeView(element) {
  return element.find(({ type }) => typeof type === 'string');
}

async function emitMapEvent(eventName: string, nativeEvent = {}) {
  fireEvent(findNativeView(screen.UNSAFE_getByType(NativeMapView)), eventName, { nativeEvent });
  await advanceTime();
}

async function renderGoogleMap(options = {}) {
  await renderApp('/map', { ...options, services: { MapView: GoogleMapView } });
  await emitMapEvent('mapReady');
}

function listMarkerViews() {
  return screen.UNSAFE_getAllByType(Marker).map(findNativeView);
}

function listMarkerTitles() {
  return listMarkerViews()
    .map(({ props }) => props.title)
    .sort();
}

const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera').mockImplementation();
const getCamera = jest.spyOn(NativeMapView.prototype, 'getCamera');
jest.spyOn(Marker.prototype, 'hideCallout').mockImplementation();

test('renders a native marker for each pin and cluster on the Google provider', async () => {
  await renderGoogleMap();

  expect(screen.UNSAFE_getByType(NativeMapView).props.provider).toBe('google');
  expect(listMarkerTitles()).toEqual([expect.stringMatching(/^2\splaces$/), 'Koh Ker, Not visited']);
  expect(screen.getByLabelText('Koh Ker, Not visited')).toHaveProp('coordinate', {
    latitude: 13.78333,
    longitude: 104.53333,
  });
});

test('renders visited and saved markers once the user has zoomed in', async () => {
  await renderGoogleMap({ user: buildUser(), visits: [buildVisit('bayon')], savedPlaceIds: ['angkor-wat'] });

  getCamera.mockResolvedValue({ center: { latitude: 13.43, longitude: 103.86 }, zoom: 13 });
  await emitMapEvent('regionChangeComplete');

  expect(listMarkerTitles()).toEqual(['Angkor Wat, Saved', 'Bayon, Visited']);
});

test('keeps the sheet of a pressed marker open when the press also reaches the map', async () => {
  await renderGoogleMap();

  fireEvent.press(screen.getByLabelText('Koh Ker, Not visited'), { stopPropagation: jest.fn() });
  await emitMapEvent('press', { action: 'marker-press' });

  expect(screen.getByRole('heading', { name: 'Koh Ker' })).toBeVisible();
});

test('stops redrawing markers once they have been drawn', async () => {
  await renderGoogleMap();

  await advanceTime(1000);

  expect(listMarkerViews().map(({ props }) => props.tracksViewChanges)).toEqual([false, false]);
});

test('defers a camera move until the native map is ready', async () => {
  jest.useFakeTimers();
  animateCamera.mockClear();
  const ref = createRef<MapViewHandle>();
  render(<GoogleMapView ref={ref} theme="light" markers={[]} initialCamera={{ lat: 0, lng: 0, zoom: 2 }} />);

  act(() => ref.current.moveCamera({ lat: 13, lng: 104, zoom: 9 }));
  expect(animateCamera).not.toHaveBeenCalled();

  await emitMapEvent('mapReady');
  expect(animateCamera.mock.lastCall[0]).toMatchObject({ center: { latitude: 13, longitude: 104 }, zoom: 9 });
});
