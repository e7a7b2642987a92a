import { useAppearance } from '../../context/appearance';

// Window heights, in points per unit of text scale.
const MIN_REGULAR_HEIGHT = 440;
const MIN_HEIGHT_FOR_TWO_FOOTER_ROWS = 300;

interface HistoryLayout {
  /** The selected reading is shown beside the list. */
  hasReadingPane: boolean;
  listWidth: number;
  /** Few lines of text fit the window, so whatever is pinned shrinks to leave room for rows. */
  isCompact: boolean;
  /** Without room for both, the Undo banner replaces the toolbar until it is closed. */
  fitsUndoAndToolbar: boolean;
}

export function useHistoryLayout(): HistoryLayout {
  const { isWide, isLandscapePhone, columnWidth, readableWidth, windowHeight, textScale } =
    useAppearance();
  const hasReadingPane = isWide && !isLandscapePhone;
  return {
    hasReadingPane,
    listWidth: hasReadingPane ? columnWidth : readableWidth,
    isCompact: windowHeight / textScale < MIN_REGULAR_HEIGHT,
    fitsUndoAndToolbar: windowHeight / textScale >= MIN_HEIGHT_FOR_TWO_FOOTER_ROWS,
  };
}
