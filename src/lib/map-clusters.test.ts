import * as fc from 'fast-check';

import { MAX_ZOOM, unprojectOffset } from './map-camera';
import { clusterPlaces, expandCluster } from './map-clusters';

const SIZE = { width: 390, height: 844 };

test('puts every visible place in exactly one cluster', () => {
  const anyCamera = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.oneof(fc.integer({ min: -180, max: 180 }), fc.constantFrom(-180, 179.999, 180)),
    zoom: fc.integer({ min: 20, max: MAX_ZOOM * 10 }).map((value) => value / 10),
  });
  const visibleOffset = fc.record({ x: fc.integer({ min: -195, max: 195 }), y: fc.integer({ min: -422, max: 422 }) });
  const property = fc.property(anyCamera, fc.array(visibleOffset, { size: 'medium' }), (camera, offsets) => {
    const places = offsets.map((offset, id) => ({ id, ...unprojectOffset(camera, offset) }));

    const clustered = clusterPlaces(places, camera, SIZE).flatMap((cluster) => cluster.places);

    expect(clustered.sort((first, second) => first.id - second.id)).toEqual(places);
  });
  fc.assert(property, { seed: 5 });
});

test('omits places far outside the view', () => {
  expect(clusterPlaces([{ lat: 41, lng: 29 }], { lat: 13, lng: 104, zoom: 6 }, SIZE)).toEqual([]);
});

test('keeps a single place at its exact coordinates', () => {
  const place = { lat: 13.44111, lng: 103.85861 };

  expect(clusterPlaces([place], { lat: 13, lng: 104, zoom: 6 }, SIZE)).toEqual([{ ...place, places: [place] }]);
});

test('merges neighbors across the antimeridian into a cluster between them', () => {
  const places = [
    { lat: 0, lng: 179.7 },
    { lat: 0, lng: -179.9 },
  ];

  const clusters = clusterPlaces(places, { lat: 0, lng: -178, zoom: 5 }, SIZE);

  expect(clusters).toEqual([{ lat: expect.closeTo(0), lng: expect.closeTo(179.9), places }]);
});

test.each([0, 0.0001, 0.01, 1])('expandCluster splits two places %f degrees apart', (lngDelta) => {
  const places = [
    { lat: 13, lng: 104 },
    { lat: 13, lng: 104 + lngDelta },
  ];
  const camera = { lat: 13, lng: 104, zoom: 4 };
  const [cluster] = clusterPlaces(places, camera, SIZE);

  expect(clusterPlaces(places, expandCluster(cluster, camera, SIZE), SIZE)).toHaveLength(2);
});
