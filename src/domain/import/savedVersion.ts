import { millisecondsInMinute } from 'date-fns/constants';
import * as v from 'valibot';
import { getTakenAtMs, readingSchema, type Reading } from '../reading';
import type { TimeOfDay } from '../timeInput';
import type { CalendarDate } from './cells/dateText';
import { parseNumber } from './cells/numberText';
import { TECHNICAL_HEADINGS, type TechnicalCells } from './copyFormat';
import type { SourceRow } from './sourceRow';

/** What the technical columns of a copy say about a row. The note has no such column. */
export interface SavedVersion {
  reading: Reading;
  shownOffsetMinutes: number;
  /** The visible date and time that the row was saved with. */
  shownClock: CalendarDate & TimeOfDay;
}

/** Returns undefined for a row that was added by hand or whose technical cells were changed. */
export function parseSavedVersion(row: SourceRow, indexes: number[]): SavedVersion | undefined {
  const getCell = (heading: keyof TechnicalCells): string =>
    row.cells[indexes[TECHNICAL_HEADINGS.indexOf(heading)] ?? -1]?.trim() ?? '';
  const utcOffsetMinutes = parseNumber(getCell('utc_offset_minutes'));
  const shownOffsetMinutes = parseNumber(getCell('shown_offset_minutes'));
  const result = v.safeParse(readingSchema, {
    id: getCell('tallydrop_id'),
    valueMgdl: parseNumber(getCell('value_mgdl')),
    takenAt: getCell('taken_at'),
    ...(utcOffsetMinutes !== undefined && { utcOffsetMinutes }),
    timing: getCell('timing_code'),
    source: getCell('source'),
    createdAt: getCell('created_at'),
    updatedAt: getCell('updated_at'),
    deleted: false,
    syncState: 'local',
  });
  if (!result.success || shownOffsetMinutes === undefined) return undefined;
  const clock = new Date(getTakenAtMs(result.output) + shownOffsetMinutes * millisecondsInMinute);
  const shownClock = {
    year: clock.getUTCFullYear(),
    month: clock.getUTCMonth() + 1,
    day: clock.getUTCDate(),
    hour: clock.getUTCHours(),
    minute: clock.getUTCMinutes(),
  };
  return { reading: result.output, shownOffsetMinutes, shownClock };
}

export function isShownDate({ shownClock }: SavedVersion, date: CalendarDate | undefined): boolean {
  return (
    date?.year === shownClock.year &&
    date?.month === shownClock.month &&
    date.day === shownClock.day
  );
}
