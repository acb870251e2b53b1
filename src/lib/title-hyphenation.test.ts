import { hyphenateTitle } from './title-hyphenation';

test.each([
  ['Кон|стан|ти|но|поль|ський іподром', 'uk', 390, 1],
  ['Hippodrome of Constantinople', 'en', 390, 1],
  ['Hippodrome of Con|stan|tino|ple', 'en', 320, 1],
  ['Hip|po|drome of Con|stan|tino|ple', 'en', 390, 2],
])('gives %s in %s at width %i and font scale %i', (expected, language, width, fontScale) => {
  const title = hyphenateTitle(expected.replaceAll('|', ''), language, { width, fontScale });

  expect(title.replaceAll('\u00ad', '|')).toBe(expected);
});
