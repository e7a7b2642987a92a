import type { DisplayHeights } from './keypadLayout';
import { fitValueSize, getValueWidthInEm, type Metrics } from './metrics';
import { estimateTextHeight, estimateTextWidth, getLineHeight } from './textFit';
import { BORDER_WIDTH, MIN_TEXT_SIZE, MIN_VALUE_SIZE, SPACE } from './tokens';

export const DISPLAY_PADDING = 10;
export const NUMBER_ROW_HEIGHT_IN_EM = 1.25;
const NUMBER_TO_WINDOW_HEIGHT = 0.08;
// Height for a larger error text would come out of the keys.
const MAX_RESERVED_ERROR_SIZE = 28;
// A longer error opens a dialog where height is scarce, so that no field folds for its sake.
const MAX_REQUIRED_ERROR_HEIGHT = 3 * getLineHeight(MIN_TEXT_SIZE);
const MIN_NUMBER_ROW_HEIGHT = MIN_VALUE_SIZE * NUMBER_ROW_HEIGHT_IN_EM;

export interface Size {
  width: number;
  height: number;
}

/** The largest content of a display. Sizing for it keeps the keys still, whatever is shown. */
export interface DisplayContent {
  widestNumber: string;
  suffix: string;
  /** Shown beside the number or, failing that, below it. */
  accessorySize: Size;
  /** The accessory's narrowest form, if wrapping can keep it beside the number. */
  wrappedAccessorySize?: Size;
  /** Each can replace the number. */
  errorMessages: string[];
}

export interface DisplayLayout {
  /** The area inside the border and the padding. */
  contentBox: Size;
  numberSize: number;
  accessoryPosition: 'beside' | 'below' | 'hidden';
  accessoryBox: Size;
}

function getContentWidth(displayWidth: number): number {
  return displayWidth - 2 * (DISPLAY_PADDING + BORDER_WIDTH);
}

/** Lays out `content` with no limit on its height. */
function computeNaturalLayout(
  { widestNumber, suffix, accessorySize, wrappedAccessorySize = accessorySize }: DisplayContent,
  { textScale, bodyTextSize, windowHeight }: Metrics,
  displayWidth: number,
): { numberSize: number; accessoryBox: Size; isBeside: boolean } {
  const contentWidth = getContentWidth(displayWidth);
  const numberWidth = contentWidth - estimateTextWidth(suffix, bodyTextSize) - SPACE.sm;
  const spareWidth = numberWidth - getValueWidthInEm(widestNumber) * MIN_VALUE_SIZE * textScale;
  const isBeside = spareWidth >= wrappedAccessorySize.width;
  const accessoryBox =
    isBeside && accessorySize.width > spareWidth
      ? { width: spareWidth, height: wrappedAccessorySize.height }
      : { width: Math.min(accessorySize.width, contentWidth), height: accessorySize.height };
  const sizeForWindow =
    Math.max(MIN_VALUE_SIZE, windowHeight * NUMBER_TO_WINDOW_HEIGHT) * Math.min(textScale, 2);
  const maxNumberWidth = isBeside ? numberWidth - accessoryBox.width : numberWidth;
  const numberSize = fitValueSize(widestNumber, sizeForWindow, maxNumberWidth);
  return { numberSize, accessoryBox, isBeside };
}

export function computeDisplayHeights(
  content: DisplayContent,
  metrics: Metrics,
  displayWidth: number,
): DisplayHeights {
  const { numberSize, accessoryBox, isBeside } = computeNaturalLayout(
    content,
    metrics,
    displayWidth,
  );
  const getValueHeight = (fontSize: number): number => {
    const numberHeight = Math.ceil(fontSize * NUMBER_ROW_HEIGHT_IN_EM);
    return isBeside
      ? Math.max(numberHeight, accessoryBox.height)
      : numberHeight + SPACE.sm + accessoryBox.height;
  };
  const getErrorHeight = (fontSize: number): number =>
    Math.max(
      0,
      ...content.errorMessages.map((message) =>
        estimateTextHeight(message, fontSize, getContentWidth(displayWidth)),
      ),
    );
  const requiredErrorHeight = Math.min(getErrorHeight(MIN_TEXT_SIZE), MAX_REQUIRED_ERROR_HEIGHT);
  const preferredErrorHeight = getErrorHeight(
    Math.min(MAX_RESERVED_ERROR_SIZE, metrics.bodyTextSize),
  );
  return {
    requiredHeight:
      Math.max(getValueHeight(MIN_VALUE_SIZE), requiredErrorHeight) + 2 * BORDER_WIDTH,
    preferredHeight:
      Math.max(getValueHeight(numberSize), preferredErrorHeight) + 2 * BORDER_WIDTH + SPACE.md,
  };
}

export function computeDisplayLayout(
  content: DisplayContent,
  metrics: Metrics,
  display: Size,
): DisplayLayout {
  const { numberSize, accessoryBox, isBeside } = computeNaturalLayout(
    content,
    metrics,
    display.width,
  );
  const height = Math.max(MIN_NUMBER_ROW_HEIGHT, display.height - 2 * BORDER_WIDTH);
  const heightAboveAccessory = height - SPACE.sm - accessoryBox.height;
  const showsAccessory = isBeside
    ? accessoryBox.height <= height
    : heightAboveAccessory >= MIN_NUMBER_ROW_HEIGHT;
  const numberRowHeight = showsAccessory && !isBeside ? heightAboveAccessory : height;
  const shownPosition = isBeside ? 'beside' : 'below';
  return {
    contentBox: { width: getContentWidth(display.width), height },
    numberSize: Math.min(numberSize, Math.floor(numberRowHeight / NUMBER_ROW_HEIGHT_IN_EM)),
    accessoryPosition: showsAccessory ? shownPosition : 'hidden',
    accessoryBox,
  };
}
