import type { DatePrecision, LocalVisit } from '../types';

const DATE_LENGTHS: Record<DatePrecision, number> = { year: 4, month: 7, day: 10 };

/** The known part of a visit's date: `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export function getKnownDate({ visitDate, datePrecision }: LocalVisit): string {
  return visitDate.slice(0, DATE_LENGTHS[datePrecision]);
}

export function getVisitYear({ visitDate }: LocalVisit): string {
  return visitDate.slice(0, DATE_LENGTHS.year);
}

/**
 * Orders visits by date, latest first, and those of one date by `createdAt`. A visit known only by month or year
 * follows the dated ones of that period.
 */
export function sortLatestFirst(visits: readonly LocalVisit[]): LocalVisit[] {
  const visitsByDate = new Map<string, LocalVisit[]>();
  for (const visit of visits) {
    const date = getKnownDate(visit);
    const group = visitsByDate.get(date);
    if (group) group.push(visit);
    else visitsByDate.set(date, [visit]);
  }

  const sortedVisits: LocalVisit[] = [];
  // Without a comparator the sort runs in native code, which matters on Hermes: it has no JIT.
  for (const date of [...visitsByDate.keys()].sort()) {
    const group = visitsByDate.get(date) ?? [];
    if (group.length > 1) group.sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1));
    sortedVisits.push(...group);
  }
  return sortedVisits.reverse();
}
