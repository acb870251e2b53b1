import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';

import { renderApp } from '../../../test-support/render-app';

test.each([
  ['/settings', 'dark'],
  ['/sign-in', Platform.OS === 'ios' ? 'light' : 'dark'],
])('in the light appearance, %s has a %s status bar', async (route, expectedStyle) => {
  await renderApp(route);

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle);
});
