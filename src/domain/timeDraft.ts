import { millisecondsInMinute } from 'date-fns/constants';
import {
  applyMeridiem,
  findInstants,
  getMeridiem,
  getTimeOfDay,
  isTooFarInFuture,
  parseTimeDigits,
  type Meridiem,
  type TimeOfDay,
} from './timeInput';
import { getDayStartMs } from './timeline';

export const OCCURRENCES = ['first', 'second'] as const;

/** The state of the time editor. */
export interface TimeDraft {
  initialMs: number;
  dayStartMs: number;
  /** The time in effect until `digits` are typed. */
  baseTime: TimeOfDay;
  digits: string | undefined;
  /** Undefined on a 24-hour clock. */
  meridiem: Meridiem | undefined;
  /** Selects between the two instants of a time that a clock change repeats. */
  occurrence: (typeof OCCURRENCES)[number];
}

export type TimeError = 'invalidTime' | 'skippedTime' | 'futureTime';
export type TimeResolution = { error: TimeError } | { takenAtMs: number };

function isSameMinute(minuteStartMs: number | undefined, epochMs: number): boolean {
  return minuteStartMs === Math.floor(epochMs / millisecondsInMinute) * millisecondsInMinute;
}

export function createTimeDraft(initialMs: number, uses24HourClock: boolean): TimeDraft {
  const baseTime = getTimeOfDay(initialMs);
  const [, secondInstantMs] = findInstants(initialMs, baseTime);
  return {
    initialMs,
    dayStartMs: getDayStartMs(initialMs),
    baseTime,
    digits: undefined,
    meridiem: uses24HourClock ? undefined : getMeridiem(baseTime),
    occurrence: isSameMinute(secondInstantMs, initialMs) ? 'second' : 'first',
  };
}

export function getDraftTimeOfDay(draft: TimeDraft): TimeOfDay | undefined {
  return draft.digits === undefined
    ? draft.baseTime
    : parseTimeDigits(draft.digits, draft.meridiem);
}

/** Follows a time typed in 24-hour form. Undefined on a 24-hour clock. */
export function getDraftMeridiem(draft: TimeDraft): Meridiem | undefined {
  const time = getDraftTimeOfDay(draft);
  return draft.meridiem && time ? getMeridiem(time) : draft.meridiem;
}

export function selectMeridiem(draft: TimeDraft, meridiem: Meridiem): TimeDraft {
  const time = getDraftTimeOfDay(draft);
  if (!time) return { ...draft, meridiem };
  return { ...draft, meridiem, baseTime: applyMeridiem(time, meridiem), digits: undefined };
}

export function isRepeatedTime(draft: TimeDraft): boolean {
  const time = getDraftTimeOfDay(draft);
  return time !== undefined && findInstants(draft.dayStartMs, time).length > 1;
}

/** Resolves to `initialMs`, seconds included, when the draft still shows that minute. */
export function resolveTimeDraft(draft: TimeDraft, nowMs: number): TimeResolution {
  const time = getDraftTimeOfDay(draft);
  if (!time) return { error: 'invalidTime' };
  const takenAtMs = findInstants(draft.dayStartMs, time).at(draft.occurrence === 'first' ? 0 : -1);
  if (takenAtMs === undefined) return { error: 'skippedTime' };
  if (isSameMinute(takenAtMs, draft.initialMs)) return { takenAtMs: draft.initialMs };
  return isTooFarInFuture(takenAtMs, nowMs) ? { error: 'futureTime' } : { takenAtMs };
}
