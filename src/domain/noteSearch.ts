/** A run of a note's text. Joined in order, the segments give the note unchanged. */
export interface NoteSegment {
  text: string;
  isMarked: boolean;
}

// Keyboards differ in the character that they insert for an apostrophe.
const APOSTROPHE_PATTERN = /['’‘ʼ`´′]/g;
// Combining accents, the soft hyphen, zero-width characters and the emoji variation selector.
const IGNORED_PATTERN = /[\u0300-\u036f]|[\u00ad\u200b-\u200f]|\ufe0f/g;
// These letters have no Unicode decomposition.
const LETTER_FOLDS: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', Æ: 'AE', Œ: 'OE', ẞ: 'SS' };
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');
const THOUSANDS_SEPARATOR_PATTERN = /(?<=[1-9]\d{0,2})[.,](?=\d{3}(?!\d))/g;
const DECIMAL_COMMA_PATTERN = /(?<=\d),(?=\d)/g;
// Punctuation between two digits belongs to the number: "2.5" must not match "25".
const SEPARATOR_PATTERN = /\+|(?<!\d)\p{P}|\p{P}(?!\d)/gu;
// Folding only changes the case of the rest, and Hermes matches \p{P} slowly.
const FOLDABLE_RUN_PATTERN = /[^A-Za-z ]+/g;
// Includes inner punctuation, as in "doctor's" and "check-up".
const WORD_PATTERN = /([^\s\p{P}]+(?:\p{P}+[^\s\p{P}]+)*)/u;

/** Upper case also folds "ß", dotless "ı" and final sigma, which lower case does not. */
function foldText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .replace(IGNORED_PATTERN, '')
    .toUpperCase()
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(THOUSANDS_SEPARATOR_PATTERN, '')
    .replace(DECIMAL_COMMA_PATTERN, '.');
}

/** Punctuation only separates terms, unless `query` has nothing else, as with "?". */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).replace(SEPARATOR_PATTERN, ' ').match(/\S+/g) ?? query.match(/\S+/g) ?? [];
}

/**
 * Returns the text in which a search term is looked up. The copy without punctuation lets
 * "checkup" match "check-up", and the original serves a query of punctuation alone.
 */
export function toSearchText(text: string): string {
  const foldedText = text
    .replace(FOLDABLE_RUN_PATTERN, (run) => foldText(run).replace(SEPARATOR_PATTERN, ''))
    .toUpperCase();
  return `${foldedText} ${text}`;
}

/** Splits `note` into words and the text between them, and marks those that match `query`. */
export function segmentNote(note: string, query: string): NoteSegment[] {
  const terms = parseSearchTerms(query);
  return note
    .split(WORD_PATTERN)
    .filter((text) => text !== '')
    .map((text) => {
      const searchText = toSearchText(text);
      return { text, isMarked: terms.some((term) => searchText.includes(term)) };
    });
}
