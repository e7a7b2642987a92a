import { millisecondsInMinute } from 'date-fns/constants';
import { getUtcOffsetMinutes } from '../originTime';
import { applyMeridiem } from '../timeInput';
import { MIN_YEAR, type CalendarDate } from './cells/dateText';
import type { WrittenTime } from './cells/timeText';
import { getUsualHour, type TimingHints } from './cells/timingText';

const HALF_DAY_HOURS = 12;

export interface ResolvedTime {
  takenAtMs: number;
  utcOffsetMinutes: number | undefined;
  /** The hour on the clock where the reading was taken. */
  localHour: number;
  guess: 'time' | 'meridiem' | undefined;
}

function getHourDistance(left: number, right: number): number {
  const distance = Math.abs(left - right);
  return Math.min(distance, 24 - distance);
}

/** Reads "6:30" under "Dinner" as 18:30. */
function resolveHour(time: WrittenTime, hints: TimingHints): number {
  if (
    hints.meridiem &&
    time.hour <= HALF_DAY_HOURS &&
    (time.lacksMeridiem || hints.meridiem === 'PM')
  ) {
    return applyMeridiem(time, hints.meridiem).hour;
  }
  if (!time.lacksMeridiem) return time.hour;
  const namesPartOfDay = hints.hour !== undefined || hints.timing === 'Bedtime';
  if (!namesPartOfDay) return hints.followsNoon ? applyMeridiem(time, 'PM').hour : time.hour;
  const otherHour = (time.hour + HALF_DAY_HOURS) % 24;
  const usualHour = getUsualHour(hints);
  const isOtherCloser =
    getHourDistance(otherHour, usualHour) < getHourDistance(time.hour, usualHour);
  return isOtherCloser ? otherHour : time.hour;
}

/** A time without an offset is local. A missing time becomes the usual hour of the timing. */
export function resolveTime(
  { year = MIN_YEAR, month, day }: CalendarDate,
  time: WrittenTime | undefined,
  hints: TimingHints,
): ResolvedTime {
  const hour = time ? resolveHour(time, hints) : getUsualHour(hints);
  const clock = [year, month - 1, day, hour, time?.minute ?? 0, time?.second ?? 0] as const;
  const meridiemGuess = hour !== time?.hour && !hints.meridiem ? 'meridiem' : undefined;
  const guess = time ? meridiemGuess : 'time';
  const offsetMinutes = time?.offsetMinutes;
  if (offsetMinutes === undefined) {
    const takenAtMs = new Date(...clock).getTime();
    return { takenAtMs, utcOffsetMinutes: getUtcOffsetMinutes(takenAtMs), localHour: hour, guess };
  }
  const takenAtMs = Date.UTC(...clock) - offsetMinutes * millisecondsInMinute;
  // Exports write UTC wherever the person was, so it says nothing about their zone.
  return offsetMinutes === 0
    ? { takenAtMs, utcOffsetMinutes: undefined, localHour: new Date(takenAtMs).getHours(), guess }
    : { takenAtMs, utcOffsetMinutes: offsetMinutes, localHour: hour, guess };
}
