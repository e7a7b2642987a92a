import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getTakenAtMs } from './reading';
import { getAverageMgdl } from './statistics';
import type { Timeline } from './timeline';
import { roundHalfUp } from './units';

export const MIN_A1C_READING_COUNT = 10;
export const MIN_A1C_DAY_COUNT = 14;

type A1cEstimate =
  | { status: 'estimated'; percent: number }
  | { status: 'insufficientData'; missingReadingCount: number; missingDayCount: number };

/** Counts the local days from the oldest reading to the newest, both included. */
function countSpannedDays(readings: Timeline): number {
  const newest = readings[0];
  const oldest = readings.at(-1);
  if (!newest || !oldest) return 0;
  return differenceInCalendarDays(getTakenAtMs(newest), getTakenAtMs(oldest)) + 1;
}

/** `readings` must include every timing: a fasting-only mean understates A1C. */
export function estimateA1c(readings: Timeline): A1cEstimate {
  const missingReadingCount = Math.max(0, MIN_A1C_READING_COUNT - readings.length);
  const missingDayCount = Math.max(0, MIN_A1C_DAY_COUNT - countSpannedDays(readings));
  const averageMgdl = getAverageMgdl(readings);
  if (averageMgdl === undefined || missingReadingCount > 0 || missingDayCount > 0) {
    return { status: 'insufficientData', missingReadingCount, missingDayCount };
  }
  return { status: 'estimated', percent: roundHalfUp((averageMgdl + 46.7) / 28.7, 1) };
}
