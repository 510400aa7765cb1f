/** Latin letters that Unicode normalization does not decompose. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ǝ: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ŧ: 't',
};
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const QUOTATION_MARKS = /['"`\u02b9-\u02bf\u2018-\u201f]/g;
const WORD_SEPARATORS = /[\s.,&()/\u2010-\u2015-]+/;

/** Splits `name` into lowercase words without accents or punctuation: "St. John’s" gives st, johns. */
export function foldName(name: string): string[] {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(QUOTATION_MARKS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => ASCII_BY_LETTER[character] ?? character)
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '');
}

/** Keys have no spaces, so "halong" equals "Ha Long" and "xi an" equals "Xi’an". */
export function toSearchKey(name: string): string {
  return foldName(name).join('');
}

export function isSameName(name: string, otherName: string): boolean {
  return toSearchKey(name) === toSearchKey(otherName);
}

/** Only ASCII letters and digits are indexed, so a key never contains a delimiter of the index. */
export function isSearchKey(text: string): boolean {
  return /^[a-z0-9]+$/.test(text);
}
