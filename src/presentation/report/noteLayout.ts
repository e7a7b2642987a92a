import { sum } from 'd3-array';

// With more paragraphs than this, a row could be taller than a page.
const MAX_PARAGRAPH_COUNT = 12;

// Widths in em, rounded up to cover the sans-serif fonts that a device may print with.
const CHARACTER_WIDTHS: [pattern: RegExp, widthInEm: number][] = [
  [/[ !'(),./:;Ifijlrt-]/, 0.42],
  [/[0-9a-ln-vx-z]/, 0.64],
  // Greek and Cyrillic lower case, without the wide letters.
  [/[α-χа-ез-лн-ух-чьэя]/, 0.7],
  // Hebrew, Arabic, Devanagari and Thai.
  [/[\u0590-\u06ff]|[\u0900-\u097f]|[\u0e00-\u0e7f]/, 0.85],
  // The rest of Latin, Greek and Cyrillic, then Chinese, Japanese and Korean.
  [/[!-\u045f\u3000-\ud7a3]/, 1.1],
];
const DEFAULT_WIDTH_IN_EM = 1.5;

/** Splits `note` at its line breaks. Too many paragraphs are joined into one. */
export function splitParagraphs(note: string): string[] {
  const paragraphs = note.split(/\s*[\r\n]\s*/);
  return paragraphs.length > MAX_PARAGRAPH_COUNT ? [paragraphs.join(' ')] : paragraphs;
}

function estimateWidthInEm(text: string): number {
  return sum(text, (character) => {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return match?.[1] ?? DEFAULT_WIDTH_IN_EM;
  });
}

function countWrappedLines(paragraph: string, lineWidthInEm: number): number {
  const spaceWidth = estimateWidthInEm(' ');
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of paragraph.split(/[ \t]+/)) {
    const wordWidth = estimateWidthInEm(word);
    if (spaceWidth + wordWidth <= remainingWidth) {
      remainingWidth -= spaceWidth + wordWidth;
    } else if (wordWidth <= lineWidthInEm) {
      lineCount += 1;
      remainingWidth = lineWidthInEm - wordWidth;
    } else {
      // The word breaks between characters, which leaves up to one character's width unused.
      lineCount += Math.ceil(wordWidth / (lineWidthInEm - DEFAULT_WIDTH_IN_EM));
      remainingWidth = 0;
    }
  }
  return lineCount;
}

/** Overestimates, because text cannot be measured before the device prints it. */
export function estimateLineCount(note: string, lineWidthInEm: number): number {
  return sum(splitParagraphs(note), (paragraph) => countWrappedLines(paragraph, lineWidthInEm));
}
