import * as fc from 'fast-check';

import vectors from '../../test-vectors/nearby.json';
import { computeDistanceKm, findNearestPlaces } from './distance';

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.each(vectors.cases)('$name', ({ places, center, radiusKm, expected }) => {
  const results = findNearestPlaces(places, center, { radiusKm });

  expect(results.map(({ place, distanceKm }) => ({ id: place.id, distanceKm }))).toEqual(
    expected.map(({ id, distanceKm }) => ({ id, distanceKm: expect.closeTo(distanceKm, 2) })),
  );
});

test('caps the results at 50', () => {
  const places = Array.from({ length: 60 }, (_, index) => ({ lat: 0, lng: index / 1000 }));

  expect(findNearestPlaces(places, { lat: 0, lng: 0 }, { radiusKm: 100 })).toHaveLength(50);
});

test('measures half the circumference between any point and its antipode', () => {
  const property = fc.property(coordinates, ({ lat, lng }) => {
    expect(computeDistanceKm({ lat, lng }, { lat: -lat, lng: lng + 180 })).toBeCloseTo(20015.1, 0);
  });
  fc.assert(property, { seed: 1 });
});

test('returns the same distances as sorting every place', () => {
  const property = fc.property(
    fc.array(coordinates),
    coordinates,
    fc.integer({ min: 1, max: 6 }),
    (places, center, limit) => {
      const sortedDistances = places.map((place) => computeDistanceKm(center, place)).sort((a, b) => a - b);

      expect(findNearestPlaces(places, center, { limit }).map(({ distanceKm }) => distanceKm)).toEqual(
        sortedDistances.slice(0, limit),
      );
    },
  );
  fc.assert(property, { seed: 1 });
});
