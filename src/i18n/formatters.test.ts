import { ApiError } from '@/services/api/api-error';

import { formatters } from './formatters';
import { resolveLanguage } from './i18n';

test.each([
  ['en', 0.123, '120\u00a0m'],
  ['en', 0.998, '1\u00a0km'],
  ['en', 1.94, '1.9\u00a0km'],
  ['en', 1234.5, '1,235\u00a0km'],
  ['uk', 3.26, '3,3\u00a0км'],
])('formats in %s a distance of %d km as %s', (language, distanceKm, expected) => {
  expect(formatters[language].formatDistance(distanceKm)).toBe(expected);
});

test.each([
  ['day', '1 серпня 2021'],
  ['month', 'серпень 2021'],
  ['year', '2021'],
])('formats a Ukrainian date with %s precision as %s', (datePrecision, expected) => {
  expect(formatters.uk.formatVisitDate({ visitDate: '2021-08-01', datePrecision })).toBe(expected);
});

test('names a country in Ukrainian', () => {
  expect(formatters.uk.formatCountry('KH')).toBe('Камбоджа');
});

test('gives a general message for a problem code from a newer server', () => {
  expect(formatters.en.formatError(new ApiError('', { code: 'new_code' }))).toBe(
    'Something went wrong. Please try again.',
  );
});

test.each([
  [null, 'uk', 'uk'],
  [null, 'pl', 'en'],
  ['en', 'uk', 'en'],
])('resolves preference %s on a device in %s to %s', (preference, deviceLanguageCode, expected) => {
  expect(resolveLanguage(preference, deviceLanguageCode)).toBe(expected);
});
