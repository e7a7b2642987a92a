import { countWrappedLines } from '../lineWrapping';
import { FONT_SIZE } from './pageLayout';

// Widths in em, rounded up to cover the sans-serif fonts that a device may print with.
// The first matching pattern applies.
const CHARACTER_WIDTHS: [pattern: RegExp, widthInEm: number][] = [
  [/[ !',.:;Iijl]/, 0.3],
  [/[()/frt-]/, 0.4],
  [/[0-9a-ln-vx-zß-åç-ÿ]/, 0.58],
  [/[ABEFJ-LPSTVX-Z]/, 0.68],
  [/[CDHNRU]/, 0.74],
  [/[GOQw]/, 0.8],
  // Greek and Cyrillic lower case, without the wide letters.
  [/[α-χа-ез-лн-ух-чьэя]/, 0.65],
  // Combining accents, and the Indic viramas that occur most.
  [/[\u0300-\u036f]|\u094d|\u0bcd|\u0c4d|\u0ccd|\u0d4d/, 0],
  // Tamil and Malayalam vowel signs that join their letter, then their widest letters.
  [/[\u0bbe-\u0bc2]|[\u0d3e-\u0d43]/, 0.5],
  [/[ஆஊஔஞணனஷஸஹആഈഊഐഓഔഘഝഞഡഢണസഹ]|[\u0bca-\u0bcc]|[\u0d48-\u0d4c]/, 1.7],
  // The rest of the southern Indic scripts.
  [/[\u0b80-\u0d7f]/, 1.05],
  // Hebrew, Arabic, the northern Indic scripts and Thai.
  [/[\u0590-\u06ff]|[\u0900-\u0b7f]|[\u0e00-\u0e7f]/, 0.85],
  // The rest of Latin, Greek and Cyrillic, punctuation, our marks, Chinese, Japanese and Korean.
  [/[!-\u045f\u1e00-\u2030▲△✎\u3000-\ud7a3]/, 1.05],
];
const DEFAULT_WIDTH_IN_EM = 1.5;
const MAX_CHARACTER_WIDTH_IN_EM = 2;

const widthCache = new Map<string, number>();

function getCharacterWidthInEm(character: string): number {
  let width = widthCache.get(character);
  if (width === undefined) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    width = match?.[1] ?? DEFAULT_WIDTH_IN_EM;
    widthCache.set(character, width);
  }
  return width;
}

/** In points. Overestimates, because text cannot be measured before the device prints it. */
export function estimatePrintWidth(text: string, fontSize = FONT_SIZE): number {
  let widthInEm = 0;
  for (const character of text) widthInEm += getCharacterWidthInEm(character);
  return widthInEm * fontSize;
}

/** Overestimates the lines that one paragraph takes at `lineWidth` points. */
export function estimateLineCount(text: string, lineWidth: number, fontSize = FONT_SIZE): number {
  // A break between characters leaves up to one character's width unused.
  const brokenLineWidth = Math.max(fontSize, lineWidth - MAX_CHARACTER_WIDTH_IN_EM * fontSize);
  const measureText = (word: string): number => estimatePrintWidth(word, fontSize);
  return countWrappedLines(text, measureText, lineWidth, brokenLineWidth);
}
