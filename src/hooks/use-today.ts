import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getToday } from '@/lib/visit-date';

/** The device's date, read again on every render and when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(focusManager.subscribe, getToday);
}
