import type { DisplayHeights } from './keypadLayout';
import { fitValueSize, getValueWidthInEm, type Metrics } from './metrics';
import { estimateTextHeight, estimateTextWidth } from './textFit';
import { BORDER_WIDTH, MIN_TEXT_SIZE, MIN_VALUE_SIZE, SPACE } from './tokens';

export const DISPLAY_PADDING = 10;
const NUMBER_ROW_HEIGHT_IN_EM = 1.25;
const NUMBER_TO_WINDOW_HEIGHT = 0.08;
// Height for a larger error text would come out of the keys.
const MAX_RESERVED_ERROR_SIZE = 28;
const MIN_DISPLAY_HEIGHT = MIN_VALUE_SIZE * NUMBER_ROW_HEIGHT_IN_EM + 2 * BORDER_WIDTH;

interface Size {
  width: number;
  height: number;
}

/** The largest content of a display. Sizing for it keeps the keys still, whatever is shown. */
export interface DisplayContent {
  widestNumber: string;
  suffix: string;
  /** Shown beside the number or, failing that, below it. */
  accessorySize: Size;
  /** Each can replace the number. */
  errorMessages: string[];
}

export interface DisplayLayout {
  /** The area inside the border and the padding. */
  contentBox: Size;
  numberSize: number;
  accessoryPosition: 'beside' | 'below' | 'hidden';
}

function getContentWidth(displayWidth: number): number {
  return displayWidth - 2 * (DISPLAY_PADDING + BORDER_WIDTH);
}

/** Lays out `content` with no limit on its height. */
function computeNaturalLayout(
  { widestNumber, suffix, accessorySize }: DisplayContent,
  { textScale, bodyTextSize, windowHeight }: Metrics,
  displayWidth: number,
): { numberSize: number; accessoryRowHeight: number } {
  const suffixWidth = estimateTextWidth(suffix, bodyTextSize) + SPACE.sm;
  const numberWidth = getContentWidth(displayWidth) - suffixWidth;
  const widthBesideAccessory = numberWidth - accessorySize.width;
  const isBeside =
    widthBesideAccessory >= getValueWidthInEm(widestNumber) * MIN_VALUE_SIZE * textScale;
  const sizeForWindow =
    Math.max(MIN_VALUE_SIZE, windowHeight * NUMBER_TO_WINDOW_HEIGHT) * Math.min(textScale, 2);
  return {
    numberSize: fitValueSize(
      widestNumber,
      sizeForWindow,
      isBeside ? widthBesideAccessory : numberWidth,
    ),
    accessoryRowHeight: isBeside ? 0 : accessorySize.height + SPACE.sm,
  };
}

export function computeDisplayHeights(
  content: DisplayContent,
  metrics: Metrics,
  displayWidth: number,
): DisplayHeights {
  const { numberSize, accessoryRowHeight } = computeNaturalLayout(content, metrics, displayWidth);
  const getHeight = (fontSize: number, errorFontSize: number): number => {
    const errorHeights = content.errorMessages.map((message) =>
      estimateTextHeight(message, errorFontSize, getContentWidth(displayWidth)),
    );
    const numberHeight = Math.ceil(fontSize * NUMBER_ROW_HEIGHT_IN_EM) + accessoryRowHeight;
    return Math.max(numberHeight, ...errorHeights) + 2 * BORDER_WIDTH;
  };
  const preferredErrorSize = Math.min(MAX_RESERVED_ERROR_SIZE, metrics.bodyTextSize);
  return {
    requiredHeight: getHeight(MIN_VALUE_SIZE, MIN_TEXT_SIZE),
    preferredHeight: getHeight(numberSize, preferredErrorSize) + SPACE.md,
  };
}

export function computeDisplayLayout(
  content: DisplayContent,
  metrics: Metrics,
  display: Size,
): DisplayLayout {
  const { numberSize, accessoryRowHeight } = computeNaturalLayout(content, metrics, display.width);
  const height = Math.max(MIN_DISPLAY_HEIGHT, display.height) - 2 * BORDER_WIDTH;
  const fitsBelow = display.height >= MIN_DISPLAY_HEIGHT + accessoryRowHeight;
  const numberRowHeight = fitsBelow ? height - accessoryRowHeight : height;
  const wrappedPosition = fitsBelow ? 'below' : 'hidden';
  return {
    contentBox: { width: getContentWidth(display.width), height },
    numberSize: Math.min(numberSize, Math.floor(numberRowHeight / NUMBER_ROW_HEIGHT_IN_EM)),
    accessoryPosition: accessoryRowHeight === 0 ? 'beside' : wrappedPosition,
  };
}
