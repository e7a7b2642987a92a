import { msg, plural } from '@lingui/core/macro';
import type { Reading } from '../../domain/reading';
import { sortNewestFirst } from '../../domain/timeline';
import type { Formatter } from '../formatter';
import type { Block, LayoutContext } from './pageLayout';
import { layOutColumns, listBasicColumns, type ReadingColumns } from './readingColumns';
import { createReadingRow } from './readingRow';
import { REPORT_LABELS } from './reportContent';
import { createTableHead, toTableBlock } from './tableLayout';
import { createParagraph, stackBlocks } from './textBlocks';

export function describeOmittedLows(omittedCount: number, formatter: Formatter): string {
  return formatter.formatMessage(
    msg`${plural(omittedCount, {
      one: 'Lowest first. # more low is in the list of all readings.',
      other: 'Lowest first. # more lows are in the list of all readings.',
    })}`,
  );
}

function createTable(rows: Block[], { columns }: ReadingColumns): Block {
  return toTableBlock({ name: 'lows', head: createTableHead(columns), columns, rows });
}

/** Returns the rows of the lowest `lows` that fit `maxHeight`, and always the first. */
function fitRows(
  lows: Reading[],
  maxHeight: number,
  columns: ReadingColumns,
  context: LayoutContext,
): Block[] {
  const noteReference = context.formatter.formatMessage(msg`See the list of all readings`);
  const rows: Block[] = [];
  let remainingHeight = maxHeight;
  for (const low of lows) {
    const fullRow = createReadingRow(low, columns, context);
    const isNoteTooLong = low.note !== undefined && fullRow.height > remainingHeight;
    const row = isNoteTooLong
      ? createReadingRow({ ...low, note: noteReference }, columns, context)
      : fullRow;
    if (row.height > remainingHeight && rows.length > 0) break;
    rows.push(row);
    remainingHeight -= row.height;
  }
  return rows;
}

/** Lists all `lows`, newest first, if they fit `maxHeight`. `lows` must be sorted lowest first. */
export function createLowsBlock(lows: Reading[], maxHeight: number, context: LayoutContext): Block {
  const { formatter, width } = context;
  const newestFirst = sortNewestFirst(lows);
  const title = formatter.formatMessage(REPORT_LABELS.lows);
  const columns = layOutColumns(listBasicColumns(title, newestFirst, formatter), context);
  const allRows = newestFirst.map((low) => createReadingRow(low, columns, context));
  const fullTable = createTable(allRows, columns);
  if (fullTable.height <= maxHeight) return fullTable;

  const createFootnote = (omittedCount: number): Block =>
    createParagraph(describeOmittedLows(omittedCount, formatter), width, 'strong');
  const fixedHeight = createTable([], columns).height + createFootnote(lows.length).height;
  const rows = fitRows(lows, maxHeight - fixedHeight, columns, context);
  const footnotes = rows.length < lows.length ? [createFootnote(lows.length - rows.length)] : [];
  return stackBlocks([createTable(rows, columns), ...footnotes]);
}
