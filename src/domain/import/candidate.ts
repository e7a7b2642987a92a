import { millisecondsInMinute } from 'date-fns/constants';
import { MAX_NOTE_LENGTH } from '../note';
import { getUtcOffsetMinutes } from '../originTime';
import {
  getTakenAtMs,
  toTimestamp,
  type Reading,
  type ReadingFields,
  type Timing,
} from '../reading';
import { isTooFarInFuture } from '../timeInput';
import { getDayStartMs } from '../timeline';
import { guessTiming } from '../timingGuess';
import { isInValidRange, MAX_MGDL, toMgdl, toWholeMgdl, type Unit } from '../units';
import { MIN_YEAR, type CalendarDate } from './cells/dateText';
import type { WrittenTime } from './cells/timeText';
import type { Entry } from './entry';
import { resolveTime, type ResolvedTime } from './entryTime';
import { findOnlyUnit, findSavedMgdl } from './entryUnits';
import { FILE_UNITS, type FileUnit } from './fileUnit';
import { isShownDate } from './savedVersion';
import type { ExclusionReason, SourceRow } from './sourceRow';

/** What the preview must disclose about a reading. */
export type Adjustment =
  'timing' | 'time' | 'meridiem' | 'inheritedDate' | 'shortenedNote' | 'editedRow';

/** A reading as the file gives it, before it is compared with the logbook. */
export interface Candidate {
  row: SourceRow;
  fields: ReadingFields;
  takenAtMs: number;
  unit: Unit;
  adjustments: Adjustment[];
  /** The record in the technical columns of a saved copy. `fields` take precedence. */
  savedReading: Reading | undefined;
}

/** Two readings with the same key are duplicates. */
export function getDuplicateKey(takenAtMs: number, valueMgdl: number): number {
  return Math.floor(takenAtMs / millisecondsInMinute) * (MAX_MGDL + 1) + toWholeMgdl(valueMgdl);
}

function resolveValueMgdl(entry: Entry, fileUnit: FileUnit): number | ExclusionReason {
  const { unit, factor } = FILE_UNITS[fileUnit];
  const savedMgdl = findSavedMgdl(entry, unit);
  if (savedMgdl !== undefined) return savedMgdl;
  const number = entry.number * factor;
  const valueMgdl = toMgdl(number, unit);
  if (!isInValidRange(valueMgdl)) return 'outOfRange';
  // 22.5 among mg/dL values would otherwise turn a very high reading into a severe low.
  return (findOnlyUnit(number) ?? unit) === unit ? valueMgdl : 'otherUnit';
}

function hasSavedTime({ savedVersion, time }: Entry, date: CalendarDate): boolean {
  if (!savedVersion || !isShownDate(savedVersion, date)) return false;
  const { hour, minute } = savedVersion.shownClock;
  return time?.hour === hour && time.minute === minute;
}

/** A time that was edited in a copy from another zone is on that zone's clock. */
function getZonedTime({ time, savedVersion }: Entry): WrittenTime | undefined {
  if (!time || !savedVersion) return time;
  const { reading, shownOffsetMinutes } = savedVersion;
  const isSameZone = shownOffsetMinutes === getUtcOffsetMinutes(getTakenAtMs(reading));
  return {
    ...time,
    lacksMeridiem: false,
    offsetMinutes: isSameZone ? undefined : shownOffsetMinutes,
  };
}

function guessEntryTiming({ hints }: Entry, localHour: number): Timing {
  const timing = guessTiming(localHour, 'BeforeMeal');
  return timing === 'Fasting' && hints.isNotFasting ? 'BeforeMeal' : timing;
}

function shortenNote(note: string): string {
  if (note.length <= MAX_NOTE_LENGTH) return note;
  // A character takes two code units at most, so the slice spares splitting a huge cell.
  return Array.from(note.slice(0, 2 * MAX_NOTE_LENGTH))
    .slice(0, MAX_NOTE_LENGTH)
    .join('');
}

/** Builds the candidates of one file. Call `buildCandidate` in the file's order. */
export class CandidateBuilder {
  private readonly occurrenceCounts = new Map<string, number>();

  constructor(private readonly nowMs: number) {}

  buildCandidate(
    entry: Entry,
    date: CalendarDate | undefined,
    fileUnit: FileUnit,
  ): Candidate | ExclusionReason {
    if (!date) return 'invalidDate';
    const valueMgdl = resolveValueMgdl(entry, fileUnit);
    if (typeof valueMgdl === 'string') return valueMgdl;

    const savedReading = entry.savedVersion?.reading;
    const savedTime = hasSavedTime(entry, date) ? savedReading : undefined;
    const time = resolveTime(date, getZonedTime(entry), entry.hints);
    const timeProblem = !savedTime && this.findTimeProblem(date, time);
    if (timeProblem) return timeProblem;
    const takenAtMs = savedTime
      ? getTakenAtMs(savedTime)
      : this.getDistinctTimeMs(entry, time, valueMgdl);

    const givenTiming = entry.hints.timing ?? savedReading?.timing;
    const note = shortenNote(entry.note);
    const fields: ReadingFields = {
      valueMgdl,
      takenAt: savedTime?.takenAt ?? toTimestamp(takenAtMs),
      utcOffsetMinutes: (savedTime ?? time).utcOffsetMinutes,
      timing: givenTiming ?? guessEntryTiming(entry, time.localHour),
      note: note || undefined,
    };

    const adjustments: Adjustment[] = [];
    if (!givenTiming) adjustments.push('timing');
    if (time.guess) adjustments.push(time.guess);
    if (entry.isDateInherited) adjustments.push('inheritedDate');
    if (note !== entry.note) adjustments.push('shortenedNote');
    const isAsSaved = savedTime?.valueMgdl === valueMgdl && savedTime.timing === fields.timing;
    if (entry.isCopyRow && !isAsSaved) adjustments.push('editedRow');
    const { unit } = FILE_UNITS[fileUnit];
    return { row: entry.row, fields, takenAtMs, unit, adjustments, savedReading };
  }

  private findTimeProblem(
    { year = 0 }: CalendarDate,
    time: ResolvedTime,
  ): ExclusionReason | undefined {
    if (year < MIN_YEAR || Number.isNaN(time.takenAtMs)) return 'invalidDate';
    if (!isTooFarInFuture(time.takenAtMs, this.nowMs)) return undefined;
    const isToday = time.takenAtMs < getDayStartMs(this.nowMs, 1);
    return isToday && time.guess === 'time' ? 'usualTimeAhead' : 'futureTime';
  }

  /** Equal values in one row, or on one day without times, go a minute apart to stay two readings. */
  private getDistinctTimeMs(
    { row, cellText }: Entry,
    time: ResolvedTime,
    valueMgdl: number,
  ): number {
    if (time.guess !== 'time' && cellText === undefined) return time.takenAtMs;
    const scope = time.guess === 'time' ? '' : row.rowNumber;
    const key = `${row.sheetName}:${scope}:${getDuplicateKey(time.takenAtMs, valueMgdl)}`;
    const count = this.occurrenceCounts.get(key) ?? 0;
    this.occurrenceCounts.set(key, count + 1);
    return time.takenAtMs + count * millisecondsInMinute;
  }
}
