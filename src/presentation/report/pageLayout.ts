import { sum } from 'd3-array';
import type { PageSize } from '../../services/reportExporter';

// Every length is in points. The style sheet and the paginator both read these values.
export const PAGE_MARGIN = 36;
export const FONT_SIZE = 10;
export const LINE_HEIGHT = 13;
export const CELL_PADDING = { horizontal: 4, vertical: 2 };
export const RULE_WIDTH = 0.75;
export const TABLE_HEAD_HEIGHT = 21;
export const FOOTER_HEIGHT = 24;
/** The header, summary and chart on the first page. */
export const OVERVIEW_HEIGHT = 470;
/** The note column takes the remaining width. */
export const COLUMN_WIDTHS = { date: 78, time: 56, timing: 70, value: 46, category: 88 };

const LETTER: PageSize = { width: 612, height: 792 };
const A4: PageSize = { width: 595, height: 842 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

export function getContentSize({ width, height }: PageSize): PageSize {
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN };
}

export function getNoteWidth(pageSize: PageSize): number {
  const columnWidth = getContentSize(pageSize).width - sum(Object.values(COLUMN_WIDTHS));
  return columnWidth - 2 * CELL_PADDING.horizontal;
}
