import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { locateDevice } from '@/services/location';
import type { LocationFix } from '@/store/use-location';

const MEASUREMENT_INTERVAL_MS = 60_000;
const MAX_FIX_AGE_MS = 2 * MEASUREMENT_INTERVAL_MS;

async function measureFreshFix(): Promise<LocationFix | null> {
  const result = await locateDevice();
  return result.status === 'located' && Date.now() - result.fix.timestamp <= MAX_FIX_AGE_MS ? result.fix : null;
}

/** Measures the position while the screen is focused. Never prompts for permission. */
export function useFreshFix(): LocationFix | null {
  const isFocused = useIsFocused();
  const { data = null, isStale } = useQuery({
    queryKey: ['fresh-fix'],
    queryFn: measureFreshFix,
    enabled: isFocused,
    refetchInterval: MEASUREMENT_INTERVAL_MS,
    refetchOnMount: 'always',
    staleTime: MAX_FIX_AGE_MS,
    gcTime: 0,
  });
  return isStale ? null : data;
}
