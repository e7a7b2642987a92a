import type { PageSize } from '../../services/reportExporter';
import type { Formatter } from '../formatter';

// Every length is in points. The style sheet and the height estimates both read these values.
export const PAGE_MARGIN = 36;
export const FONT_SIZE = 10;
export const SMALL_FONT_SIZE = 8.5;
export const TABLE_HEAD_FONT_SIZE = 9;
export const HEADING_FONT_SIZE = 11;
export const LINE_HEIGHT = 13;
export const TITLE_FONT_SIZE = 19;
export const TITLE_LINE_HEIGHT = 24;
export const FIGURE_FONT_SIZE = 17;
export const FIGURE_LINE_HEIGHT = 20;
export const CELL_PADDING = { horizontal: 4, vertical: 1.5 };
export const TILE_PADDING = { horizontal: 9, vertical: 6 };
export const VALUE_PADDING = 3;
export const RULE_WIDTH = 0.75;
export const BLOCK_GAP = 8;
export const HEADING_GAP = 5;
export const TABLE_GAP = 18;
/** Bold text is as wide as regular text that is this much larger. */
export const BOLD_WIDTH_FACTOR = 1.1;

const LETTER: PageSize = { width: 612, height: 792 };
const A4: PageSize = { width: 595, height: 842 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export interface LayoutContext {
  formatter: Formatter;
  /** The width between the margins. */
  width: number;
}

/** A full-width part of a page. Rendering is deferred, because a page count needs only heights. */
export interface Block {
  /** An upper estimate. */
  height: number;
  renderHtml: () => string;
}

export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

export function getContentSize({ width, height }: PageSize): PageSize {
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN };
}
