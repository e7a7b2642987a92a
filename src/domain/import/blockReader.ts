import { MEAL_TIMINGS } from '../timingGuess';
import { parseDate, type WrittenDate } from './cells/dateText';
import { parseOffsetMinutes, parseTime, type WrittenTime } from './cells/timeText';
import {
  mergeTimingHints,
  parseMark,
  parseTimingInNote,
  parseTimingTags,
  type TimingHints,
} from './cells/timingText';
import { parseValues, type WrittenValue } from './cells/valueText';
import type { Entry } from './entry';
import { isMidnight, type BlockLayout, type ValueSource } from './layout/blockLayout';
import type { Column } from './layout/columns';
import type { TableLayout } from './layout/tableLayouts';
import type { TableRow } from './layout/tableSplitter';
import { memoizeByText } from './memoizeByText';
import { readNote } from './noteCell';
import { findRowTypeExclusion } from './rowType';
import { parseSavedVersion } from './savedVersion';
import { getCellText, type Exclusion, type ExclusionReason } from './sourceRow';
import { findMonth } from './vocabulary/calendarLookup';
import { analyzeText, hasAnyConcept, splitWords } from './vocabulary/textAnalysis';

type RowFields = Pick<Entry, 'row' | 'date' | 'isDateInherited'>;

/** Turns the rows of one block into entries. Call `readRow` in the file's order. */
export class BlockReader {
  private readonly analyzeText = memoizeByText(analyzeText);
  private readonly parseTimingTags = memoizeByText(parseTimingTags);
  private readonly parseTimingInNote = memoizeByText(parseTimingInNote);
  private lastDatedRow: TableRow | undefined;

  constructor(
    private readonly layout: TableLayout,
    private readonly block: BlockLayout,
  ) {}

  /** Returns an empty list when the block has no value in this row. */
  readRow(row: TableRow): (Entry | Exclusion)[] {
    const { block } = this;
    const isDateInherited = getCellText(row, block.date) === '';
    if (!isDateInherited) this.lastDatedRow = row;
    const sources = block.sources.filter(({ value }) => getCellText(row, value) !== '');
    if (sources.length === 0) {
      const hasSensorValue = block.sensors.some((column) => getCellText(row, column) !== '');
      return hasSensorValue ? [{ row, reason: 'sensorValue' }] : [];
    }

    const date = this.lastDatedRow && this.readDate(this.lastDatedRow);
    // A copy holds readings only, whatever their categories and notes say.
    const isCopy = this.layout.technicalIndexes !== undefined;
    const reason =
      (isCopy ? undefined : findRowTypeExclusion(row, block, this.analyzeText)) ??
      this.findDateExclusion(row, date, sources);
    if (reason || !date) return [{ row, reason: reason ?? 'invalidDate' }];
    return sources.flatMap((source): (Entry | Exclusion)[] => {
      const entries = this.readEntries({ row, date, isDateInherited }, source, sources.length);
      if (typeof entries !== 'string') return entries;
      const cellText = sources.length > 1 ? getCellText(row, source.value) : undefined;
      return [{ row, reason: entries, cellText }];
    });
  }

  private readDate(row: TableRow): WrittenDate | undefined {
    const text = getCellText(row, this.block.date);
    const isDayNumber = this.block.date.role === 'day' && /^\d\d?\D{0,2}$/.test(text);
    const date = isDayNumber ? this.readDayAndMonth(row, text) : parseDate(text);
    const year = Number(getCellText(row, this.block.year));
    return year && date?.numbers.length === 2
      ? { ...date, numbers: [...date.numbers, year] }
      : date;
  }

  private readDayAndMonth(row: TableRow, text: string): WrittenDate | undefined {
    const monthText = getCellText(row, this.block.month);
    const month =
      Number(monthText) || findMonth(splitWords(monthText).join('')) || row.period.month;
    if (!month) return undefined;
    return { text, numbers: [Number.parseInt(text, 10), month], order: 'DMY', time: undefined };
  }

  /** A row takes the date above it only if it has a time or timing, which a total lacks. */
  private findDateExclusion(
    row: TableRow,
    date: WrittenDate | undefined,
    sources: ValueSource[],
  ): ExclusionReason | undefined {
    const dateText = getCellText(row, this.block.date);
    const labels = date && dateText ? [dateText.replace(/[\d:]/g, '')] : row.cells;
    const isSummaryLabel = (text: string): boolean =>
      !/\d ?min/i.test(text) && hasAnyConcept(this.analyzeText(text), 'summary');
    if (labels.some(isSummaryLabel)) return 'summary';
    if (dateText) return undefined;
    const continuesDay = sources
      .flatMap(({ time, timings }) => [time, ...timings])
      .some((column) => getCellText(row, column) !== '');
    return date && continuesDay ? undefined : 'missingDate';
  }

