import { MAX_MGDL, toValueText, type Unit } from '../domain/units';
import { fitValueSize, getValueWidthInEm, type Metrics } from './metrics';
import { BORDER_WIDTH, MIN_VALUE_SIZE } from './tokens';

// Rendered sizes at text scale 1, margins included.
const UNIT_WIDTHS: Record<Unit, number> = { mgdl: 72, mmol: 82 };
const WIDEST_CHIP_WIDTH = 138;
const CHIP_ROW_HEIGHT = 33;
const HORIZONTAL_PADDING = 10;
const NUMBER_ROW_HEIGHT_IN_EM = 1.32;
const NUMBER_TO_WINDOW_HEIGHT = 0.08;

export interface DisplayLayout {
  numberSize: { preferredSize: number; maxWidth: number };
  minHeight: number;
  horizontalPadding: number;
}

/**
 * Sizes the pinned display for the widest valid value and chip. Its height is then the same for
 * every value, so the keys never move under the user's finger.
 */
export function computeDisplayLayout(metrics: Metrics, unit: Unit): DisplayLayout {
  const { fullWidth, windowHeight, textScale } = metrics;
  const horizontalPadding = metrics.isSpacious ? metrics.gutter : HORIZONTAL_PADDING;
  const widestText = toValueText(MAX_MGDL, unit);
  const maxWidth =
    fullWidth - 2 * (horizontalPadding + BORDER_WIDTH) - UNIT_WIDTHS[unit] * textScale;
  const widthBesideChip = maxWidth - WIDEST_CHIP_WIDTH * textScale;
  const isChipBeside =
    widthBesideChip >= getValueWidthInEm(widestText) * MIN_VALUE_SIZE * textScale;

  const sizeForWindow = windowHeight * NUMBER_TO_WINDOW_HEIGHT * Math.min(textScale, 2);
  const preferredSize = fitValueSize(
    widestText,
    sizeForWindow,
    isChipBeside ? widthBesideChip : maxWidth,
  );
  const chipRowHeight = isChipBeside ? 0 : CHIP_ROW_HEIGHT * textScale;
  return {
    numberSize: { preferredSize, maxWidth },
    minHeight: Math.ceil(preferredSize * NUMBER_ROW_HEIGHT_IN_EM + chipRowHeight),
    horizontalPadding,
  };
}
