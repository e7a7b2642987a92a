import { max, min, sum } from 'd3-array';
import { countWrappedLines } from './lineWrapping';
import { MIN_TEXT_SIZE } from './tokens';

const LINE_HEIGHT_RATIO = 1.25;
// Advance widths in em, rounded up from Figtree's heaviest bundled weight.
const CHARACTER_WIDTHS: [characters: string, widthInEm: number][] = [
  [' \u00a0’', 0.24],
  ['.,:!Iijlíìîï', 0.3],
  ['()-frtł', 0.41],
  ['/szśźż', 0.48],
  ['?aceknuvxáàâãäąçćéèêëęñńúùûü', 0.57],
  ['ACDGHKNOQUVXYÁÀÄÓÖÚÜ', 0.79],
  ['%Mmw', 0.88],
  ['W', 1],
];
const WIDTH_BY_CHARACTER = new Map(
  CHARACTER_WIDTHS.flatMap(([characters, widthInEm]) =>
    Array.from(characters, (character) => [character, widthInEm] as const),
  ),
);
const DEFAULT_WIDTH_IN_EM = 0.63;
const MAX_OVERESTIMATE = 1.2;
// A line may break at a space, after a hyphen, and between ideographs.
const WORD_PATTERN = /[^ \n\u3000-\uffff-]+-?/g;

export interface TextBox {
  width: number;
  /** Undefined allows no wrapping, and the height of one line at the preferred size. */
  height?: number;
}

export function getLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * LINE_HEIGHT_RATIO);
}

/** Overestimates slightly. It lets a screen choose its layout without a measuring pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    fontSize * sum(text, (character) => WIDTH_BY_CHARACTER.get(character) ?? DEFAULT_WIDTH_IN_EM)
  );
}

function listWordWidthsInEm(text: string): number[] {
  return (text.match(WORD_PATTERN) ?? []).map((word) => estimateTextWidth(word, 1));
}

/** Returns the narrowest line that breaks no word of `texts`. */
export function estimateMinLineWidth(texts: readonly string[], fontSize = MIN_TEXT_SIZE): number {
  return fontSize * (max(texts.flatMap(listWordWidthsInEm)) ?? 0);
}

/** Shrinks `preferredSize` until each word fits a line, ignoring words that fit at no allowed size. */
export function fitLongestWord(text: string, preferredSize: number, lineWidth: number): number {
  // No character is wider than 1 em, so most text needs no measuring.
  if (preferredSize === MIN_TEXT_SIZE || text.length * preferredSize <= lineWidth) {
    return preferredSize;
  }
  const fittingSizes = listWordWidthsInEm(text).map((width) => Math.floor(lineWidth / width));
  const reachableSizes = fittingSizes.filter((size) => size >= MIN_TEXT_SIZE / MAX_OVERESTIMATE);
  return Math.max(MIN_TEXT_SIZE, Math.min(preferredSize, min(reachableSizes) ?? preferredSize));
}

export function estimateTextHeight(text: string, fontSize: number, lineWidth: number): number {
  const lineCount = sum(text.split('\n'), (paragraph) =>
    countWrappedLines(paragraph, (part) => estimateTextWidth(part, fontSize), lineWidth),
  );
  return lineCount * getLineHeight(fontSize);
}

/** Returns the largest size, from `preferredSize` down to the minimum, at which `text` fits. */
export function fitTextSize(text: string, preferredSize: number, box: TextBox): number {
  const { width, height = getLineHeight(preferredSize) } = box;
  const unbreakableParts =
    box.height === undefined ? text.split('\n') : (text.match(WORD_PATTERN) ?? [text]);
  const widestInEm = Math.max(...unbreakableParts.map((part) => estimateTextWidth(part, 1)));
  let fontSize = Math.min(preferredSize, Math.floor(width / widestInEm));
  while (fontSize > MIN_TEXT_SIZE && estimateTextHeight(text, fontSize, width) > height) {
    fontSize -= 1;
  }
  return Math.max(MIN_TEXT_SIZE, fontSize);
}
