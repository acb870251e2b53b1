import type { CatalogIndex } from '../catalog-index';
import type { Progress } from '../progress';
import type { CatalogCollection, CatalogPlace, LocalVisit } from '../types';
import { getVisitYear, sortLatestFirst } from './visit-order';

/** The seal of a completed chapter, or of the whole collection when `chapterIndex` is null. */
export interface SealCell {
  type: 'seal';
  collection: CatalogCollection;
  chapterIndex: number | null;
}

export type StampCell = { type: 'stamp'; place: CatalogPlace } | SealCell;

/** The stamps and seals earned in one year, latest first. */
export interface StampPage {
  year: string;
  stampCount: number;
  cells: StampCell[];
}

export type StampItem =
  | { type: 'stampYear'; key: string; page: StampPage }
  | { type: 'stampRow'; key: string; cells: StampCell[]; isLastRow: boolean };

function listFirstVisits(visitsByPlaceId: ReadonlyMap<string, LocalVisit[]>): LocalVisit[] {
  const firstVisits: LocalVisit[] = [];
  visitsByPlaceId.forEach((visits) => {
    if (visits[0]) firstVisits.push(visits[0]);
  });
  return sortLatestFirst(firstVisits);
}

/** Maps an index of `firstVisits`, which is latest first, to the seals that the visit earned. */
function indexSeals({ collections }: Progress, firstVisits: LocalVisit[]): Map<number, SealCell[]> {
  const visitIndexByPlaceId = new Map<string, number>();
  firstVisits.forEach(({ placeId }, index) => visitIndexByPlaceId.set(placeId, index));

  const seals = new Map<number, SealCell[]>();
  function addSeal(visitIndex: number, collection: CatalogCollection, chapterIndex: number | null) {
    seals.set(visitIndex, [{ type: 'seal', collection, chapterIndex }, ...(seals.get(visitIndex) ?? [])]);
  }

  for (const { collection, chapters, isComplete } of collections) {
    let collectionVisitIndex = Infinity;
    chapters.forEach((progress, chapterIndex) => {
      if (!progress.isComplete) return;
      const visitIndex = Math.min(...progress.chapter.placeIds.map((id) => visitIndexByPlaceId.get(id) ?? Infinity));
      addSeal(visitIndex, collection, chapterIndex);
      collectionVisitIndex = Math.min(collectionVisitIndex, visitIndex);
    });
    if (isComplete) addSeal(collectionVisitIndex, collection, null);
  }
  return seals;
}

/** Gives each visited place one stamp, in the year of its first visit. A seal precedes the stamp that earned it. */
export function buildStampPages(
  catalog: CatalogIndex,
  progress: Progress,
  visitsByPlaceId: ReadonlyMap<string, LocalVisit[]>,
): StampPage[] {
  const firstVisits = listFirstVisits(visitsByPlaceId);
  const sealsByVisitIndex = indexSeals(progress, firstVisits);
  const pages: StampPage[] = [];
  let page: StampPage | undefined;

  firstVisits.forEach((visit, visitIndex) => {
    const place = catalog.placeById.get(visit.placeId);
    if (!place) return;

    const year = getVisitYear(visit);
    if (page?.year !== year) {
      page = { year, stampCount: 0, cells: [] };
      pages.push(page);
    }
    const seals = sealsByVisitIndex.get(visitIndex);
    if (seals) page.cells.push(...seals);
    page.cells.push({ type: 'stamp', place });
    page.stampCount += 1;
  });
  return pages;
}

/** Flattens `pages` into list items: a heading for each, then rows of up to `columnCount` cells. */
export function buildStampItems(pages: StampPage[], columnCount: number): StampItem[] {
  const items: StampItem[] = [];
  for (const page of pages) {
    const { year, cells } = page;
    items.push({ type: 'stampYear', key: `stamps:${year}`, page });
    for (let start = 0; start < cells.length; start += columnCount) {
      const end = start + columnCount;
      const key = `stamps:${year}:${start}`;
      items.push({ type: 'stampRow', key, cells: cells.slice(start, end), isLastRow: end >= cells.length });
    }
  }
  return items;
}
