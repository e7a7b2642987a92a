import { ImportError } from '../../domain/import/importError';
import type { SourceRow } from '../../domain/import/sourceRow';

export const MAX_FILE_MEGABYTES = 20;
/** Also the limit for the unpacked content of a workbook. */
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
// Only rows too short to hold a date and a value can exceed this within the size limit.
const MAX_ROW_COUNT = 1_500_000;
const MAX_COLUMN_COUNT = 1024;

export interface Sheet {
  name: string;
  rows: SourceRow[];
}

/** Appends the row unless it is blank. */
export function appendRow(rows: SourceRow[], row: SourceRow): void {
  if (row.cells.every((cell) => cell.trim() === '')) return;
  const hasTooManyColumns = row.cells.splice(MAX_COLUMN_COUNT).some((cell) => cell.trim() !== '');
  if (hasTooManyColumns || rows.length >= MAX_ROW_COUNT) throw new ImportError('notATable');
  rows.push(row);
}
