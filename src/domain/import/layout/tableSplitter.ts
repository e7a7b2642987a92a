import { listFilledCells, type SourceRow } from '../sourceRow';
import { hasDateHeading, isDataCell, isHeaderPart, isTextRow, joinHeaderRows } from './header';
import { parseTitlePeriod, type TitlePeriod } from './titlePeriod';

export interface TableRow extends SourceRow {
  period: TitlePeriod;
}

export interface Table {
  /** The sheet's name, and its first row if that is a single cell. */
  titles: string[];
  /** Empty when the table has no header. */
  headings: string[];
  rows: TableRow[];
}

// More rows than this above the first header are a table, not titles and export details.
const MAX_PREAMBLE_ROW_COUNT = 20;
const VALUE_PATTERN = /^\d{1,3}([.,]\d+)?( ?m\S+)?$/i;

function mayHoldReading({ cells }: SourceRow): boolean {
  const valueIndex = cells.findLastIndex((cell) => VALUE_PATTERN.test(cell.trim()));
  return valueIndex >= 0 && cells.some((cell, index) => index !== valueIndex && isDataCell(cell));
}

/** Splits one sheet into tables, one for each header. Call `visitRow` for every index in order. */
export class TableSplitter {
  readonly tables: Table[];
  private table: Table;
  private period: TitlePeriod;
  private maxFilledCount = 1;
  private dataColumnIndex = -1;
  private lowerHeaderRow: SourceRow | undefined;

  constructor(
    private readonly rows: readonly SourceRow[],
    sheetName: string,
  ) {
    const firstCells = rows.slice(0, 1).flatMap(listFilledCells);
    const titles = firstCells.length === 1 ? [sheetName, ...firstCells] : [sheetName];
    this.table = { titles, headings: [], rows: [] };
    this.tables = [this.table];
    this.period = parseTitlePeriod(sheetName) ?? {};
  }

  visitRow(row: SourceRow, rowIndex: number): void {
    if (row === this.lowerHeaderRow) return;
    const filledCells = listFilledCells(row);
    // Most rows have data where the previous one had, which spares them the slower checks.
    if (filledCells.length === 1 || !isDataCell(row.cells[this.dataColumnIndex] ?? '')) {
      this.dataColumnIndex = row.cells.findIndex(isDataCell);
      if (this.isHeader(rowIndex, filledCells.length)) {
        this.startTable(row, rowIndex);
        return;
      }
      const period = parseTitlePeriod(filledCells.join(' '));
      if (period) {
        this.period = { ...this.period, ...period };
        return;
      }
    }
    const hasData = this.dataColumnIndex >= 0;
    if (hasData) this.maxFilledCount = Math.max(this.maxFilledCount, filledCells.length);
    const { sheetName, rowNumber, cells } = row;
    this.table.rows.push({ sheetName, rowNumber, cells, period: this.period });
  }

  /** A header in unknown words is a row of text above data, and no narrower than earlier data. */
  private isHeader(rowIndex: number, filledCount: number): boolean {
    if (hasDateHeading(this.rows, rowIndex)) return true;
    const minFilledCount = this.isInPreamble() ? this.maxFilledCount : this.maxFilledCount + 1;
    const nextRow = this.rows[rowIndex + 1];
    return (
      filledCount >= Math.max(2, minFilledCount) &&
      isTextRow(this.rows[rowIndex]) &&
      nextRow !== undefined &&
      !isTextRow(nextRow)
    );
  }

  private isInPreamble(): boolean {
    return this.table.headings.length === 0 && this.table.rows.length <= MAX_PREAMBLE_ROW_COUNT;
  }

  private startTable(headerRow: SourceRow, rowIndex: number): void {
    const headings = this.readHeadings(headerRow, rowIndex);
    if (this.isInPreamble() && !this.table.rows.some(mayHoldReading)) this.tables.pop();
    this.table = { ...this.table, headings, rows: [] };
    this.tables.push(this.table);
    this.maxFilledCount = headings.filter((heading) => heading !== '').length;
  }

  /** Takes the other row of a two-row header out of the data. */
  private readHeadings(headerRow: SourceRow, rowIndex: number): string[] {
    const nextRow = this.rows[rowIndex + 1];
    if (isHeaderPart(nextRow)) {
      this.lowerHeaderRow = nextRow;
      return joinHeaderRows(headerRow.cells, nextRow.cells);
    }
    const previousRow = this.table.rows.at(-1);
    if (previousRow?.rowNumber === headerRow.rowNumber - 1 && isHeaderPart(previousRow)) {
      this.table.rows.pop();
      return joinHeaderRows(previousRow.cells, headerRow.cells);
    }
    return headerRow.cells.map((cell) => cell.trim());
  }
}
