/** A non-empty row of a file. */
export interface SourceRow {
  /** Set when the file has several sheets. */
  sheetName: string | undefined;
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

/** In the order that the user sees them: what may be a lost reading comes first. */
export const EXCLUSION_REASONS = [
  'unclearValue',
  'splitValue',
  'outOfRange',
  'otherUnit',
  'missingDate',
  'invalidDate',
  'invalidTime',
  'unclearTiming',
  'futureTime',
  'usualTimeAhead',
  'newerEdit',
  'repeatedRow',
  'otherPerson',
  'otherTable',
  'controlTest',
  'summary',
  'otherMeasurement',
  'missingValue',
  'sensorValue',
] as const;

export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

export interface Exclusion {
  row: SourceRow;
  reason: ExclusionReason;
  /** Set when only one value of the row is left out. */
  cellText?: string;
}

const PLACEHOLDER_PATTERN = /^([-–—_.?/]{1,9}|n\/?a|nan|null|none)$/i;

/** Returns the trimmed cell, or "" for a missing column or a placeholder such as "n/a". */
export function getCellText(row: SourceRow, column: { index: number } | undefined): string {
  const text = column && row.cells[column.index]?.trim();
  return !text || PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

export function listFilledCells(row: SourceRow): string[] {
  return row.cells.map((cell) => cell.trim()).filter((text) => text !== '');
}
