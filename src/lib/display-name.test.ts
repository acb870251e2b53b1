import { isDisplayNameTooLong, normalizeDisplayName } from './display-name';

test('folds the whitespace and control characters of a pasted name', () => {
  expect(normalizeDisplayName(' Castle\r\n\u0000walker\t')).toBe('Castle walker');
});

test('treats a blank name as no name', () => {
  expect(normalizeDisplayName(' \u00a0')).toBeNull();
});

test.each([
  [50, false],
  [51, true],
])('counts %i emoji as that many characters', (length, expected) => {
  expect(isDisplayNameTooLong('🏰'.repeat(length))).toBe(expected);
});
