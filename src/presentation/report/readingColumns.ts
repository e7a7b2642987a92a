import { msg } from '@lingui/core/macro';
import { sum } from 'd3-array';
import { escape } from 'html-escaper';
import { getCategory } from '../../domain/category';
import { getTakenAtMs, TIMINGS, type Reading } from '../../domain/reading';
import { groupByLocalDay, type Timeline } from '../../domain/timeline';
import { MAX_MGDL } from '../../domain/units';
import type { Formatter } from '../formatter';
import type { LayoutContext } from './pageLayout';
import { REPORT_LABELS } from './reportContent';
import {
  countCellLines,
  measureColumn,
  measureMinColumn,
  shrinkColumns,
  type Column,
} from './tableLayout';
import { getValueStyle, MARKS } from './valueHtml';

const MIN_NOTE_WIDTH_FRACTION = 0.12;

interface ColumnDefinition {
  title: string;
  /** Texts that are at least as wide as any cell's content. They determine the column's width. */
  widestTexts: string[];
  renderCell: (reading: Reading) => string;
}

export interface ReadingColumns {
  /** The note's column is the last. */
  columns: Column[];
  noteWidth: number;
  /** The lines of a row without a note. More than 1 only where long translations wrap. */
  lineCount: number;
  /** Renders every cell except the note's. */
  renderCells: (reading: Reading) => string;
}

function createDateColumn(
  title: string,
  readings: Timeline,
  formatter: Formatter,
): ColumnDefinition {
  // `Intl` is slow on Hermes, so each day is formatted once.
  const datesById = new Map<string, string>();
  for (const day of groupByLocalDay(readings)) {
    const date = formatter.formatDate(day.dayStartMs, 'monthDayYear');
    for (const reading of day.readings) datesById.set(reading.id, date);
  }
  return {
    title,
    widestTexts: Array.from(new Set(datesById.values())),
    renderCell: (reading) => `<td>${datesById.get(reading.id)}</td>`,
  };
}

function createTimeColumn(formatter: Formatter): ColumnDefinition {
  return {
    title: formatter.formatMessage(msg`Time`),
    widestTexts: [0, 12].map((hour) => formatter.formatTimeOfDay({ hour, minute: 0 })),
    renderCell: (reading) => `<td>${formatter.formatClockTime(getTakenAtMs(reading))}</td>`,
  };
}

function createTimingColumn(formatter: Formatter): ColumnDefinition {
  const cells = new Map(
    TIMINGS.map((timing) => [timing, `<td>${escape(formatter.formatTiming(timing))}</td>`]),
  );
  return {
    title: formatter.formatMessage(REPORT_LABELS.timing),
    widestTexts: TIMINGS.map((timing) => formatter.formatTiming(timing)),
    renderCell: ({ timing }) => cells.get(timing) ?? '',
  };
}

function createValueColumn(formatter: Formatter): ColumnDefinition {
  return {
    title: formatter.formatMessage(msg`Value`),
    widestTexts: [formatter.formatValue(MAX_MGDL)],
    renderCell: ({ valueMgdl }) => `<td class="strong">${formatter.formatValue(valueMgdl)}</td>`,
  };
}

export function listBasicColumns(
  dateTitle: string,
  readings: Timeline,
  formatter: Formatter,
): ColumnDefinition[] {
  return [
    createDateColumn(dateTitle, readings, formatter),
    createTimeColumn(formatter),
    createTimingColumn(formatter),
    createValueColumn(formatter),
  ];
}

export function createCategoryColumn(formatter: Formatter): ColumnDefinition {
  const low = formatter.formatLevel('Low');
  const normal = formatter.formatLevel('Normal');
  const renderCategory = ({ valueMgdl, timing }: Reading): string => {
    const style = getValueStyle(valueMgdl, timing);
    if (style === 'Normal') return escape(normal);
    // Without the parentheses, a doctor would read "low normal", which means within range.
    if (style === 'Low') return `<b class="chip Low">${escape(low)}</b> (${escape(normal)})`;
    const category = formatter.formatLevel(getCategory(valueMgdl, timing));
    return `<span class="chip ${style}">${escape(category)} ${MARKS[style]}</span>`;
  };
  const labels = [
    `${low} (${normal})`,
    `${formatter.formatLevel('PreDiabetic')} ${MARKS.PreDiabetic}`,
    `${formatter.formatLevel('Diabetic')} ${MARKS.VeryHigh}`,
  ];
  return {
    title: formatter.formatMessage(msg`Category`),
    // The parentheses are as wide as a chip's padding.
    widestTexts: labels.map((label) => `(${label})`),
    renderCell: (reading) => `<td>${renderCategory(reading)}</td>`,
  };
}

/** Sizes each column to its content, and adds a note column that takes the remaining width. */
export function layOutColumns(
  definitions: ColumnDefinition[],
  { formatter, width: pageWidth }: LayoutContext,
): ReadingColumns {
  const columns = shrinkColumns(
    definitions.map((definition) => ({
      ...definition,
      width: measureColumn(definition.title, definition.widestTexts),
      minWidth: measureMinColumn(definition.title, definition.widestTexts),
    })),
    pageWidth * (1 - MIN_NOTE_WIDTH_FRACTION),
  );
  const noteWidth = pageWidth - sum(columns, (column) => column.width);
  const lineCounts = columns.flatMap(({ widestTexts, width }) =>
    widestTexts.map((text) => countCellLines(text, width)),
  );
  return {
    columns: [...columns, { title: formatter.formatMessage(msg`Note`), width: noteWidth }],
    noteWidth,
    lineCount: Math.max(...lineCounts),
    renderCells: (reading) => columns.map((column) => column.renderCell(reading)).join(''),
  };
}
