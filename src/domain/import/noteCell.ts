import { getTimingHints } from './cells/timingText';
import { unescapeNote } from './copyFormat';
import type { Column } from './layout/columns';
import type { TableLayout } from './layout/tableLayouts';
import { getCellText, type SourceRow } from './sourceRow';
import { analyzeText, hasAnyConcept } from './vocabulary/textAnalysis';

/** Fixed-width exports pad text with these. */
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0e-\x1f]/g;

function isTimingLabel(text: string): boolean {
  const words = analyzeText(text);
  return !words.hasUnknownWords && !/\d/.test(text) && getTimingHints(words).timing !== undefined;
}

/** Unquoted commas spread a note in the last column over cells that have no heading. */
function joinOverflowCells({ cells }: SourceRow, startIndex: number): string {
  const blankIndex = cells.findIndex((cell, index) => index > startIndex && cell.trim() === '');
  return cells.slice(startIndex, blankIndex < 0 ? undefined : blankIndex).join();
}

export function readNote(row: SourceRow, column: Column, layout: TableLayout): string {
  if (layout.technicalIndexes) return unescapeNote(row.cells[column.index] ?? '');
  const text = getCellText(row, column);
  // OneTouch puts the timing under "Additional Notes".
  if (text === '' || (hasAnyConcept(column.words, 'additional') && isTimingLabel(text))) return '';
  const isLastColumn = column.index === layout.table.headings.length - 1;
  const note = isLastColumn ? joinOverflowCells(row, column.index) : text;
  return note.replace(CONTROL_CHARACTER_PATTERN, '').normalize('NFC').trim();
}
