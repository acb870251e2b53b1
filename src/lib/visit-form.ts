import type { Rejection } from '@/services/sync/operations';

import type { DatePrecision, LocalVisit, VisitFields } from './types';
import { truncateDate } from './visit-date';

export const MAX_NOTE_LENGTH = 1000;
export const VERIFICATION_RADIUS_KM = 0.5;

/** A photo that the account already holds, or a picked one that is still in the system's cache. */
export type FormPhoto = { key: string } | { uri: string };

export interface VisitFormValues {
  /** Keeps its day under a coarser `datePrecision`, so that switching back restores it. */
  date: string;
  datePrecision: DatePrecision;
  /** The date on which a location fix confirmed the visit. */
  verifiedDate: string | null;
  note: string;
  photo: FormPhoto | null;
}

/** The route parameters that identify a form. */
export interface VisitFormTarget {
  placeId: string;
  visitId?: string;
  rejectionId?: string;
}

export interface VisitForm {
  target: VisitFormTarget;
  /** The edited visit as it was when the form opened; null for a new visit. */
  base: LocalVisit | null;
  initialValues: VisitFormValues;
  values: VisitFormValues;
  /** True from opening the camera or the library until its photo is ready. */
  isAwaitingPhoto: boolean;
  /** What Save was about to queue. After a kill, it tells whether the form was already saved. */
  submittedVisit?: VisitFields & Pick<LocalVisit, 'id' | 'photoKey'>;
}

interface FormSources {
  visitById: ReadonlyMap<string, LocalVisit>;
  rejections: readonly Rejection[];
}

function toFormValues({ visitDate, datePrecision, verifiedByLocation, note, photoKey }: LocalVisit): VisitFormValues {
  return {
    date: visitDate,
    datePrecision,
    verifiedDate: verifiedByLocation ? visitDate : null,
    note: note ?? '',
    photo: photoKey ? { key: photoKey } : null,
  };
}

/** A rejected photo change contributes only its photo. Any other draft never removes the photo of `visit`. */
function mergeDraft(kind: Rejection['kind'], draft: LocalVisit, visit: LocalVisit | null): LocalVisit {
  if (!visit) return draft;
  if (kind === 'setPhoto') return { ...visit, photoKey: draft.photoKey };
  return { ...draft, photoKey: draft.photoKey ?? visit.photoKey };
}

/** Returns null when `target` names a visit or a draft that does not exist. */
export function createVisitForm(target: VisitFormTarget, sources: FormSources, today: string): VisitForm | null {
  function createForm(base: LocalVisit | null, values: VisitFormValues): VisitForm {
    return { target, base, initialValues: values, values, isAwaitingPhoto: false };
  }

  if (target.rejectionId) {
    const rejection = sources.rejections.find(({ id }) => id === target.rejectionId);
    if (!rejection?.draft) return null;
    const visit = sources.visitById.get(rejection.draft.id) ?? null;
    return createForm(visit, toFormValues(mergeDraft(rejection.kind, rejection.draft, visit)));
  }
  if (target.visitId) {
    const visit = sources.visitById.get(target.visitId);
    return visit ? createForm(visit, toFormValues(visit)) : null;
  }
  return createForm(null, { date: today, datePrecision: 'day', verifiedDate: null, note: '', photo: null });
}

export function hasUnsavedChanges({ values, initialValues }: VisitForm): boolean {
  return JSON.stringify(values) !== JSON.stringify(initialValues);
}

/** Moving a visit away from its `verifiedDate` drops the verification. */
export function toVisitFields({ date, datePrecision, verifiedDate, note }: VisitFormValues): VisitFields {
  return {
    visitDate: truncateDate(date, datePrecision),
    datePrecision,
    note: note.trim() || null,
    verifiedByLocation: datePrecision === 'day' && date === verifiedDate,
  };
}

/** Counts the Unicode code points that would be saved, as the server does. */
export function countNoteLength(note: string): number {
  return [...note.trim()].length;
}

/** Whether a visit other than `editedVisitId` has the date and precision of `fields`. */
export function hasDuplicateDate(visits: readonly LocalVisit[], fields: VisitFields, editedVisitId?: string): boolean {
  return visits.some(
    ({ id, visitDate, datePrecision }) =>
      id !== editedVisitId && visitDate === fields.visitDate && datePrecision === fields.datePrecision,
  );
}

/** How long after logging a past visit the user is probably still entering the same trip. */
const PAST_TRIP_WINDOW_MS = 60 * 60_000;

/** Finds the visit logged last, if it was logged within the hour before `now` and is dated before `today`. */
export function findRecentPastVisit(visits: Iterable<LocalVisit>, today: string, now: number): LocalVisit | undefined {
  let lastVisit: LocalVisit | undefined;
  for (const visit of visits) {
    if (!lastVisit || visit.createdAt > lastVisit.createdAt) lastVisit = visit;
  }
  if (!lastVisit || now - Date.parse(lastVisit.createdAt) > PAST_TRIP_WINDOW_MS) return undefined;
  return lastVisit.visitDate < today ? lastVisit : undefined;
}
