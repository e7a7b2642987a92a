import { sum } from 'd3-array';
import { escape } from 'html-escaper';
import type { Reading } from '../../domain/reading';
import type { Formatter } from '../formatter';
import { describeOriginTime } from '../readingDescriptions';
import type { Block, LayoutContext } from './pageLayout';
import type { ReadingColumns } from './readingColumns';
import { countCellLines, getRowHeight } from './tableLayout';
import { stackBlocks } from './textBlocks';

// With more paragraphs than this, a row could be taller than a page.
const MAX_PARAGRAPH_COUNT = 12;

/** Splits `note` at its line breaks. Too many paragraphs are joined into one. */
function splitParagraphs(note: string): string[] {
  const paragraphs = note.split(/[\r\n]/).filter((paragraph) => paragraph.trim() !== '');
  return paragraphs.length > MAX_PARAGRAPH_COUNT ? [paragraphs.join(' ')] : paragraphs;
}

function countNoteLines(note: string, columnWidth: number): number {
  return sum(splitParagraphs(note), (paragraph) => countCellLines(paragraph, columnWidth));
}

function renderNoteCell(note: string, columnCount: number): string {
  const html = splitParagraphs(note).map(escape).join('<br>');
  return `<td class="note" dir="auto" colspan="${columnCount}">${html}</td>`;
}

function createDetailRow(lineCount: number, renderCell: () => string): Block {
  return {
    height: getRowHeight(lineCount),
    renderHtml: () => `<tr class="detail">${renderCell()}</tr>`,
  };
}

function createMainRow(reading: Reading, note: string | undefined, columns: ReadingColumns): Block {
  const noteLineCount = note ? countNoteLines(note, columns.noteWidth) : 1;
  return {
    height: getRowHeight(Math.max(columns.lineCount, noteLineCount)),
    renderHtml: () =>
      `<tr>${columns.renderCells(reading)}${note ? renderNoteCell(note, 1) : '<td></td>'}</tr>`,
  };
}

/** Returns undefined for a short note, which takes no more height in its own column. */
function createNoteRow(
  note: string,
  { columns, noteWidth }: ReadingColumns,
  pageWidth: number,
): Block | undefined {
  const lineCount = countNoteLines(note, pageWidth);
  if (lineCount <= 1 && countNoteLines(note, noteWidth) <= 2) return undefined;
  return createDetailRow(lineCount, () => renderNoteCell(note, columns.length));
}

function createOriginRow(
  reading: Reading,
  { columns }: ReadingColumns,
  formatter: Formatter,
): Block | undefined {
  const text = describeOriginTime(reading, formatter);
  if (!text) return undefined;
  return createDetailRow(
    1,
    () => `<td class="origin" colspan="${columns.length}">${escape(text)}</td>`,
  );
}

/** One block, so that no page break separates a reading from its note. */
export function createReadingRow(
  reading: Reading,
  columns: ReadingColumns,
  { formatter, width }: LayoutContext,
): Block {
  const noteRow = reading.note ? createNoteRow(reading.note, columns, width) : undefined;
  const originRow = createOriginRow(reading, columns, formatter);
  const mainRow = createMainRow(reading, noteRow ? undefined : reading.note, columns);
  if (!originRow && !noteRow) return mainRow;
  return stackBlocks([mainRow, originRow, noteRow].filter((row) => row !== undefined));
}
