import { max, range } from 'd3-array';
import { parseDate } from '../cells/dateText';
import { parseNumber } from '../cells/numberText';
import { parseClockTime, parseTime } from '../cells/timeText';
import { getTimingHints, hasTimingHints, parseMark, type TimingHints } from '../cells/timingText';
import { parseValues } from '../cells/valueText';
import { getCellText } from '../sourceRow';
import {
  analyzeText,
  findUnit,
  hasAnyConcept,
  splitWords,
  type TextAnalysis,
} from '../vocabulary/textAnalysis';
import type { Table } from './tableSplitter';

type ColumnRole =
  | 'date'
  | 'day'
  | 'month'
  | 'year'
  | 'time'
  | 'zone'
  | 'number'
  /** Numbers under a heading that suits readings as well as another measurement. */
  | 'ambiguousNumber'
  | 'sensor'
  | 'unit'
  | 'mark'
  | 'note'
  | 'text'
  | 'ignored';

interface ColumnContent {
  index: number;
  heading: string;
  words: TextAnalysis;
  hints: TimingHints;
  /** Non-empty cells, spread evenly over the table. */
  samples: string[];
}

export interface Column extends ColumnContent {
  role: ColumnRole;
}

const MAX_SAMPLE_COUNT = 200;

function sampleCells({ rows }: Table, index: number): string[] {
  const column = { index };
  const cells = rows.map((row) => getCellText(row, column)).filter((text) => text !== '');
  const step = Math.max(1, cells.length / MAX_SAMPLE_COUNT);
  return range(0, cells.length, step).map((position) => cells[Math.floor(position)] ?? '');
}

export function isMostly({ samples }: ColumnContent, test: (text: string) => unknown): boolean {
  return samples.length > 0 && samples.filter(test).length >= samples.length / 2;
}

export function namesGlucose({ words }: ColumnContent): boolean {
  return hasAnyConcept(words, 'glucose') || words.unit !== undefined;
}

function isNoteColumn({ words }: ColumnContent): boolean {
  const isPlainDescription = words.concepts.size === 1 && hasAnyConcept(words, 'description');
  return hasAnyConcept(words, 'note') || (isPlainDescription && !words.hasUnknownWords);
}

/** "6.10" and "5/7" can be values or times, so they are dates only under a date heading. */
function isDateColumn(column: ColumnContent): boolean {
  const { words, hints } = column;
  if (hasAnyConcept(words, 'date', 'day') && !namesGlucose(column)) {
    return column.samples.filter(parseDate).length > column.samples.length / 4;
  }
  const canBeValue = namesGlucose(column) || hasTimingHints(hints) || hasAnyConcept(words, 'other');
  return isMostly(column, (text) => {
    const numberCount = parseDate(text)?.numbers.length;
    if (parseNumber(text) !== undefined) return numberCount === 3 && hasAnyConcept(words, 'time');
    return numberCount === 3 || (numberCount === 2 && !canBeValue);
  });
}

function findDatePartRole(column: ColumnContent): ColumnRole | undefined {
  const { words } = column;
  if (words.hasUnknownWords || namesGlucose(column) || hasTimingHints(column.hints))
    return undefined;
  const hasDayNumbers = isMostly(column, (text) =>
    /^([0-2]?\d|3[01])(\.|st|nd|rd|th)?$/.test(text),
  );
  if (hasAnyConcept(words, 'date', 'day') && hasDayNumbers) return 'day';
  if (hasAnyConcept(words, 'month')) return 'month';
  return hasAnyConcept(words, 'year') ? 'year' : undefined;
}

function isTimeColumn(column: ColumnContent): boolean {
  const { words, hints, samples } = column;
  if (isMostly(column, parseClockTime)) return true;
  if (!hasAnyConcept(words, 'time') || namesGlucose(column)) return false;
  // "8 uur" heads the values taken at that time.
  if (parseClockTime(column.heading)) return false;
  // "Lunch time" can head values, and 130 is a value as well as a time.
  if (hasTimingHints(hints)) return isMostly(column, (text) => /^\d\d?\.[0-5]\d$/.test(text));
  return (
    samples.some(parseClockTime) ||
    isMostly(column, (text) => /^[\d.,]+$/.test(text) && parseTime(text))
  );
}

