import { getLineHeight } from './textFit';
import {
  BORDER_WIDTH,
  MIN_TARGET_SIZE,
  MIN_TEXT_SIZE,
  MIN_VALUE_SIZE,
  SPACE,
  SPACIOUS_TARGET_SIZE,
  TEXT_VARIANTS,
  type TextVariant,
} from './tokens';

const LARGE_TEXT_FACTOR = 1.2;
// Icons grow less than text, which needs the width more.
const MAX_ICON_SCALE = 1.5;
const MAX_FULL_KEY_SCALE = 1.5;
const FOOTER_TO_WINDOW_HEIGHT = 0.08;
// Screen widths, in points per unit of text scale.
const WIDTH_FOR_SYSTEM_SCALE = 190;
const WIDTH_FOR_LONGEST_WORD = 150;
const WIDTH_FOR_TWO_COLUMNS = 640;
const MAX_ONE_COLUMN_WIDTH = 680;
const MAX_TWO_COLUMN_WIDTH = 1040;
// Column widths, in points per unit of text scale.
export const WIDTH_FOR_ROWS = 280;
const WIDTH_FOR_ICONS = 330;
const SHORT_WINDOW_HEIGHT = 760;
const LANDSCAPE_PHONE_HEIGHT = 500;

export interface MetricsInput {
  width: number;
  height: number;
  systemTextScale: number;
  largeText: boolean;
}

export interface Metrics {
  textScale: number;
  iconScale: number;
  bodyTextSize: number;
  /** Height of one line of body text. */
  lineHeight: number;
  windowHeight: number;
  /** Height of a button with a one-line label. */
  controlHeight: number;
  /** Height of a screen's main action. */
  footerHeight: number;
  /** Horizontal margin of a screen, and padding of a card. */
  gutter: number;
  /** Distance between adjacent controls. */
  gap: number;
  isShort: boolean;
  isLandscapePhone: boolean;
  /** Two columns fit side by side. */
  isWide: boolean;
  /** The window is tall as well as wide. */
  isSpacious: boolean;
  /** Controls that share a row drop their decorative icons. */
  isNarrow: boolean;
  /** Rows become columns. */
  isStacked: boolean;
  /** Content width of a one-column screen. */
  readableWidth: number;
  /** Content width of a screen that has two columns when `isWide`. */
  fullWidth: number;
  /** Width of one column of such a screen. */
  columnWidth: number;
}

/** Follows the system up to 2x on any screen, and further while the longest word fits a line. */
function getTextScale({ width, height, systemTextScale, largeText }: MetricsInput): number {
  const shortSide = Math.min(width, height);
  const maxSystemScale = Math.max(2, shortSide / WIDTH_FOR_SYSTEM_SCALE);
  const systemScale = Math.max(1, Math.min(systemTextScale, maxSystemScale));
  if (!largeText) return systemScale;
  const maxLargeScale = Math.max(systemScale, shortSide / WIDTH_FOR_LONGEST_WORD);
  return Math.min(systemScale * LARGE_TEXT_FACTOR, maxLargeScale);
}

export function computeMetrics(input: MetricsInput): Metrics {
  const { width, height } = input;
  const textScale = getTextScale(input);
  const isShort = height < SHORT_WINDOW_HEIGHT;
  const isWide = width / textScale >= WIDTH_FOR_TWO_COLUMNS;
  const isSpacious = isWide && !isShort;
  const tallGutter = isSpacious ? SPACE.xl : SPACE.lg;
  const gutter = isShort ? SPACE.md : tallGutter;
  const readableWidth = Math.min(width - 2 * gutter, MAX_ONE_COLUMN_WIDTH * textScale);
  const fullWidth = isWide
    ? Math.min(width - 2 * gutter, MAX_TWO_COLUMN_WIDTH * textScale)
    : readableWidth;
  const columnWidth = isWide ? (fullWidth - gutter) / 2 : fullWidth;
  const bodyTextSize = scaleTextSize(MIN_TEXT_SIZE, textScale);
  const minButtonHeight = isSpacious ? SPACIOUS_TARGET_SIZE : MIN_TARGET_SIZE;
  return {
    textScale,
    iconScale: Math.min(textScale, MAX_ICON_SCALE),
    bodyTextSize,
    lineHeight: getLineHeight(bodyTextSize),
    windowHeight: height,
    controlHeight: Math.max(minButtonHeight, getControlHeight('label', textScale)),
    footerHeight: Math.max(
      minButtonHeight,
      getControlHeight('action', textScale),
      Math.round(height * FOOTER_TO_WINDOW_HEIGHT),
    ),
    gutter,
    gap: isShort ? 5 : gutter / 2,
    isShort,
    isLandscapePhone: height < Math.min(width, LANDSCAPE_PHONE_HEIGHT),
    isWide,
    isSpacious,
    isNarrow: columnWidth / textScale < WIDTH_FOR_ICONS,
    isStacked: columnWidth / textScale < WIDTH_FOR_ROWS,
    readableWidth,
    fullWidth,
    columnWidth,
  };
}

export function getCellWidth(rowWidth: number, columnCount: number, gap: number): number {
  return (rowWidth - (columnCount - 1) * gap) / columnCount;
}

/** Every variant gains the points that body text gains, so headings stay within the screen. */
export function scaleTextSize(baseSize: number, textScale: number): number {
  return Math.round(baseSize + MIN_TEXT_SIZE * (textScale - 1));
}

/** Returns the height of a bordered control that holds one line of `variant`. */
export function getControlHeight(variant: TextVariant, textScale: number): number {
  const lineHeight = getLineHeight(scaleTextSize(TEXT_VARIANTS[variant].size, textScale));
  return Math.max(MIN_TARGET_SIZE, lineHeight + 2 * BORDER_WIDTH);
}

/** With large text, the digits give up their extra size so that every key stays in view. */
export function getKeyVariant(textScale: number): TextVariant {
  return textScale > MAX_FULL_KEY_SCALE ? 'action' : 'key';
}

export const VALUE_TRACKING_IN_EM = -0.03;

/** Returns the width of `text` in extra-bold tabular figures, as a multiple of the font size. */
export function getValueWidthInEm(text: string): number {
  const separatorCount = text.match(/[.,:]/g)?.length ?? 0;
  return (
    (text.length - separatorCount) * 0.65 +
    separatorCount * 0.3 +
    (text.length - 1) * VALUE_TRACKING_IN_EM
  );
}

export function fitValueSize(text: string, preferredSize: number, maxWidth: number): number {
  const fittingSize = Math.min(preferredSize, maxWidth / getValueWidthInEm(text));
  return Math.max(MIN_VALUE_SIZE, Math.floor(fittingSize));
}
