import * as fc from 'fast-check';

import { buildVisit } from '../../../test-support/builders';
import { sortLatestFirst } from './visit-order';

test('orders any visits by date and then by creation time, latest first', () => {
  const timestamp = fc
    .date({ min: new Date('2024-12-28'), max: new Date('2025-01-04'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const visit = fc
    .tuple(timestamp, timestamp)
    .map(([visitedAt, createdAt]) => buildVisit('bayon', { visitDate: visitedAt.slice(0, 10), createdAt }));
  const getSortKey = ({ visitDate, createdAt }) => visitDate + createdAt;

  const property = fc.property(fc.array(visit), (visits) => {
    expect(sortLatestFirst(visits).map(getSortKey)).toEqual(visits.map(getSortKey).sort().reverse());
  });

  fc.assert(property, { seed: 1 });
});

test('puts a visit known by month or year after the dated visits of that period', () => {
  const visits = ['month', 'day', 'year'].map((datePrecision) =>
    buildVisit('bayon', { visitDate: '2009-01-01', datePrecision }),
  );

  expect(sortLatestFirst(visits).map((visit) => visit.datePrecision)).toEqual(['day', 'month', 'year']);
});
