import { hyphenateSync as hyphenateEnglish } from 'hyphen/en-us';
import { hyphenateSync as hyphenateUkrainian } from 'hyphen/uk';

import type { Language } from './types';

const HYPHENATORS = { en: hyphenateEnglish, uk: hyphenateUkrainian };
/** The average width, in dp, of a letter in a row title. */
const LETTER_WIDTH = 11;
/** The narrowest title column is half of the window less these margins, in dp. */
const COLUMN_MARGINS = 40;

/** Puts soft hyphens into the words that may be wider than a line, which would otherwise break at any letter. */
export function hyphenateTitle(
  title: string,
  language: Language,
  { width, fontScale }: { width: number; fontScale: number },
): string {
  const lettersPerLine = Math.floor((width / 2 - COLUMN_MARGINS) / (LETTER_WIDTH * fontScale));
  return HYPHENATORS[language](title, { minWordLength: lettersPerLine + 1 });
}
