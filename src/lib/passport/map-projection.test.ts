import * as fc from 'fast-check';

import { projectCoordinates, WORLD_VIEWPORT } from './map-projection';

test('projects every longitude between Cape Horn and Svalbard into the viewport', () => {
  const property = fc.property(fc.integer({ min: -56, max: 81 }), fc.integer({ min: -180, max: 180 }), (lat, lng) => {
    const { x, y } = projectCoordinates({ lat, lng });
    const fractions = [(x - WORLD_VIEWPORT.x) / WORLD_VIEWPORT.width, (y - WORLD_VIEWPORT.y) / WORLD_VIEWPORT.height];
    return fractions.every((fraction) => fraction >= 0 && fraction <= 1);
  });

  fc.assert(property, { seed: 1 });
});

test('projects Tonga east of Fiji, across the antimeridian', () => {
  expect(projectCoordinates({ lat: -20, lng: -175 }).x).toBeGreaterThan(projectCoordinates({ lat: -20, lng: 178 }).x);
});
