import * as Location from 'expo-location';

import { useLocation, type LocationFix } from '@/store/use-location';

import { getRecentFix } from './recent-fix';

const FIX_TIMEOUT_MS = 10_000;

/** `blocked` means that only the system settings can grant the permission. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export type LocationFailure = Exclude<LocationPermission, 'granted'> | 'servicesOff' | 'noFix';

export type LocationResult = { status: 'located'; fix: LocationFix } | { status: LocationFailure };

function toLocationPermission({ status, canAskAgain }: Location.LocationPermissionResponse): LocationPermission {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export async function getLocationPermission(): Promise<LocationPermission> {
  return toLocationPermission(await Location.getForegroundPermissionsAsync());
}

/** Shows the system prompt. Call it only after the user asked for something that needs a position. */
export async function requestLocationPermission(): Promise<LocationPermission> {
  return toLocationPermission(await Location.requestForegroundPermissionsAsync());
}

/** Shows the system prompt unless the permission is already granted or blocked. */
export async function ensureLocationPermission(): Promise<void> {
  const permission = await getLocationPermission();
  if (permission === 'undetermined' || permission === 'denied') await requestLocationPermission();
}

function measurePosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    // High accuracy uses satellites; lower settings need a network, which a remote site often lacks.
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Measures the position and puts it in `useLocation`. Never prompts for permission. */
export async function locateDevice(): Promise<LocationResult> {
  const permission = await getLocationPermission();
  if (permission !== 'granted') {
    useLocation.setState({ fix: null });
    return { status: permission };
  }
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesOff' };

  const position = await measurePosition();
  if (!position) return { status: 'noFix' };

  const fix = { lat: position.coords.latitude, lng: position.coords.longitude, timestamp: position.timestamp };
  useLocation.setState({ fix });
  return { status: 'located', fix };
}

/** Like `locateDevice`, but falls back to a recent fix when no new one arrives, as happens indoors. */
export async function estimateDeviceLocation(): Promise<LocationResult> {
  const result = await locateDevice().catch((): LocationResult => ({ status: 'noFix' }));
  const fix = getRecentFix();
  return result.status === 'noFix' && fix ? { status: 'located', fix } : result;
}
