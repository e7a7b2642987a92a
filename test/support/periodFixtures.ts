import { selectPeriod } from '../../src/domain/period';
import { sortNewestFirst } from '../../src/domain/timeline';
import { buildReading } from './buildReading';

export const NOW_MS = Date.parse('2027-01-07T12:42:00Z');

export const TARGETS = { lowerMgdl: 80, preprandialUpperMgdl: 130, postprandialUpperMgdl: 180 };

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

/** Returns 90 days in which fasting falls from 155 to 121, with after-meal readings and one low. */
export function listImprovingFields() {
  const fasting = listDailyFields(90, (daysAgo) => ({
    valueMgdl: 121 + Math.round((daysAgo * 34) / 89) + [0, 4, -3, 2, -5][daysAgo % 5],
  }));
  const afterMeal = listDailyFields(90, (daysAgo) => ({
    timing: 'AfterMeal',
    valueMgdl: 150 + Math.floor(daysAgo / 2) + [0, 35, -20, 52][daysAgo % 4],
  })).filter((_, daysAgo) => daysAgo % 3 !== 2);
  const low = { timing: 'BeforeMeal', valueMgdl: 58, takenAt: getTimestampDaysAgo(12) };
  return [...fasting, ...afterMeal, low];
}

export function buildTimeline(readingFields) {
  return sortNewestFirst(readingFields.map(buildReading));
}

export function buildPeriod(readingFields, dayCount = 30) {
  return selectPeriod(buildTimeline(readingFields), dayCount, NOW_MS);
}
