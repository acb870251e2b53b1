import type { LocationFailure } from '@/services/location';

/** The message that tells why the device's position is unknown. */
export const LOCATION_FAILURE_KEYS = {
  undetermined: 'map.permissionOff',
  denied: 'map.permissionOff',
  blocked: 'map.permissionBlocked',
  servicesOff: 'map.servicesOff',
  noFix: 'map.noFix',
} as const satisfies Record<LocationFailure, string>;
