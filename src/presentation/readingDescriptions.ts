import { getLevel, type Level } from '../domain/category';
import { getLevelRanges } from '../domain/levelRanges';
import { getTakenAtMs, type Reading, type ReadingFields, type Timing } from '../domain/reading';
import { fromMgdl } from '../domain/units';
import type { Formatter } from './formatter';
import { wording } from './wording';

export type Measurement = Pick<Reading, 'valueMgdl' | 'timing'>;

/** A low reading is spoken as "Low" alone, because no sentence may call it normal. */
export function describeMeasurement(
  { valueMgdl, timing }: Measurement,
  formatter: Formatter,
): string {
  const level = wording.levels[getLevel(valueMgdl, timing)];
  return `${formatter.formatValueWithUnitName(valueMgdl)}, ${level}, ${wording.timings[timing]}`;
}

export function describeHistoryRow(reading: Reading, formatter: Formatter): string {
  return [
    describeMeasurement(reading, formatter),
    formatter.formatClockTime(getTakenAtMs(reading)),
    reading.source === 'watch' && wording.reading.loggedOnWatch,
    reading.note && wording.form.formatNoteLabel(reading.note),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Identifies one reading in a dialog or notice. */
export function summarizeReading(fields: ReadingFields, formatter: Formatter): string {
  const value = formatter.formatValueWithUnit(fields.valueMgdl);
  const takenAt = formatter.formatDayAndTime(getTakenAtMs(fields));
  return `${value}, ${wording.timings[fields.timing]}, ${takenAt}`;
}

/** For example "100 to 125". */
export function describeLevelRange(level: Level, timing: Timing, formatter: Formatter): string {
  const ranges = getLevelRanges(timing, formatter.unit);
  if (level === 'Low') return wording.formatBelow(formatter.formatValue(ranges.Normal.minMgdl));
  const min = formatter.formatValue(ranges[level].minMgdl);
  if (level === 'Diabetic') return wording.formatAtLeast(min);
  return wording.formatBetween(min, formatter.formatValue(ranges[level].maxMgdl));
}

export function explainLevel({ valueMgdl, timing }: Measurement, formatter: Formatter): string {
  const { unit } = formatter;
  const level = getLevel(valueMgdl, timing);
  // 199 mg/dL is Pre-Diabetic, yet it rounds to 11.1 mmol/L, where the next level starts.
  const { maxMgdl } = getLevelRanges(timing, unit)[level];
  if (fromMgdl(valueMgdl, unit) > fromMgdl(maxMgdl, unit)) {
    return wording.reading.formatRoundedExplanation(
      timing,
      formatter.formatValue(valueMgdl),
      level,
    );
  }
  const range = describeLevelRange(level, timing, formatter);
  return wording.reading.formatExplanation(timing, range, level);
}
