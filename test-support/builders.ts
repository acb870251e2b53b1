import type { CatalogCollection, Collection, Place, User, Visit } from '@/lib/types';

export function buildText(en: string, uk: string | null = `${en} (uk)`) {
  return { en, uk };
}

export function buildPlace(id: string, overrides: Partial<Place> = {}): Place {
  return {
    id,
    title: buildText(id),
    locality: null,
    date: buildText('c. 1200', 'бл. 1200'),
    country: 'KH',
    kind: 'tower-temple',
    backdrop: 'forest',
    lat: 13.44,
    lng: 103.86,
    tier: 'free',
    locked: false,
    retired: false,
    uncertainty: 'none',
    reconstructed: false,
    collectionId: 'khmer',
    thumbnail: null,
    role: buildText(`The role of ${id}.`),
    lookFor: buildText('The towers.'),
    uncertaintyNote: null,
    reconstructionNote: null,
    access: null,
    sources: [{ kind: 'secondary', citation: 'A survey', url: null }],
    images: [],
    ...overrides,
  };
}

/** `chapters` lists the place ids of each chapter. */
export function buildCollection(
  id: string,
  chapters: string[][],
  overrides: Partial<CatalogCollection> = {},
): Omit<Collection, 'places'> {
  return {
    id,
    tier: 'free',
    locked: false,
    title: buildText(id),
    era: buildText('802–1431', '802–1431'),
    region: buildText('Asia'),
    intro: buildText(`The intro of ${id}.`),
    hue: 158,
    coverPlaceId: chapters[0][0],
    coverImage: null,
    publishedAt: '2026-01-01T00:00:00Z',
    chapters: chapters.map((placeIds, index) => ({
      id: `${id}-${index + 1}`,
      title: buildText(`Part ${index + 1}`),
      summary: buildText('A summary.'),
      placeIds,
    })),
    ...overrides,
  };
}

/** A free collection with two chapters, and a premium one. */
export function buildCatalog() {
  const premium = { tier: 'premium', collectionId: 'byzantium', country: 'TR' } as const;
  return {
    collections: [
      buildCollection('khmer', [['angkor-wat', 'bayon'], ['koh-ker']], {
        title: buildText('The Khmer Empire', 'Кхмерська імперія'),
      }),
      buildCollection('byzantium', [['hagia-sophia']], { tier: 'premium', title: buildText('Byzantium', 'Візантія') }),
    ],
    places: [
      buildPlace('angkor-wat', { title: buildText('Angkor Wat', 'Ангкор-Ват'), lat: 13.4125, lng: 103.86667 }),
      buildPlace('bayon', { title: buildText('Bayon', 'Байон'), lat: 13.44111, lng: 103.85861 }),
      buildPlace('koh-ker', { title: buildText('Koh Ker', 'Кох-Кер'), lat: 13.78333, lng: 104.53333 }),
      buildPlace('hagia-sophia', {
        ...premium,
        title: buildText('Hagia Sophia', 'Свята Софія'),
        lat: 41.00833,
        lng: 28.98,
      }),
    ],
  };
}

export function buildVisit(placeId: string, overrides: Partial<Visit> = {}): Visit {
  return {
    id: crypto.randomUUID(),
    placeId,
    visitDate: '2025-03-12',
    datePrecision: 'day',
    note: null,
    photoKey: null,
    verifiedByLocation: false,
    createdAt: '2025-03-12T10:00:00Z',
    updatedAt: '2025-03-12T10:00:00Z',
    version: 1,
    deleted: false,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: crypto.randomUUID(),
    email: 'traveller@example.com',
    displayName: null,
    language: 'en',
    createdAt: '2025-01-01T00:00:00Z',
    entitlement: { premium: false, status: 'none', productId: null, expiresAt: null, willRenew: false },
    shareLink: null,
    ...overrides,
  };
}

export function buildSubscriber(expiresAt = '2999-01-01T00:00:00Z'): User {
  return buildUser({
    entitlement: { premium: true, status: 'active', productId: 'yearly', expiresAt, willRenew: true },
  });
}
