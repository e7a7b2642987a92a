import { TABLE_GAP } from './pageLayout';
import { toTableBlock, type Table } from './tableLayout';

const MIN_ROW_COUNT_BELOW_HEADING = 3;

function countFittingRows(table: Table, availableHeight: number): number {
  let height = toTableBlock({ ...table, rows: [] }).height;
  for (const [rowIndex, row] of table.rows.entries()) {
    height += row.height;
    if (height > availableHeight) return rowIndex;
  }
  return table.rows.length;
}

/** Returns the parts of `tables` on each page. A table follows the one before on the same page. */
export function paginateTables(tables: Table[], pageHeight: number): Table[][] {
  const pages: Table[][] = [];
  let currentPage: Table[] = [];
  let remainingHeight = 0;
  for (const table of tables) {
    let { rows } = table;
    while (rows.length > 0) {
      const smallestPart = { ...table, rows: rows.slice(0, MIN_ROW_COUNT_BELOW_HEADING) };
      if (toTableBlock(smallestPart).height > remainingHeight) {
        currentPage = [];
        pages.push(currentPage);
        remainingHeight = pageHeight;
      }
      // A row that is taller than a page gets a page of its own.
      const rowCount = Math.max(1, countFittingRows({ ...table, rows }, remainingHeight));
      const part = { ...table, rows: rows.slice(0, rowCount) };
      currentPage.push(part);
      remainingHeight -= toTableBlock(part).height + TABLE_GAP;
      rows = rows.slice(rowCount);
    }
  }
  return pages;
}
