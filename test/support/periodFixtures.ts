import { selectPeriod } from '../../src/domain/period';
import { getDayStartMs, sortNewestFirst } from '../../src/domain/timeline';
import { Formatter } from '../../src/presentation/formatter';
import { buildReading } from './buildReading';

const NOW_MS = Date.parse('2027-01-07T12:42:00Z');

/** Returns 12:00 UTC, `dayCount` days before 7 January 2027. */
export function getTimestampDaysAgo(dayCount) {
  return new Date(Date.UTC(2027, 0, 7 - dayCount, 12)).toISOString();
}

/** Returns the fields of one reading a day, newest first, ending on 7 January 2027. */
export function listDailyFields(dayCount, getFields = (dayIndex) => ({})) {
  return Array.from({ length: dayCount }, (_, dayIndex) => ({
    takenAt: getTimestampDaysAgo(dayIndex),
    ...getFields(dayIndex),
  }));
}

export function buildPeriod(readingFields, dayCount = 30) {
  return selectPeriod(sortNewestFirst(readingFields.map(buildReading)), dayCount, NOW_MS);
}

export function buildFormatter({ unit = 'mgdl', ...overrides } = {}) {
  const region = { regionCode: 'US', decimalSeparator: '.', uses24HourClock: false, ...overrides };
  return new Formatter(unit, region, getDayStartMs(NOW_MS));
}
