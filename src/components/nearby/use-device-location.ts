import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { Linking } from 'react-native';

import { ensureLocationPermission, estimateDeviceLocation, getLocationPermission } from '@/services/location';
import { queryClient } from '@/services/query-client';

const QUERY_KEY = ['deviceLocation'];

/** Asks for the permission in whichever way the system still allows, and measures the position again. */
export async function requestDeviceLocation(): Promise<void> {
  if ((await getLocationPermission()) === 'blocked') await Linking.openSettings();
  else await ensureLocationPermission();
  await queryClient.resetQueries({ queryKey: QUERY_KEY });
}

export function refreshDeviceLocation(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** Measures the position, without prompting, whenever the screen or the app gains focus. Undefined until the first result. */
export function useDeviceLocation(isEnabled: boolean) {
  const isFocused = useIsFocused();
  return useQuery({ queryKey: QUERY_KEY, queryFn: estimateDeviceLocation, enabled: isEnabled && isFocused }).data;
}
