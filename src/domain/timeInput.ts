import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { KeypadKey } from './valueInput';

export const MAX_FUTURE_MS = 5 * millisecondsInMinute;
// One more than a valid time has, so an extra digit shows up as an error.
const MAX_DIGIT_COUNT = 5;

export const MERIDIEMS = ['AM', 'PM'] as const;
export type Meridiem = (typeof MERIDIEMS)[number];

/** `hour` is 0 to 23. */
export interface TimeOfDay {
  hour: number;
  minute: number;
}

export function isTooFarInFuture(takenAtMs: number, nowMs: number): boolean {
  return takenAtMs - nowMs > MAX_FUTURE_MS;
}

export function getTimeOfDay(epochMs: number): TimeOfDay {
  const date = new Date(epochMs);
  return { hour: date.getHours(), minute: date.getMinutes() };
}

export function getMeridiem({ hour }: TimeOfDay): Meridiem {
  return hour < 12 ? 'AM' : 'PM';
}

export function applyMeridiem({ hour, minute }: TimeOfDay, meridiem: Meridiem): TimeOfDay {
  return { hour: (hour % 12) + (meridiem === 'PM' ? 12 : 0), minute };
}

export function applyTimeKey(digits: string, key: KeypadKey): string {
  if (key === 'erase') return digits.slice(0, -1);
  return key === 'decimal' || digits.length >= MAX_DIGIT_COUNT ? digits : digits + key;
}

/** One or two digits are a whole hour; otherwise the last two digits are the minutes. */
export function splitTimeDigits(digits: string): [hourText: string, minuteText: string] {
  return digits.length <= 2 ? [digits, '00'] : [digits.slice(0, -2), digits.slice(-2)];
}

export function toTimeDigits({ hour, minute }: TimeOfDay, uses24HourClock: boolean): string {
  const hourText = uses24HourClock ? String(hour).padStart(2, '0') : String(hour % 12 || 12);
  return hourText + String(minute).padStart(2, '0');
}

/** Reads `digits` as a 24-hour time. */
export function parseTimeDigits(digits: string): TimeOfDay | undefined {
  const [hourText, minuteText] = splitTimeDigits(digits);
  const time = { hour: Number(hourText), minute: Number(minuteText) };
  if (!/^\d{1,2}$/.test(hourText) || time.hour > 23 || time.minute > 59) return undefined;
  return time;
}

/**
 * Returns each instant at which local clocks show `time` on the day of `dayMs`, earliest first:
 * none when a clock change skips that time, and two when it repeats it.
 */
export function findInstants(dayMs: number, { hour, minute }: TimeOfDay): number[] {
  const day = new Date(dayMs);
  const wallClockMs = Date.UTC(day.getFullYear(), day.getMonth(), day.getDate(), hour, minute);
  const nearbyOffsetsMs = new Set([
    getUtcOffsetMs(wallClockMs - millisecondsInDay),
    getUtcOffsetMs(wallClockMs + millisecondsInDay),
  ]);
  return Array.from(nearbyOffsetsMs, (offsetMs) => wallClockMs - offsetMs).filter(
    (instantMs) => instantMs + getUtcOffsetMs(instantMs) === wallClockMs,
  );
}

function getUtcOffsetMs(epochMs: number): number {
  return -new Date(epochMs).getTimezoneOffset() * millisecondsInMinute;
}
