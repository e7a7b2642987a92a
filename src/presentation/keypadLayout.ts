import {
  getCellWidth,
  getControlHeight,
  getKeyVariant,
  WIDTH_FOR_ROWS,
  type Metrics,
} from './metrics';

// Two rows of choices and one row of further buttons.
const PAIRED_FIELD_ROW_COUNT = 3;
const UNFOLDED_ROW_COUNT = 4;

/**
 * `column` stacks the display, the fields and the keypad. `twoColumns` puts the fields beside the
 * keypad. `landscape` puts them beside the display, above a keypad of two rows.
 */
export type KeypadArrangement = 'column' | 'twoColumns' | 'landscape';

export interface DisplayHeights {
  /** Fields fold, down to one row, until the display has this height. */
  requiredHeight: number;
  preferredHeight: number;
}

export interface KeypadLayout {
  arrangement: KeypadArrangement;
  display: { width: number; height: number };
  fieldWidth: number;
  /** The rows of controls that fit with the keypad in view. 1 when two labels do not fit a row. */
  fieldRowCount: number;
}

function getArrangement(metrics: Metrics, frameHeight: number): KeypadArrangement {
  if (metrics.isWide && !metrics.isLandscapePhone) return 'twoColumns';
  return metrics.fullWidth > frameHeight ? 'landscape' : 'column';
}

/** Divides `frameHeight` so that the display, every key and the footer need no scrolling. */
export function computeKeypadLayout(
  metrics: Metrics,
  frameHeight: number,
  getDisplayHeights: (displayWidth: number) => DisplayHeights,
  minChoiceWidth: number,
): KeypadLayout {
  const { gap, textScale, fullWidth, controlHeight, footerHeight } = metrics;
  const arrangement = getArrangement(metrics, frameHeight);
  const fieldWidth =
    arrangement === 'landscape' ? getCellWidth(fullWidth, 2, gap) : metrics.columnWidth;
  const width = arrangement === 'landscape' ? fieldWidth : fullWidth;
  const { requiredHeight, preferredHeight } = getDisplayHeights(width);

  // Each row's pitch includes the gap above it.
  const fieldPitch = controlHeight + gap;
  const keyPitch = getControlHeight(getKeyVariant(textScale), textScale) + gap;
  const keypadHeight = keyPitch * (arrangement === 'landscape' ? 2 : 4);
  const bodyHeight = frameHeight - controlHeight - footerHeight - 2 * gap;
  const heightAboveKeypad = bodyHeight - keypadHeight;

  const fittingRowCount = {
    column: Math.min(PAIRED_FIELD_ROW_COUNT, (heightAboveKeypad - requiredHeight) / fieldPitch),
    twoColumns: (bodyHeight - preferredHeight) / fieldPitch,
    landscape: Math.min(PAIRED_FIELD_ROW_COUNT, (heightAboveKeypad + gap) / fieldPitch),
  }[arrangement];
  const fitsTwoLabels =
    fieldWidth / textScale >= WIDTH_FOR_ROWS && getCellWidth(fieldWidth, 2, gap) >= minChoiceWidth;
  const fieldRowCount = fitsTwoLabels ? Math.max(1, Math.floor(fittingRowCount)) : 1;

  const fieldsHeight = arrangement === 'column' ? fieldRowCount * fieldPitch : 0;
  // A folded field opens as a list. If it ends above the keypad, no key returns under the finger.
  const isFolded = arrangement === 'column' && fieldRowCount === 1;
  const listHeight = isFolded ? (UNFOLDED_ROW_COUNT - 1) * fieldPitch : 0;
  const wantedHeight = Math.max(preferredHeight, listHeight);
  const height = Math.floor(Math.min(wantedHeight, heightAboveKeypad - fieldsHeight));
  return { arrangement, display: { width, height }, fieldWidth, fieldRowCount };
}
