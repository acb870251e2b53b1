import dayjs, { type Dayjs } from 'dayjs';

import type { DatePrecision } from './types';

export const MIN_VISIT_DATE = '1900-01-01';

/** Formats the local calendar date of `date` as YYYY-MM-DD, which sorts and compares as text. */
export function formatIsoDate(date: Dayjs): string {
  return date.format('YYYY-MM-DD');
}

/** Today in the device's time zone. */
export function getToday(): string {
  return formatIsoDate(dayjs());
}

/** A month or a year is stored as its first day. */
export function truncateDate(date: string, precision: DatePrecision): string {
  return formatIsoDate(dayjs(date).startOf(precision));
}

export function findDateError(visitDate: string, today: string): 'date_in_future' | 'date_too_early' | null {
  if (visitDate > today) return 'date_in_future';
  return visitDate < MIN_VISIT_DATE ? 'date_too_early' : null;
}
