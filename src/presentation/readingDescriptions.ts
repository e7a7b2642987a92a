import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getLevel, type Level } from '../domain/category';
import { getLevelRanges } from '../domain/levelRanges';
import { getOriginTime } from '../domain/originTime';
import { getTakenAtMs, type Reading, type ReadingFields, type Timing } from '../domain/reading';
import type { Formatter } from './formatter';

export type Measurement = Pick<Reading, 'valueMgdl' | 'timing'>;

/** A low reading is described as "Low" alone, because no sentence may call it normal. */
export function describeMeasurement(
  { valueMgdl, timing }: Measurement,
  formatter: Formatter,
): string {
  return [
    formatter.formatValueWithUnitName(valueMgdl),
    formatter.formatLevel(getLevel(valueMgdl, timing)),
    formatter.formatTiming(timing),
  ].join(', ');
}

export function describeHistoryRow(reading: Reading, formatter: Formatter): string {
  const { note } = reading;
  return [
    describeMeasurement(reading, formatter),
    formatter.formatClockTime(getTakenAtMs(reading)),
    reading.source === 'watch' && formatter.formatMessage(msg`Logged on the watch`),
    note && formatter.formatMessage(msg`Note: ${note}`),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Identifies one reading in a dialog or notice. */
export function summarizeReading(fields: ReadingFields, formatter: Formatter): string {
  const value = formatter.formatValueWithUnit(fields.valueMgdl);
  const takenAt = formatter.formatDayAndTime(getTakenAtMs(fields));
  return `${value}, ${formatter.formatTiming(fields.timing)}, ${takenAt}`;
}

/** Returns undefined unless the reading was taken in another time zone. */
export function describeOriginTime(
  reading: Pick<Reading, 'takenAt' | 'utcOffsetMinutes'>,
  formatter: Formatter,
): string | undefined {
  const origin = getOriginTime(reading);
  if (!origin) return undefined;
  const time = formatter.formatTimeOfDay(origin.time);
  const date = formatter.formatDate(origin.dateMs, 'monthDay');
  return formatter.formatMessage(msg`It was ${time} on ${date} where this was taken.`);
}

function getRangeMessage(level: Level, timing: Timing, formatter: Formatter): MessageDescriptor {
  const ranges = getLevelRanges(timing, formatter.unit);
  const limit = formatter.formatValue(ranges.Normal.minMgdl);
  if (level === 'Low') return msg`below ${limit}`;
  const min = formatter.formatValue(ranges[level].minMgdl);
  const max = formatter.formatValue(ranges[level].maxMgdl);
  return level === 'Diabetic' ? msg`${min} or more` : msg`${min} to ${max}`;
}

/** For example "100 to 125". */
export function describeLevelRange(level: Level, timing: Timing, formatter: Formatter): string {
  return formatter.formatMessage(getRangeMessage(level, timing, formatter));
}
