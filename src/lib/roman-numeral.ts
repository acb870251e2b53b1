const UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
const TENS = ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX', 'LXXX', 'XC'];

/** Formats the zero-based `chapterIndex` as a Roman numeral, from I to XCIX. */
export function formatChapterNumeral(chapterIndex: number): string {
  const chapterNumber = chapterIndex + 1;
  return `${TENS[Math.floor(chapterNumber / 10)]}${UNITS[chapterNumber % 10]}`;
}
