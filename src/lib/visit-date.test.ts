import { findDateError, truncateDate } from './visit-date';

test.each([
  ['2026-03-15', null],
  ['2026-03-16', 'date_in_future'],
  ['1900-01-01', null],
  ['1899-12-31', 'date_too_early'],
])('on 15 March 2026, the date %s has the error %s', (visitDate, expectedError) => {
  expect(findDateError(visitDate, '2026-03-15')).toBe(expectedError);
});

test.each([
  ['day', '2024-02-29'],
  ['month', '2024-02-01'],
  ['year', '2024-01-01'],
] as const)('stores %s precision as %s', (precision, expectedDate) => {
  expect(truncateDate('2024-02-29', precision)).toBe(expectedDate);
});
