import { max, sort } from 'd3-array';
import { isInValidRange, toMgdl, UNITS } from '../../units';
import { parseNumber } from '../cells/numberText';
import { parseClockTime } from '../cells/timeText';
import { hasTimingHints } from '../cells/timingText';
import { parseValues } from '../cells/valueText';
import { getMedian } from '../quantile';
import { requireAnswer, type Answers, type ColumnSummary } from '../questions';
import { getCellText, type SourceRow } from '../sourceRow';
import { hasAnyConcept, splitWords } from '../vocabulary/textAnalysis';
import { namesGlucose, selectColumns, type Column } from './columns';

const EXAMPLE_COUNT = 3;
const COMPARED_ROW_COUNT = 200;
// Covers the rounding of a converted value.
const CONVERSION_TOLERANCE = 0.05;
// Columns of one person's readings have medians within this factor of each other.
const MAX_MEDIAN_RATIO = 2;

export function summarizeColumn({ index, heading, samples }: Column): ColumnSummary {
  return { index, heading, examples: samples.slice(0, EXAMPLE_COUNT) };
}

function getMedianValue({ samples }: Column): number {
  const values = samples
    .map(parseValues)
    .flatMap((result) => (Array.isArray(result) ? result : []));
  return getMedian(values.map((value) => value.number)) ?? 0;
}

function isFilled(column: Column): boolean {
  return column.samples.length > 0;
}

function isTimingColumn(column: Column): boolean {
  const { words, hints, heading } = column;
  if (parseClockTime(heading)) return true;
  const namesTiming = hasTimingHints(hints) || hasAnyConcept(words, 'random');
  return namesTiming && (namesGlucose(column) || !words.hasUnknownWords);
}

/** From the most certain heading to the least. */
const HEADING_TESTS: ((column: Column) => boolean)[] = [
  ({ words }) => hasAnyConcept(words, 'glucose'),
  namesGlucose,
  ({ words }) =>
    hasAnyConcept(words, 'value') && !hasAnyConcept(words, 'additional') && !words.hasUnknownWords,
];

export function hasValueHeading(column: Column): boolean {
  return isTimingColumn(column) || HEADING_TESTS.some((test) => test(column));
}

function isRowCounter(column: Column, rows: readonly SourceRow[]): boolean {
  const numbers = rows.flatMap((row) => parseNumber(getCellText(row, column)) ?? []);
  const [first = NaN] = numbers;
  return first <= 1 && numbers.every((number, index) => number === first + index);
}

/** True when `column` repeats `source` in the other unit. */
function isConversion(column: Column, source: Column, rows: readonly SourceRow[]): boolean {
  const pairs = rows
    .map((row) => [column, source].map((each) => parseNumber(getCellText(row, each)) ?? 0))
    .filter(([converted]) => converted !== 0);
  const isConverted = (pair: number[]): boolean =>
    Math.abs(toMgdl(Math.min(...pair), 'mmol') / Math.max(...pair) - 1) < CONVERSION_TOLERANCE;
  return pairs.length > 0 && pairs.every(isConverted);
}

function listCandidates(columns: readonly Column[], allRows: readonly SourceRow[]): Column[] {
  const rows = allRows.slice(0, COMPARED_ROW_COUNT);
  const numberColumns = selectColumns(columns, 'number');
  const meterColumns = numberColumns.filter(({ words }) => hasAnyConcept(words, 'meter'));
  // The other glucose columns of a sensor export are sensor values, whatever they are called.
  if (meterColumns.length > 0 && selectColumns(columns, 'sensor').length > 0) return meterColumns;
  return numberColumns.filter((column, position) => {
    const previous = numberColumns[position - 1];
    // A heading with a unit or a known word is the better source of the two.
    const canBeConversion = previous && (hasValueHeading(previous) || !hasValueHeading(column));
    return (
      !isRowCounter(column, rows) && !(canBeConversion && isConversion(column, previous, rows))
    );
  });
}

function hasSimilarValues(column: Column, knownColumns: Column[]): boolean {
  const ratio = getMedianValue(column) / (max(knownColumns, getMedianValue) ?? 0);
  return ratio > 1 / MAX_MEDIAN_RATIO && ratio < MAX_MEDIAN_RATIO;
}

function askIfColumnHoldsReadings(column: Column, answers: Answers): boolean {
  return requireAnswer(answers, {
    id: `extraColumn:${column.index}:${column.heading}`,
    kind: 'extraColumn',
    column: summarizeColumn(column),
    options: [true, false],
  });
}

/** A grid has a column for each timing. Other columns with similar numbers need a question. */
function chooseGridColumns(candidates: Column[], answers: Answers): Column[] {
  const knownColumns = candidates.filter(
    (column) => namesGlucose(column) || isTimingColumn(column),
  );
  // Beside a plain "Glucose" column, "Breakfast" may hold carbohydrates or a dose.
  const hasPlainGlucoseColumn = knownColumns.some((column) => !isTimingColumn(column));
  return candidates.filter((column) => {
    if (namesGlucose(column)) return true;
    const isSimilar = hasSimilarValues(column, knownColumns);
    if (isTimingColumn(column)) {
      if (!hasPlainGlucoseColumn && (isSimilar || column.hints.timing)) return true;
    } else if (!isSimilar) return false;
    return askIfColumnHoldsReadings(column, answers);
  });
}

function hasPlausibleValues(column: Column): boolean {
  return UNITS.some((unit) => isInValidRange(toMgdl(getMedianValue(column), unit)));
}

function chooseListColumns(candidates: Column[], answers: Answers): Column[] {
  // An empty "Glucose" column yields to "Reading", but never to an unknown heading.
  const headingTest =
    HEADING_TESTS.find((test) => candidates.filter(isFilled).some(test)) ??
    HEADING_TESTS.find((test) => candidates.some(test));
  const matches = candidates.filter(headingTest ?? hasPlausibleValues);
  const filledMatches = matches.filter(isFilled);
  if (filledMatches.length === 0) return matches;
  // "Reading 1" and "Reading 2" are the same kind of column.
  const names = new Set(filledMatches.map(({ heading }) => splitWords(heading).join(' ')));
  if (filledMatches.length === 1 || (headingTest && names.size === 1)) return filledMatches;
  const choice = requireAnswer(answers, {
    id: `valueColumn:${filledMatches.map(({ index, heading }) => index + heading).join()}`,
    kind: 'valueColumn',
    options: [...filledMatches.map(summarizeColumn), 'all' as const],
  });
  return filledMatches.filter(({ index }) => choice === 'all' || index === choice.index);
}

/** Splits the columns that could hold readings into those that do and those that do not. */
export function chooseValueColumns(
  columns: readonly Column[],
  rows: readonly SourceRow[],
  answers: Answers,
): { chosen: Column[]; unused: Column[] } {
  const candidates = listCandidates(columns, rows);
  const filledCandidates = candidates.filter(isFilled);
  const mainColumns = filledCandidates.some(isTimingColumn)
    ? chooseGridColumns(filledCandidates, answers)
    : chooseListColumns(candidates, answers);
  const extraColumns = selectColumns(columns, 'ambiguousNumber').filter(
    (column) =>
      hasSimilarValues(column, mainColumns) &&
      !isRowCounter(column, rows) &&
      askIfColumnHoldsReadings(column, answers),
  );
  const chosen = sort([...mainColumns, ...extraColumns], ({ index }) => index);
  return { chosen, unused: filledCandidates.filter((column) => !chosen.includes(column)) };
}
