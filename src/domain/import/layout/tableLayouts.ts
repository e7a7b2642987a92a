import { TECHNICAL_HEADINGS } from '../copyFormat';
import { ImportError } from '../importError';
import type { Answers, ColumnSummary } from '../questions';
import { isWeekdayName } from '../vocabulary/calendarLookup';
import { analyzeText, hasAnyConcept, splitWords } from '../vocabulary/textAnalysis';
import { buildBlockLayouts, type BlockLayout } from './blockLayout';
import { classifyColumns, namesGlucose, selectColumns, type Column } from './columns';
import { removeSideTables } from './sideTables';
import type { Table } from './tableSplitter';
import { chooseValueColumns, hasValueHeading, summarizeColumn } from './valueColumns';

export interface ClassifiedTable {
  table: Table;
  columns: Column[];
  sideColumns: Column[];
  /** The index of each of TECHNICAL_HEADINGS, when the table is a copy saved by this app. */
  technicalIndexes: number[] | undefined;
}

export interface TableLayout extends Pick<ClassifiedTable, 'table' | 'technicalIndexes'> {
  /** Empty for a table of other numbers, such as weights. */
  blocks: BlockLayout[];
  /** Columns read as blood sugar although their heading does not say so. */
  guessedColumns: ColumnSummary[];
  /** Columns of numbers with no known meaning, which were not read. */
  unusedColumns: ColumnSummary[];
}

// Timing and Category stay unnamed, because their cells are in the unknown language too.
const COPY_VISIBLE_HEADINGS = ['Date', 'Time', 'Value', 'Unit', '', '', 'Note'];
const WORKDAY_COUNT = 5;
// Such as "Week 12", which says nothing about the content. "Insulin 2025" does.
const NUMBERED_SHEET_PATTERN = /^[^\s\d]+ ?\d{1,2}$/;

function findTechnicalIndexes({ headings }: Table): number[] | undefined {
  // A row of group names above the header adds words in front.
  const names = headings.map((heading) => splitWords(heading).join('_'));
  const indexes = TECHNICAL_HEADINGS.map((heading) =>
    names.findIndex((name) => name.endsWith(heading)),
  );
  return indexes[0] === -1 ? undefined : indexes;
}

/** A copy in a language that the vocabulary lacks is read by the position of its columns. */
function translateCopyHeadings({ headings }: Table, idIndex: number | undefined): string[] {
  if (idIndex !== COPY_VISIBLE_HEADINGS.length) return headings;
  return headings.map((heading, index) => {
    const isUnknown = analyzeText(heading).concepts.size === 0;
    return (isUnknown && COPY_VISIBLE_HEADINGS[index]) || heading;
  });
}

export function classifyTable(table: Table): ClassifiedTable {
  const technicalIndexes = findTechnicalIndexes(table);
  const headings = translateCopyHeadings(table, technicalIndexes?.[0]);
  const allColumns = classifyColumns({ ...table, headings }).filter(
    ({ index }) => !technicalIndexes?.includes(index),
  );
  const columns = removeSideTables(allColumns);
  const sideColumns = allColumns.filter((column) => !columns.includes(column));
  return { table, columns, sideColumns, technicalIndexes };
}

/** A plain "Value" on a sheet named "Weight" is not blood sugar. */
function namesReadings({ table, columns }: ClassifiedTable): boolean {
  const sheetWords = analyzeText(
    table.rows[0]?.sheetName?.replace(NUMBERED_SHEET_PATTERN, '') ?? '',
  );
  const isOtherSheet =
    hasAnyConcept(sheetWords, 'other', 'summary') && !hasAnyConcept(sheetWords, 'glucose');
  return selectColumns(columns, 'number', 'sensor').some(
    isOtherSheet ? namesGlucose : hasValueHeading,
  );
}

/** "Morning" and "Evening" under the title "Blood pressure" are not blood sugar. */
function isVitalSignLog({ table, columns }: ClassifiedTable): boolean {
  const titles = table.titles.map(analyzeText);
  return (
    titles.some((words) => hasAnyConcept(words, 'vitalSign')) &&
    !titles.some((words) => hasAnyConcept(words, 'glucose')) &&
    !columns.some((column) => namesGlucose(column) || column.hints.timing === 'Fasting')
  );
}

/** The date in such a row is that of a week, not of its readings. */
function hasWeekdayColumns({ columns }: ClassifiedTable): boolean {
  const headings = selectColumns(columns, 'number').map(({ heading }) => heading);
  return headings.filter(isWeekdayName).length >= WORKDAY_COUNT;
}

function buildTableLayout(classified: ClassifiedTable, answers: Answers): TableLayout {
  const { table, columns, sideColumns, technicalIndexes } = classified;
  const { chosen, unused } = chooseValueColumns(columns, table.rows, answers);
  const blocks = buildBlockLayouts(columns, chosen);
  const unusedSideColumns = selectColumns(sideColumns, 'number').filter(hasValueHeading);
  return {
    table,
    technicalIndexes,
    blocks,
    guessedColumns: chosen.filter((column) => !hasValueHeading(column)).map(summarizeColumn),
    unusedColumns: [...unused, ...unusedSideColumns].map(summarizeColumn),
  };
}

/** Returns a layout for each table with dates and numbers. Throws when there is none. */
export function buildTableLayouts(tables: ClassifiedTable[], answers: Answers): TableLayout[] {
  const numberTables = tables.filter(
    ({ table, columns }) =>
      table.rows.length > 0 && selectColumns(columns, 'number', 'sensor').length > 0,
  );
  if (numberTables.every(isVitalSignLog)) throw new ImportError('noValues');
  const datedTables = numberTables.filter(
    (classified) =>
      selectColumns(classified.columns, 'date', 'day').length > 0 &&
      !hasWeekdayColumns(classified) &&
      !isVitalSignLog(classified),
  );
  if (datedTables.length === 0) throw new ImportError('noDates');
  const namedTables = datedTables.filter(namesReadings);
  const readTables = new Set(namedTables.length > 0 ? namedTables : datedTables);
  return numberTables.map((classified) =>
    readTables.has(classified)
      ? buildTableLayout(classified, answers)
      : { ...classified, blocks: [], guessedColumns: [], unusedColumns: [] },
  );
}
