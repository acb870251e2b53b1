import { hasPremiumAccess } from './access';

const NOW = '2027-01-09T12:00:00Z';

test.each([
  ['active', '2027-01-09T12:00:01Z', true],
  ['grace', '2027-01-09T12:00:01Z', true],
  ['active', NOW, false],
  ['grace', '2027-01-08T12:00:00Z', false],
  ['expired', '2028-01-09T12:00:00Z', false],
  ['none', null, false],
])('status %s with expiresAt %s gives access: %s', (status, expiresAt, expected) => {
  expect(hasPremiumAccess({ status, expiresAt }, Date.parse(NOW))).toBe(expected);
});
