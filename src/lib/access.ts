import type { Entitlement } from './types';

/** Applies the server's rule to a cached entitlement, so that content locks at `expiresAt` even offline. */
export function hasPremiumAccess(entitlement: Entitlement | undefined, now: number): boolean {
  if (!entitlement?.expiresAt) return false;
  const isCurrent = entitlement.status === 'active' || entitlement.status === 'grace';
  return isCurrent && Date.parse(entitlement.expiresAt) > now;
}
