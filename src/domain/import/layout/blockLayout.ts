import { least } from 'd3-array';
import { parseDate } from '../cells/dateText';
import { parseClockTime, type WrittenTime } from '../cells/timeText';
import {
  getTimingHints,
  hasTimingHints,
  parseTimingInNote,
  parseTimingTags,
} from '../cells/timingText';
import { analyzeText, findUnit, hasAnyConcept } from '../vocabulary/textAnalysis';
import { isMostly, namesGlucose, selectColumns, type Column } from './columns';

/** A column of readings, with the columns that describe them. */
export interface ValueSource {
  value: Column;
  time: Column | undefined;
  /** Set for a grid column such as "7:00 AM". */
  headingTime: WrittenTime | undefined;
  timings: Column[];
  notes: Column[];
}

/** The columns that share one date. A table has several blocks when months stand side by side. */
export interface BlockLayout {
  /** A whole date, or a day number that `month`, `year` and titles complete. */
  date: Column;
  month: Column | undefined;
  year: Column | undefined;
  /** A grid's only time column. It serves the rows that have one value. */
  sharedTime: Column | undefined;
  zone: Column | undefined;
  unit: Column | undefined;
  person: Column | undefined;
  sources: ValueSource[];
  marks: Column[];
  sensors: Column[];
  texts: Column[];
  /** Columns that say what a row is, and whether any of their cells names blood sugar. */
  types: { column: Column; namesGlucose: boolean }[];
  /** True when midnight in the date column only pads a date. */
  hasPaddedDates: boolean;
  /** True when a time such as "19:30" shows that "7:30" is in the morning. */
  has24HourTimes: boolean;
  /** True when a time such as "7h" shows that "3h" is a time of day, not the time since a meal. */
  hasSuffixedHours: boolean;
}

const AFTERNOON_TIME_PATTERN = /(^|[ T])(1[3-9]|2[0-3])([:hu]\d\d|\.?\d\d$)/;
const SUFFIXED_HOUR_PATTERN = /([4-9]|\d\d) ?(h|uur)(\b|\d)/i;

export function isMidnight(time: WrittenTime | undefined): boolean {
  return time !== undefined && time.hour + time.minute + time.second === 0;
}

function hasTimesOfDay(column: Column): boolean {
  return column.samples.some((text) => {
    const time = parseDate(text)?.time;
    return time !== undefined && !isMidnight(time);
  });
}

/** The lowest rank is the date of the measurement. */
function rankDateColumn(column: Column): number {
  if (hasAnyConcept(column.words, 'secondary', 'other')) return 3;
  if (column.role === 'day') return 2;
  return hasTimesOfDay(column) ? 0 : 1;
}

function rankTimeColumn({ words }: Column): number {
  if (hasAnyConcept(words, 'secondary', 'meal')) return 2;
  return hasAnyConcept(words, 'time') && !words.hasUnknownWords ? 0 : 1;
}

/** In a grid, times stand either before their values or after them. */
function findTimeColumn(value: Column, values: Column[], times: Column[]): Column | undefined {
  if (values.length === 1) return least(times, rankTimeColumn);
  const position = values.indexOf(value);
  const areTimesFirst = (times[0]?.index ?? 0) < (values[0]?.index ?? 0);
  const [startIndex, endIndex] = areTimesFirst
    ? [values[position - 1]?.index ?? -1, value.index]
    : [value.index, values[position + 1]?.index ?? Infinity];
  const adjacentTimes = times.filter(({ index }) => index > startIndex && index < endIndex);
  return least(adjacentTimes, rankTimeColumn);
}

function holdsTimings(column: Column): boolean {
  if (hasAnyConcept(column.words, 'timing')) return true;
  if (hasAnyConcept(column.words, 'time', 'type')) {
    return column.samples.some((text) => hasTimingHints(parseTimingTags(text)));
  }
  return (
    isMostly(column, (text) => hasTimingHints(parseTimingTags(text))) &&
    column.samples.some((text) => hasTimingHints(parseTimingInNote(text)))
  );
}

