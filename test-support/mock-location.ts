import * as Location from 'expo-location';

import type { Coordinates } from '@/lib/types';
import type { LocationPermission } from '@/services/location';
import { useLocation } from '@/store/use-location';

interface MockLocationOptions {
  permission?: LocationPermission;
  /** The permission after the system prompt. */
  promptResult?: LocationPermission;
  hasServices?: boolean;
  /** Without one, a measurement never completes. */
  position?: Coordinates;
}

/** Sets the device's location state. The test file must call `jest.mock('expo-location')`. */
export function mockLocation({
  permission = 'granted',
  promptResult = 'granted',
  hasServices = true,
  position,
}: MockLocationOptions) {
  const readPermission = async () => ({
    status: permission === 'blocked' ? 'denied' : permission,
    canAskAgain: permission !== 'blocked',
  });
  jest.mocked(Location.getForegroundPermissionsAsync).mockImplementation(readPermission);
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockReset()
    .mockImplementation(() => {
      permission = promptResult;
      return readPermission();
    });
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(hasServices);
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockImplementation(async () =>
      position
        ? { coords: { latitude: position.lat, longitude: position.lng }, timestamp: Date.now() }
        : new Promise(() => undefined),
    );
}

beforeEach(() => useLocation.setState({ fix: null }));
