/** Latin letters that Unicode decomposition leaves whole, as people type them without the special key. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ґ: 'г',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’‘ʼʻʿʾ`´]/g;
const SEPARATORS = /[\s!-/:-@[-_{-~«»“”„–—·…]+/g;

export interface SearchEntry<Item> {
  item: Item;
  /** Normalized titles, each preceded by a line break and a space. */
  titles: string;
  /** Normalized titles and keywords, each word preceded by a space. */
  words: string;
}

type Terms = (string | null | undefined)[];

function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}

function joinTerms(terms: Terms): string {
  return terms.map((term) => (term ? `\n ${normalizeSearchText(term)}` : '')).join('');
}

export function createSearchEntry<Item>(item: Item, titleTerms: Terms, keywordTerms: Terms): SearchEntry<Item> {
  const titles = joinTerms(titleTerms);
  const abbreviations = / (saint|st) /.test(titles) ? ' saint st' : '';
  return { item, titles, words: titles + joinTerms(keywordTerms) + abbreviations };
}

/** Finds items in which every word of `query` starts a word. Title matches come before keyword matches. */
export function searchEntries<Item>(entries: readonly SearchEntry<Item>[], query: string): Item[] {
  const phrase = normalizeSearchText(query);
  if (!phrase) return [];

  const wordPrefixes = phrase.split(' ').map((word) => ` ${word}`);
  const titlePrefix = `\n ${phrase}`;
  const titlePhrase = ` ${phrase}`;
  const titlePrefixMatches: Item[] = [];
  const titleMatches: Item[] = [];
  const otherMatches: Item[] = [];

  for (const { item, titles, words } of entries) {
    if (!wordPrefixes.every((prefix) => words.includes(prefix))) continue;
    if (titles.includes(titlePrefix)) titlePrefixMatches.push(item);
    else if (titles.includes(titlePhrase)) titleMatches.push(item);
    else otherMatches.push(item);
  }
  return [...titlePrefixMatches, ...titleMatches, ...otherMatches];
}
