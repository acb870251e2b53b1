import type { components } from '@/services/api/schema.generated';

type Schemas = components['schemas'];

export type Backdrop = Schemas['Backdrop'];
export type Catalog = Schemas['Catalog'];
export type CatalogChapter = Schemas['CatalogChapter'];
export type CatalogCollection = Schemas['CatalogCollection'];
export type CatalogPlace = Schemas['CatalogPlace'];
export type Collection = Schemas['Collection'];
export type ContentImage = Schemas['Image'];
export type DatePrecision = Schemas['DatePrecision'];
export type Entitlement = Schemas['Entitlement'];
export type Language = Schemas['Language'];
export type LocalizedText = Schemas['LocalizedText'];
export type Place = Schemas['Place'];
export type PlaceKind = Schemas['PlaceKind'];
export type Problem = Schemas['Problem'];
export type ProblemCode = Schemas['ProblemCode'];
export type SavedPlace = Schemas['SavedPlace'];
export type Session = Schemas['Session'];
export type Source = Schemas['Source'];
export type SyncPage = Schemas['SyncPage'];
export type Tier = Schemas['Tier'];
export type User = Schemas['User'];
export type Visit = Schemas['Visit'];
export type VisitRecord = Schemas['VisitRecord'];

export interface Coordinates {
  lat: number;
  lng: number;
}

/** What the traveller enters about a visit, apart from its photo. */
export type VisitFields = Pick<Visit, 'visitDate' | 'datePrecision' | 'note' | 'verifiedByLocation'>;

/** A visit as screens show it: the server's copy with every queued change applied. */
export interface LocalVisit extends VisitFields, Pick<Visit, 'id' | 'placeId' | 'photoKey' | 'createdAt'> {
  isPending?: boolean;
}
