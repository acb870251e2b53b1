import * as fc from 'fast-check';

import {
  fitCamera,
  focusCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  PIN_SPACING,
  projectPoint,
  REGION_ZOOM,
  unprojectOffset,
  wrapLongitude,
} from './map-camera';

const SIZE = { width: 390, height: 600 };
const SEEDED = { seed: 5 };
const FIJI = { lat: -17.8, lng: 178 };
const SAMOA = { lat: -13.8, lng: -172 };

function createDegrees(limit: number) {
  return fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
}

const anyPoint = fc.record({ lat: createDegrees(80), lng: createDegrees(180) });

test('unprojectOffset inverts projectPoint', () => {
  const property = fc.property(
    anyPoint,
    anyPoint,
    fc.integer({ min: MIN_ZOOM, max: MAX_ZOOM }),
    (center, point, zoom) => {
      const camera = { ...center, zoom };
      const actual = unprojectOffset(camera, projectPoint(camera, point));

      expect(actual.lat).toBeCloseTo(point.lat, 6);
      expect(wrapLongitude(actual.lng - point.lng)).toBeCloseTo(0, 6);
    },
  );
  fc.assert(property, SEEDED);
});

test('fitCamera shows every point of a region at any longitude', () => {
  const regionPoints = fc.array(fc.record({ lat: createDegrees(60), lng: createDegrees(50) }), { minLength: 1 });
  const property = fc.property(createDegrees(180), regionPoints, (centerLng, relativePoints) => {
    const points = relativePoints.map(({ lat, lng }) => ({ lat, lng: wrapLongitude(centerLng + lng) }));
    const camera = fitCamera(points, SIZE);

    for (const { x, y } of points.map((point) => projectPoint(camera, point))) {
      expect(Math.abs(x)).toBeLessThan(SIZE.width / 2);
      expect(Math.abs(y)).toBeLessThan(SIZE.height / 2);
    }
  });
  fc.assert(property, SEEDED);
});

test('fitCamera takes the short way across the antimeridian', () => {
  expect(fitCamera([FIJI, SAMOA], SIZE).lng).toBeCloseTo(-177);
});

test('fitCamera frames the larger group when the points cannot all fit', () => {
  const rome = { lat: 41.9, lng: 12.5 };

  expect(fitCamera([rome, FIJI, SAMOA], SIZE)).toEqual(fitCamera([FIJI, SAMOA], SIZE));
});

test('fitCamera stops at maxZoom for a single point', () => {
  expect(fitCamera([FIJI], SIZE, 12).zoom).toBe(12);
});

test.each([
  ['no points', []],
  [
    'both poles',
    [
      { lat: 90, lng: 0 },
      { lat: -90, lng: 0 },
    ],
  ],
])('fitCamera returns finite values for %s', (_, points) => {
  expect(Object.values(fitCamera(points, SIZE)).every(Number.isFinite)).toBe(true);
});

test('focusCamera separates the target from its nearest neighbor', () => {
  const neighbor = { lat: FIJI.lat, lng: FIJI.lng + 0.003 };

  const { x } = projectPoint(focusCamera(FIJI, [SAMOA, FIJI, neighbor]), neighbor);

  expect(x).toBeGreaterThanOrEqual(PIN_SPACING);
  expect(x).toBeLessThan(2 * PIN_SPACING);
});

test('focusCamera shows the region around an isolated target', () => {
  expect(focusCamera(FIJI, [FIJI, SAMOA])).toEqual({ ...FIJI, zoom: REGION_ZOOM });
});

test('focusCamera stops at MAX_ZOOM for identical coordinates', () => {
  expect(focusCamera(FIJI, [FIJI, { ...FIJI }]).zoom).toBe(MAX_ZOOM);
});
