import { sum } from 'd3-array';
import { escape } from 'html-escaper';
import type { Reading } from '../../domain/reading';
import type { Formatter } from '../formatter';
import { describeOriginTime } from '../readingDescriptions';
import type { Block, LayoutContext } from './pageLayout';
import type { ReadingColumns } from './readingColumns';
import { countCellLines, getRowHeight } from './tableLayout';

// With more paragraphs than this, a row could be taller than a page.
const MAX_PARAGRAPH_COUNT = 12;

/** A full-width row below a reading. */
interface DetailRow {
  lineCount: number;
  renderCell: (columnCount: number) => string;
}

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

function createOriginRow(reading: Reading, formatter: Formatter): DetailRow | undefined {
  const text = describeOriginTime(reading, formatter);
  if (!text) return undefined;
  return {
    lineCount: 1,
    renderCell: (columnCount) => `<td class="origin" colspan="${columnCount}">${escape(text)}</td>`,
  };
}

/** Returns undefined for a short note, which takes no more height in its own column. */
function createNoteRow(
  note: string,
  columnWidth: number,
  pageWidth: number,
): DetailRow | undefined {
  const lineCount = countNoteLines(note, pageWidth);
  if (lineCount <= 1 && countNoteLines(note, columnWidth) <= 2) return undefined;
  return { lineCount, renderCell: (columnCount) => renderNoteCell(note, columnCount) };
}

/** One block, so that no page break separates a reading from its note. */
export function createReadingRow(
  reading: Reading,
  { columns, noteWidth, lineCount: minLineCount, renderCells }: ReadingColumns,
  { formatter, width }: LayoutContext,
): Block {
  const { note } = reading;
  const noteRow = note ? createNoteRow(note, noteWidth, width) : undefined;
  const shortNote = noteRow ? undefined : note;
  const detailRows = [createOriginRow(reading, formatter), noteRow].filter(
    (row) => row !== undefined,
  );
  const shortNoteLineCount = shortNote ? countNoteLines(shortNote, noteWidth) : 1;
  const lineCount = Math.max(minLineCount, shortNoteLineCount);

  const renderHtml = (): string => {
    const noteCell = shortNote ? renderNoteCell(shortNote, 1) : '<td></td>';
    const details = detailRows.map(
      (row) => `<tr class="detail">${row.renderCell(columns.length)}</tr>`,
    );
    return `<tr>${renderCells(reading)}${noteCell}</tr>${details.join('')}`;
  };
  return {
    height: getRowHeight(lineCount) + sum(detailRows, (row) => getRowHeight(row.lineCount)),
    renderHtml,
  };
}
