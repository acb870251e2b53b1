import { listPlaceIds, type CatalogIndex } from '../catalog-index';
import type { VisitedPlaceIds } from '../progress';
import type { CatalogCollection, CatalogPlace, LocalVisit, VisitFields } from '../types';
import { getKnownDate, getVisitYear, sortLatestFirst } from './visit-order';

/** A null field matches every visit. */
export interface JournalFilter {
  collectionId: string | null;
  year: string | null;
}

export const EMPTY_JOURNAL_FILTER: JournalFilter = { collectionId: null, year: null };

export type JournalItem =
  | { type: 'period'; key: string; period: Pick<VisitFields, 'visitDate' | 'datePrecision'> }
  | { type: 'visit'; key: string; visit: LocalVisit; place: CatalogPlace };

/** A collection matches the places of its chapters, and the retired places that it defined. */
function filterVisits(catalog: CatalogIndex, visits: LocalVisit[], { collectionId, year }: JournalFilter) {
  const visitsOfYear = year === null ? visits : visits.filter((visit) => getVisitYear(visit) === year);
  if (collectionId === null) return visitsOfYear;

  const collection = catalog.collectionById.get(collectionId);
  const placeIds = new Set(collection && listPlaceIds(collection));
  return visitsOfYear.filter(
    ({ placeId }) => placeIds.has(placeId) || catalog.placeById.get(placeId)?.collectionId === collectionId,
  );
}

/** Lists the `visits` that match `filter`, latest first, under a heading for each month, or year if that is unknown. */
export function buildJournal(catalog: CatalogIndex, visits: LocalVisit[], filter: JournalFilter): JournalItem[] {
  const items: JournalItem[] = [];
  let previousPeriodKey = '';

  for (const visit of sortLatestFirst(filterVisits(catalog, visits, filter))) {
    const place = catalog.placeById.get(visit.placeId);
    if (!place) continue;

    const periodKey = getKnownDate(visit).slice(0, 'YYYY-MM'.length);
    if (periodKey !== previousPeriodKey) {
      const datePrecision = visit.datePrecision === 'year' ? 'year' : 'month';
      items.push({ type: 'period', key: periodKey, period: { visitDate: visit.visitDate, datePrecision } });
      previousPeriodKey = periodKey;
    }
    items.push({ type: 'visit', key: visit.id, visit, place });
  }
  return items;
}

/** Lists the years of `visits`, latest first. */
export function listVisitYears(visits: LocalVisit[]): string[] {
  return [...new Set(visits.map(getVisitYear))].sort().reverse();
}

/** Lists, in catalog order, the collections that match at least one visit. */
export function listVisitedCollections(catalog: CatalogIndex, visited: VisitedPlaceIds): CatalogCollection[] {
  const definingCollectionIds = new Set<string>();
  catalog.placeById.forEach((place) => {
    if (visited.has(place.id)) definingCollectionIds.add(place.collectionId);
  });
  return catalog.collections.filter(
    ({ id, chapters }) =>
      definingCollectionIds.has(id) ||
      chapters.some(({ placeIds }) => placeIds.some((placeId) => visited.has(placeId))),
  );
}