/** "Sleep time" holds durations, but "Horas" or "Heures" alone holds times of day. */
function isDurationColumn(column: ColumnContent): boolean {
  const { words, heading } = column;
  const isPlainTimeHeading = hasAnyConcept(words, 'time') && splitWords(heading).length === 1;
  return hasAnyConcept(words, 'other') && !(isPlainTimeHeading && isMostly(column, parseClockTime));
}

function isMarkColumn(column: ColumnContent): boolean {
  const isMarkHeading =
    hasTimingHints(column.hints) || hasAnyConcept(column.words, 'control', 'controlSolution');
  // A grid can have "x" for the tests that were skipped.
  const hasValues = column.samples.some((text) => (parseNumber(text) ?? 0) > 1);
  return isMarkHeading && !hasValues && isMostly(column, (text) => parseMark(text) !== undefined);
}

function isNumberColumn(column: ColumnContent): boolean {
  const hasValues = (text: string): boolean => typeof parseValues(text) !== 'string';
  if (namesGlucose(column) || hasAnyConcept(column.words, 'value')) {
    const isValueLike = (text: string): boolean => /^[<>]?\d|^(hi|lo)$/i.test(text);
    if (column.samples.length === 0 || column.samples.some(isValueLike)) return true;
  }
  // "2 eggs" under "Breakfast" is not a value.
  const hasPlainValues = (text: string): boolean =>
    hasValues(text) && !analyzeText(text).hasUnknownWords;
  if (hasTimingHints(column.hints)) return column.samples.some(hasPlainValues);
  return isMostly(column, hasPlainValues);
}

/** True for "After exercise" and "4 hours after lunch", and false for "Insulin before lunch". */
function mayDescribeOccasion({ words, hints: { timing }, heading }: ColumnContent): boolean {
  if (timing && /\d/.test(heading)) return true;
  return hasAnyConcept(words, 'before', 'after') && (!timing || timing === 'Fasting');
}

function getNumberRole(column: ColumnContent): ColumnRole {
  const { words, heading } = column;
  if (hasAnyConcept(words, 'sensor')) return 'sensor';
  if (hasAnyConcept(words, 'summary') || /^(#|n°)$|(^|[^g])%/i.test(heading)) return 'ignored';
  // A row number, or the Dutch abbreviation of "after breakfast".
  if (/^no\.?$/i.test(heading)) return 'ambiguousNumber';
  if (hasAnyConcept(words, 'glucose')) {
    // "Sugar before insulin" is a reading. "Sugar with insulin" is one too, but "Sugar (g)" is not.
    const isAmbiguous = hasAnyConcept(words, 'other') && !hasAnyConcept(words, 'before', 'after');
    return isAmbiguous ? 'ambiguousNumber' : 'number';
  }
  if (hasAnyConcept(words, 'other'))
    return mayDescribeOccasion(column) ? 'ambiguousNumber' : 'ignored';
  // In several languages a "control" is any test.
  if (hasAnyConcept(words, 'control')) return 'ambiguousNumber';
  return hasAnyConcept(words, 'unit', 'type', 'controlSolution', 'person') ? 'ignored' : 'number';
}

function findRole(column: ColumnContent): ColumnRole {
  const { words, samples } = column;
  if (isNoteColumn(column)) return 'note';
  if (isDateColumn(column)) return 'date';
  if (hasAnyConcept(words, 'zone')) return 'zone';
  const datePartRole = findDatePartRole(column);
  if (datePartRole) return datePartRole;
  if (isTimeColumn(column)) return isDurationColumn(column) ? 'ignored' : 'time';
  if (isMarkColumn(column)) return 'mark';
  if (samples.some((text) => /^[gmм]/i.test(text) && findUnit(text))) return 'unit';
  if (isNumberColumn(column)) return getNumberRole(column);
  if (hasAnyConcept(words, 'unit')) return 'unit';
  return hasAnyConcept(words, 'other') || samples.length === 0 ? 'ignored' : 'text';
}

/** Gives each column a role, from its heading and its cells. */
export function classifyColumns(table: Table): Column[] {
  const columnCount = max(table.rows, (row) => row.cells.length) ?? 0;
  return range(Math.max(columnCount, table.headings.length)).map((index) => {
    const heading = table.headings[index] ?? '';
    const words = analyzeText(heading);
    const samples = sampleCells(table, index);
    const content = { index, heading, words, hints: getTimingHints(words), samples };
    return { ...content, role: findRole(content) };
  });
}

export function selectColumns(columns: readonly Column[], ...roles: ColumnRole[]): Column[] {
  return columns.filter((column) => roles.includes(column.role));
}
