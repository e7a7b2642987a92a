import type { Reading } from '../../domain/reading';
import type { Timeline } from '../../domain/timeline';
import type { PageSize } from '../../services/reportExporter';
import { estimateLineCount } from './noteLayout';
import {
  CELL_PADDING,
  FONT_SIZE,
  FOOTER_HEIGHT,
  getContentSize,
  getNoteWidth,
  LINE_HEIGHT,
  OVERVIEW_HEIGHT,
  RULE_WIDTH,
  TABLE_HEAD_HEIGHT,
} from './pageLayout';

function estimateRowHeight({ note }: Reading, pageSize: PageSize): number {
  const lineCount = note ? estimateLineCount(note, getNoteWidth(pageSize) / FONT_SIZE) : 1;
  return lineCount * LINE_HEIGHT + 2 * CELL_PADDING.vertical + RULE_WIDTH;
}

/** Returns the rows of each page. The first page has none if the overview leaves too little height. */
export function paginateReadings(readings: Timeline, pageSize: PageSize): Timeline[] {
  const bodyHeight = getContentSize(pageSize).height - TABLE_HEAD_HEIGHT - FOOTER_HEIGHT;
  let currentPage: Reading[] = [];
  let remainingHeight = bodyHeight - OVERVIEW_HEIGHT;
  const pages = [currentPage];
  for (const reading of readings) {
    const rowHeight = estimateRowHeight(reading, pageSize);
    if (rowHeight > remainingHeight) {
      currentPage = [];
      remainingHeight = bodyHeight;
      pages.push(currentPage);
    }
    currentPage.push(reading);
    remainingHeight -= rowHeight;
  }
  return pages;
}