function isGlucoseLabel(text: string): boolean {
  const words = analyzeText(text);
  // "Fasting glucose" is one timing among others, not a type of row.
  return (
    hasAnyConcept(words, 'glucose') &&
    !words.hasUnknownWords &&
    !hasTimingHints(getTimingHints(words))
  );
}

function listTypeColumns(texts: Column[]): BlockLayout['types'] {
  return texts
    .map((column) => ({ column, namesGlucose: column.samples.some(isGlucoseLabel) }))
    .filter((type) => type.namesGlucose || hasAnyConcept(type.column.words, 'type'));
}

function buildValueSources(columns: Column[], values: Column[]): ValueSource[] {
  const times = selectColumns(columns, 'time');
  const timings = selectColumns(columns, 'text').filter(holdsTimings);
  const notes = selectColumns(columns, 'note');
  return values.map((value, position) => {
    const selectOwn = (companions: Column[]): Column[] =>
      companions.length === values.length ? companions.slice(position, position + 1) : companions;
    return {
      value,
      time: findTimeColumn(value, values, times),
      headingTime: parseClockTime(value.heading),
      timings: selectOwn(timings),
      notes: selectOwn(notes),
    };
  });
}

function buildBlockLayout(columns: Column[], valueColumns: Column[]): BlockLayout | undefined {
  const date = least(selectColumns(columns, 'date', 'day'), rankDateColumn);
  if (!date) return undefined;
  const values = columns.filter((column) => valueColumns.includes(column));
  const times = selectColumns(columns, 'time');
  const texts = selectColumns(columns, 'text');
  const units = selectColumns(columns, 'unit');
  // Beside a "Glucose" column, a unit column without mg/dL or mmol/L belongs to something else.
  const fallbackUnit = values.some(namesGlucose) ? undefined : units[0];
  return {
    date,
    month: selectColumns(columns, 'month')[0],
    year: selectColumns(columns, 'year')[0],
    sharedTime: times.length === 1 ? times.find(({ hints }) => !hasTimingHints(hints)) : undefined,
    zone: selectColumns(columns, 'zone')[0],
    unit: units.find(({ samples }) => samples.some(findUnit)) ?? fallbackUnit,
    person: texts.find(
      ({ words }) =>
        hasAnyConcept(words, 'person') && words.concepts.size === 1 && !words.hasUnknownWords,
    ),
    sources: buildValueSources(columns, values),
    marks: selectColumns(columns, 'mark'),
    sensors: selectColumns(columns, 'sensor'),
    // "Max" is a name as well as a summary.
    texts: texts.filter(({ words }) => !hasAnyConcept(words, 'person')),
    types: listTypeColumns(texts),
    hasPaddedDates:
      date.samples.filter((text) => isMidnight(parseDate(text)?.time)).length >
      date.samples.length / 2,
    has24HourTimes: [date, ...times].some(({ samples }) =>
      samples.some((text) => AFTERNOON_TIME_PATTERN.test(text)),
    ),
    hasSuffixedHours: times.some(({ samples }) =>
      samples.some((text) => SUFFIXED_HOUR_PATTERN.test(text)),
    ),
  };
}

/** Starts a new block at each date column that has a date and values before it, and values after. */
export function buildBlockLayouts(columns: readonly Column[], values: Column[]): BlockLayout[] {
  const isDate = ({ role }: Column): boolean => role === 'date' || role === 'day';
  let block: Column[] = [];
  const blocks = [block];
  for (const column of columns) {
    const isComplete = block.some(isDate) && block.some((each) => values.includes(each));
    if (isDate(column) && isComplete && values.some(({ index }) => index > column.index)) {
      block = [];
      blocks.push(block);
    }
    block.push(column);
  }
  return blocks.flatMap((blockColumns) => buildBlockLayout(blockColumns, values) ?? []);
}