  private readEntries(
    rowFields: RowFields,
    source: ValueSource,
    filledSourceCount: number,
  ): Entry[] | ExclusionReason {
    const { row, date, isDateInherited } = rowFields;
    if (this.hasStraySeparator(row, source)) return 'splitValue';
    const valueText = getCellText(row, source.value);
    const values = parseValues(valueText);
    if (typeof values === 'string') return values;
    const timeColumn = source.time ?? (filledSourceCount === 1 ? this.block.sharedTime : undefined);
    const timedSource = { ...source, time: timeColumn };
    const rowTime = this.readTime(rowFields, timedSource);
    if (rowTime === 'invalidTime') return rowTime;
    // One time in a list means one reading, so "120/80" is something else.
    const isListRow = this.block.sources.length === 1;
    if (isListRow && rowTime && values.length > 1 && !values[0]?.time) return 'unclearValue';

    const { technicalIndexes } = this.layout;
    const savedVersion = technicalIndexes && parseSavedVersion(row, technicalIndexes);
    // A copy in an unknown language has no timing column, and relies on its technical one.
    const lacksTiming = (column: Column): boolean =>
      !this.parseTimingTags(getCellText(row, column)).timing;
    if (savedVersion && source.timings.some(lacksTiming)) return 'unclearTiming';
    const notes = source.notes.map((column) => readNote(row, column, this.layout));
    // Such as "101/151" under "Lunch (before/after)".
    const { concepts } = source.value.words;
    const isMealPair = values.length === 2 && concepts.has('before') && concepts.has('after');
    return values.map((value, index) => ({
      row,
      date,
      isDateInherited,
      cellText: filledSourceCount * values.length > 1 ? valueText : undefined,
      number: value.number,
      unitLabel:
        value.unit ??
        this.analyzeText(getCellText(row, this.block.unit)).unit ??
        source.value.words.unit,
      time: value.time ?? rowTime,
      hints: {
        ...this.readHints(row, timedSource, { ...value, time: value.time ?? rowTime }),
        ...(isMealPair && { timing: MEAL_TIMINGS[index] }),
      },
      note: [value.remark, ...notes].filter(Boolean).join('; '),
      person: getCellText(row, this.block.person),
      isCopyRow: technicalIndexes !== undefined,
      savedVersion,
    }));
  }

  /** Detects an unquoted "6,2" or "Aug 7, 2017" in a comma-separated file. */
  private hasStraySeparator({ cells }: TableRow, { value }: ValueSource): boolean {
    const headingCount = this.layout.table.headings.length;
    if (headingCount === 0 || cells.length <= headingCount) return false;
    const valueAndNextCell = cells.slice(value.index, value.index + 2).join();
    return value.index >= headingCount || /^ ?[1-3]?\d,\d\d?\s?$/.test(valueAndNextCell);
  }

  private readTimeText(row: TableRow, source: ValueSource): string {
    const text = getCellText(row, source.time);
    return this.block.hasSuffixedHours ? text.replace(/^(\d) ?(h|uur)$/i, '0$1:00') : text;
  }

  private readTime(
    { row, date, isDateInherited }: RowFields,
    source: ValueSource,
  ): WrittenTime | 'invalidTime' | undefined {
    const { block } = this;
    const isPadding = isDateInherited || (block.hasPaddedDates && isMidnight(date.time));
    let time = source.headingTime ?? (isPadding ? undefined : date.time);
    const timeText = this.readTimeText(row, source);
    // Beside a date that has a time, an unnamed column of times may be a duration.
    const isTimeHeading = source.time && hasAnyConcept(source.time.words, 'time');
    if (/\d/.test(timeText) && (!time || isTimeHeading)) {
      time = parseTime(timeText);
      if (!time && !this.parseTimingTags(timeText).timing) return 'invalidTime';
    }
    if (!time) return undefined;

    const isUtc = [block.date, source.time].some(
      (each) => each && hasAnyConcept(each.words, 'utc'),
    );
    const columnOffset = isUtc ? 0 : block.zone && parseOffsetMinutes(getCellText(row, block.zone));
    return {
      hour: time.hour,
      minute: time.minute,
      second: time.second,
      lacksMeridiem: time.lacksMeridiem && !block.has24HourTimes,
      offsetMinutes: time.offsetMinutes ?? columnOffset,
    };
  }

  private readHints(row: TableRow, source: ValueSource, value: WrittenValue): TimingHints {
    const markHints = this.block.marks.map((mark): TimingHints => {
      const markText = getCellText(row, mark);
      const isMarked = markText === '' ? undefined : parseMark(markText);
      if (isMarked) return mark.hints;
      return isMarked === false && mark.hints.timing === 'Fasting' ? { isNotFasting: true } : {};
    });
    const notes = this.layout.technicalIndexes ? [] : source.notes;
    // The note "late dinner" must not move a reading from 7:00 to 19:00.
    const noteHints = notes
      .map((column) => this.parseTimingInNote(getCellText(row, column)))
      .filter(({ timing, hour }) => !value.time || timing !== undefined || hour === undefined);
    const timeWords = this.readTimeText(row, source).replace(/[\d:.]{3,}|\d+ ?h ?\d\d/i, '');
    return mergeTimingHints([
      this.parseTimingInNote(value.remark ?? ''),
      source.value.hints,
      ...source.timings.map((column) => this.parseTimingTags(getCellText(row, column))),
      ...markHints,
      this.parseTimingTags(timeWords),
      source.time?.hints ?? {},
      ...noteHints,
    ]);
  }
}
