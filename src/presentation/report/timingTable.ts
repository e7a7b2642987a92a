import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { sum } from 'd3-array';
import { getQuarter } from 'date-fns/getQuarter';
import { escape } from 'html-escaper';
import type { TimeRange } from '../../domain/timeline';
import type { DayPart, IntervalUnit, TimingRow, TimingSummary } from '../../domain/timingSummary';
import type { Formatter } from '../formatter';
import type { Block, LayoutContext } from './pageLayout';
import { formatOptionalValue, REPORT_LABELS } from './reportContent';
import {
  countCellLines,
  countTitleLines,
  createTableHead,
  fitColumns,
  getRowHeight,
  measureColumn,
  measureMinColumn,
  shrinkColumns,
  toTableBlock,
  type Column,
} from './tableLayout';
import { stackBlocks } from './textBlocks';

const DAY_PART_LABELS: Record<DayPart, MessageDescriptor> = {
  morning: msg`Morning`,
  midday: msg`Midday`,
  evening: msg`Evening`,
};

const INTERVAL_TITLES: Record<IntervalUnit, MessageDescriptor> = {
  week: msg({ message: 'Average by week, from', comment: 'Above the first date of each week' }),
  month: msg`Average by month`,
  quarter: msg`Average by quarter`,
};

// Timing, count, lowest, highest and average. The intervals follow them.
const TOTAL_COLUMN_COUNT = 5;
const MAX_LABEL_WIDTH_FRACTION = 0.25;

interface TimingColumn {
  title: string;
  getText: (row: TimingRow) => string;
}

function formatInterval({ startMs }: TimeRange, unit: IntervalUnit, formatter: Formatter): string {
  if (unit === 'week') return formatter.formatDate(startMs, 'monthDay');
  if (unit === 'month') return formatter.formatDate(startMs, 'shortMonth');
  const quarter = getQuarter(startMs);
  const year = new Date(startMs).getFullYear();
  return formatter.formatMessage(msg`Q${quarter} ${year}`);
}

export function formatTimingRowLabel({ timing, dayPart }: TimingRow, formatter: Formatter): string {
  return dayPart
    ? formatter.formatMessage(DAY_PART_LABELS[dayPart])
    : formatter.formatTiming(timing);
}

function listColumns(
  { intervalUnit, intervals }: TimingSummary,
  formatter: Formatter,
): TimingColumn[] {
  const createValueColumn = (
    title: string,
    getMgdl: (row: TimingRow) => number | undefined,
  ): TimingColumn => ({ title, getText: (row) => formatOptionalValue(getMgdl(row), formatter) });
  return [
    {
      title: formatter.formatMessage(REPORT_LABELS.timing),
      getText: (row) => formatTimingRowLabel(row, formatter),
    },
    { title: formatter.formatMessage(REPORT_LABELS.readings), getText: (row) => String(row.count) },
    createValueColumn(formatter.formatMessage(msg`Lowest`), (row) => row.lowestMgdl),
    createValueColumn(formatter.formatMessage(msg`Highest`), (row) => row.highestMgdl),
    createValueColumn(formatter.formatMessage(REPORT_LABELS.average), (row) => row.averageMgdl),
    ...intervals.map((interval, intervalIndex) =>
      createValueColumn(
        formatInterval(interval, intervalUnit, formatter),
        (row) => row.intervalAveragesMgdl[intervalIndex],
      ),
    ),
  ];
}

function createHead(columns: Column[], intervalTitle: string): Block {
  const intervalColumns = columns.slice(TOTAL_COLUMN_COUNT);
  const titleRow = createTableHead(columns);
  if (intervalColumns.length === 0) return titleRow;
  const width = sum(intervalColumns, (column) => column.width);
  const groupRow: Block = {
    height: getRowHeight(countTitleLines({ title: intervalTitle, width })),
    renderHtml: () => `<tr class="group"><th colspan="${TOTAL_COLUMN_COUNT}"></th>
      <th colspan="${intervalColumns.length}">${escape(intervalTitle)}</th></tr>`,
  };
  return stackBlocks([groupRow, titleRow]);
}

function createRow(row: TimingRow, columns: (TimingColumn & Column)[]): Block {
  const lineCounts = columns.map(({ getText, width }) => countCellLines(getText(row), width));
  const cells = columns.map(({ getText }) => `<td>${escape(getText(row))}</td>`);
  return {
    height: getRowHeight(Math.max(...lineCounts)),
    renderHtml: () => `<tr class="${row.dayPart ? 'day-part' : 'timing'}">${cells.join('')}</tr>`,
  };
}

export function createTimingBlock(
  summary: TimingSummary,
  { formatter, width }: LayoutContext,
): Block {
  const { intervalUnit, rows } = summary;
  const measuredColumns = listColumns(summary, formatter).map((column) => ({
    ...column,
    width: measureColumn(column.title, rows.map(column.getText)),
    minWidth: measureMinColumn(column.title, rows.map(column.getText)),
  }));
  // A wrapped title costs one line, but wrapped labels cost a line in every row.
  const minFiguresWidth = sum(measuredColumns.slice(1), (column) => column.minWidth);
  const maxLabelWidth = Math.min(width * MAX_LABEL_WIDTH_FRACTION, width - minFiguresWidth);
  const labelColumns = shrinkColumns(measuredColumns.slice(0, 1), maxLabelWidth);
  const figuresWidth = width - sum(labelColumns, (column) => column.width);
  const columns = [...labelColumns, ...fitColumns(measuredColumns.slice(1), figuresWidth)];
  return toTableBlock({
    name: 'timings',
    head: createHead(columns, formatter.formatMessage(INTERVAL_TITLES[intervalUnit])),
    columns,
    rows: rows.map((row) => createRow(row, columns)),
  });
}
