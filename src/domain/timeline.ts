import { bisector } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { getTakenAtMs, type Reading } from './reading';
import { MAX_FUTURE_MS } from './timeInput';

/** Live readings sorted by `takenAt`, newest first. */
export type Timeline = readonly Reading[];

/** `startMs` is inclusive and `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface DayGroup {
  dayStartMs: number;
  readings: Reading[];
}

// d3 bisects ascending values, so the descending times are negated.
const timelineBisector = bisector((reading: Reading) => -getTakenAtMs(reading));

export function sortNewestFirst(readings: readonly Reading[]): Timeline {
  return readings
    .map((reading) => ({ reading, takenAtMs: getTakenAtMs(reading) }))
    .sort(
      (left, right) =>
        right.takenAtMs - left.takenAtMs ||
        Date.parse(right.reading.createdAt) - Date.parse(left.reading.createdAt) ||
        (right.reading.id > left.reading.id ? 1 : -1),
    )
    .map(({ reading }) => reading);
}

/** Returns the first instant of the local day that lies `dayOffset` days from `epochMs`. */
export function getDayStartMs(epochMs: number, dayOffset = 0): number {
  // Stepping from noon keeps a skipped hour from spilling into the next day.
  const noonMs = new Date(epochMs).setHours(12);
  return startOfDay(addDays(noonMs, dayOffset)).getTime();
}

/** Returns the range made of today and the `dayCount - 1` local days before it. */
export function getRecentDaysRange(dayCount: number, nowMs: number): TimeRange {
  return { startMs: getDayStartMs(nowMs, 1 - dayCount), endMs: getDayStartMs(nowMs, 1) };
}

/** Binary search for the index of the first reading taken before `epochMs`. */
function findFirstIndexBefore(timeline: Timeline, epochMs: number): number {
  return timelineBisector.right(timeline, -epochMs);
}

export function selectRange(timeline: Timeline, { startMs, endMs }: TimeRange): Timeline {
  return timeline.slice(
    findFirstIndexBefore(timeline, endMs),
    findFirstIndexBefore(timeline, startMs),
  );
}

/** Skips readings that a wrong clock dated in the future. If all are, returns the nearest. */
export function findLastReading(timeline: Timeline, nowMs: number): Reading | undefined {
  return timeline[findFirstIndexBefore(timeline, nowMs + MAX_FUTURE_MS + 1)] ?? timeline.at(-1);
}

export function groupByLocalDay(timeline: Timeline): DayGroup[] {
  const groups: DayGroup[] = [];
  let group: DayGroup | undefined;
  for (const reading of timeline) {
    const takenAtMs = getTakenAtMs(reading);
    if (!group || takenAtMs < group.dayStartMs) {
      group = { dayStartMs: startOfDay(takenAtMs).getTime(), readings: [] };
      groups.push(group);
    }
    group.readings.push(reading);
  }
  return groups;
}
