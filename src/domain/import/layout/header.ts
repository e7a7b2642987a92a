import { range } from 'd3-array';
import { parseDate } from '../cells/dateText';
import { parseNumber } from '../cells/numberText';
import { getCellText, listFilledCells, type SourceRow } from '../sourceRow';
import { analyzeText, hasAnyConcept } from '../vocabulary/textAnalysis';

const LOOKAHEAD_ROW_COUNT = 4;

export function isDataCell(cell: string): boolean {
  const text = cell.trim();
  return text !== '' && (parseNumber(text) !== undefined || parseDate(text) !== undefined);
}

export function isTextRow(row: SourceRow | undefined): row is SourceRow {
  return row !== undefined && !row.cells.some(isDataCell);
}

function isDateHeading(cell: string): boolean {
  return hasAnyConcept(analyzeText(cell), 'date', 'day');
}

/** True when the row names a date column that the next rows fill. A side table may add data. */
export function hasDateHeading(rows: readonly SourceRow[], rowIndex: number): boolean {
  const cells = rows[rowIndex]?.cells ?? [];
  const firstDataIndex = cells.findIndex(isDataCell);
  const labels = firstDataIndex < 0 ? cells : cells.slice(0, firstDataIndex);
  if (labels.filter((label) => label.trim() !== '').length < 2) return false;
  const nextRows = rows.slice(rowIndex + 1, rowIndex + 1 + LOOKAHEAD_ROW_COUNT);
  return labels.some(
    (label, index) =>
      !/\d{4}/.test(label) &&
      isDateHeading(label) &&
      nextRows.some((row) => isDataCell(getCellText(row, { index }))),
  );
}

/** True for a row that can be half of a two-row header, unlike a title or "Name: Ann". */
export function isHeaderPart(row: SourceRow | undefined): row is SourceRow {
  if (!isTextRow(row) || row.cells.some((cell) => /:(?!\d\d)|\d{4}/.test(cell))) return false;
  const [firstCell = '', ...otherCells] = row.cells;
  return (
    !/\d/.test(firstCell) &&
    [listFilledCells(row).length > 1 ? firstCell : '', ...otherCells]
      .map(analyzeText)
      .some((words) => words.unit !== undefined || words.concepts.size > 0)
  );
}

/**
 * Joins a two-row header. A merged cell has its text in its first column only, so an upper label
 * also covers the following columns that have a lower label.
 */
export function joinHeaderRows(upperCells: string[], lowerCells: string[]): string[] {
  let groupLabel = '';
  return range(Math.max(upperCells.length, lowerCells.length)).map((index) => {
    const upperLabel = upperCells[index]?.trim() ?? '';
    const lowerLabel = lowerCells[index]?.trim() ?? '';
    if (upperLabel !== '' || lowerLabel === '') {
      groupLabel = isDateHeading(`${upperLabel} ${lowerLabel}`) ? '' : upperLabel;
    }
    return `${upperLabel || groupLabel} ${lowerLabel}`.trim();
  });
}
