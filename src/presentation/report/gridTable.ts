import { msg, plural } from '@lingui/core/macro';
import { range, sum } from 'd3-array';
import { escape } from 'html-escaper';
import { isLow, LOW_LIMIT_MGDL } from '../../domain/category';
import type { GridDay, GridGap, GridRow } from '../../domain/dayGrid';
import { getOriginTime } from '../../domain/originTime';
import { getTakenAtMs, TIMINGS, type Reading } from '../../domain/reading';
import type { Formatter } from '../formatter';
import { CELL_PADDING, SMALL_FONT_SIZE, type Block, type LayoutContext } from './pageLayout';
import { REPORT_LABELS } from './reportContent';
import {
  countCellLines,
  createTableHead,
  getRowHeight,
  measureColumn,
  type Table,
} from './tableLayout';
import { createHeading } from './textBlocks';
import { estimatePrintWidth } from './textMetrics';
import { listMarkLegends, measureValue, renderValue } from './valueHtml';

const NOTE_MARK = '✎';
// A day with more readings of one timing continues in further rows, so each row fits on a page.
const MAX_CELL_ENTRY_COUNT = 8;

interface GridContext {
  formatter: Formatter;
  cellWidth: number;
  /** 2 where the word for Low pushes the time onto a second line. */
  lowEntryLineCount: number;
}

export function describeGap({ range: gap, dayCount }: GridGap, formatter: Formatter): string {
  const firstDay = formatter.formatDate(gap.startMs, 'monthDay');
  const lastDay = formatter.formatDate(gap.endMs - 1, 'monthDay');
  return formatter.formatMessage(
    msg`No readings from ${firstDay} to ${lastDay} (${plural(dayCount, { one: '# day', other: '# days' })})`,
  );
}

function formatShortOriginTime(reading: Reading, formatter: Formatter): string | undefined {
  const origin = getOriginTime(reading);
  if (!origin) return undefined;
  const time = formatter.formatTimeOfDay(origin.time);
  return formatter.formatMessage(msg`${time} where taken`);
}

function countEntryLines(reading: Reading, context: GridContext): number {
  const originTime = formatShortOriginTime(reading, context.formatter);
  const valueLineCount = isLow(reading.valueMgdl) ? context.lowEntryLineCount : 1;
  if (!originTime) return valueLineCount;
  return valueLineCount + countCellLines(originTime, context.cellWidth, SMALL_FONT_SIZE);
}

function renderEntry(reading: Reading, formatter: Formatter): string {
  const time = formatter.formatClockTime(getTakenAtMs(reading));
  const noteMark = reading.note ? ` ${NOTE_MARK}` : '';
  const originTime = formatShortOriginTime(reading, formatter);
  const originLine = originTime ? `<br>${escape(originTime)}` : '';
  return `${renderValue(reading, formatter)} <small>${time}${noteMark}${originLine}</small>`;
}

function createRow(label: string, cells: Reading[][], context: GridContext): Block {
  const lineCounts = cells.map((cell) => sum(cell, (reading) => countEntryLines(reading, context)));
  const renderCell = (cell: Reading[]): string =>
    `<td>${cell.map((reading) => renderEntry(reading, context.formatter)).join('<br>')}</td>`;
  return {
    height: getRowHeight(Math.max(1, ...lineCounts)),
    renderHtml: () => `<tr><td>${escape(label)}</td>${cells.map(renderCell).join('')}</tr>`,
  };
}

function createDayRows({ cells }: GridDay, label: string, context: GridContext): Block[] {
  const entryCount = Math.max(1, ...cells.map((cell) => cell.length));
  return range(0, entryCount, MAX_CELL_ENTRY_COUNT).map((startIndex) => {
    const rowCells = cells.map((cell) => cell.slice(startIndex, startIndex + MAX_CELL_ENTRY_COUNT));
    return createRow(label, rowCells, context);
  });
}

function createGapRow(gap: GridGap, { formatter, width }: LayoutContext): Block {
  const text = describeGap(gap, formatter);
  return {
    height: getRowHeight(countCellLines(text, width)),
    renderHtml: () =>
      `<tr><td class="gap" colspan="${1 + TIMINGS.length}">${escape(text)}</td></tr>`,
  };
}

function countLowEntryLines(cellWidth: number, formatter: Formatter): number {
  const details = ` ${formatter.formatTimeOfDay({ hour: 12, minute: 0 })} ${NOTE_MARK}`;
  const entryWidth =
    measureValue(LOW_LIMIT_MGDL - 1, formatter) + estimatePrintWidth(details, SMALL_FONT_SIZE);
  return entryWidth <= cellWidth - 2 * CELL_PADDING.horizontal ? 1 : 2;
}

export function createGridTable(gridRows: GridRow[], layoutContext: LayoutContext): Table {
  const { formatter, width } = layoutContext;
  const dayTitle = formatter.formatMessage(msg`Day`);
  const dayLabels = new Map(
    gridRows
      .filter((row) => row.type === 'day')
      .map((day) => [day, formatter.formatDate(day.dayStartMs, 'shortWeekdayMonthDay')]),
  );
  const dayWidth = measureColumn(dayTitle, Array.from(dayLabels.values()));
  const cellWidth = (width - dayWidth) / TIMINGS.length;
  const columns = [
    { title: dayTitle, width: dayWidth },
    ...TIMINGS.map((timing) => ({ title: formatter.formatTiming(timing), width: cellWidth })),
  ];
  const lowEntryLineCount = countLowEntryLines(cellWidth, formatter);
  const noteLegend = formatter.formatMessage(msg`has a note, in the list of all readings`);
  const legend = [...listMarkLegends(formatter), `${NOTE_MARK} ${noteLegend}`].join(' · ');
  return {
    name: 'grid',
    heading: createHeading(formatter.formatMessage(REPORT_LABELS.grid), legend, width),
    head: createTableHead(columns),
    columns,
    rows: gridRows.flatMap((row) =>
      row.type === 'day'
        ? createDayRows(row, dayLabels.get(row) ?? '', { formatter, cellWidth, lowEntryLineCount })
        : createGapRow(row, layoutContext),
    ),
  };
}
