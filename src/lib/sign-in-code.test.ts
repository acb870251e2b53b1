import { isCodeComplete } from './sign-in-code';

test.each(['AB2DEF4H', ' ab2d-ef4h\n', 'AB2D\u00a0EF4H', 'АВ2СЕК4Н'])('accepts %j as complete', (input) => {
  expect(isCodeComplete(input)).toBe(true);
});

test.each(['', '--------', 'AB2D-EF4', 'AB2DEF4H9'])('rejects %j', (input) => {
  expect(isCodeComplete(input)).toBe(false);
});
