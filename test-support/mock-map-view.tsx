import { useImperativeHandle } from 'react';
import { Pressable } from 'react-native';

import type { MapViewProps } from '@/services/map-view';

import { renderApp } from './render-app';

/** Launches the app with a map view whose markers are plain buttons. `getProps` returns the view's latest props. */
export async function renderWithMap(route: string, options: Parameters<typeof renderApp>[1] = {}) {
  const moveCamera = jest.fn();
  const recordProps = jest.fn();

  function MapView(props: MapViewProps) {
    recordProps(props);
    const { ref, markers } = props;
    useImperativeHandle(ref, () => ({ moveCamera, readCamera: async () => null }), []);
    return markers.map(({ key, label, onPress }) => (
      <Pressable key={key} role="button" aria-label={label} onPress={onPress} />
    ));
  }

  const app = await renderApp(route, { ...options, services: { MapView } });
  return { ...app, moveCamera, getProps: (): MapViewProps => recordProps.mock.lastCall[0] };
}
