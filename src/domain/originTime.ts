import { millisecondsInMinute } from 'date-fns/constants';
import { getTakenAtMs, type Reading } from './reading';
import type { TimeOfDay } from './timeInput';

/** The wall clock where a reading was taken. */
export interface OriginTime {
  /** Noon of that calendar date in the current zone, for date formatting. */
  dateMs: number;
  time: TimeOfDay;
}

/** Returns the current zone's offset at `epochMs`, positive east of UTC. */
export function getUtcOffsetMinutes(epochMs: number): number {
  // Subtraction, because negating 0 gives -0.
  return 0 - Math.round(new Date(epochMs).getTimezoneOffset());
}

/**
 * Returns undefined when the current zone shows the same wall clock for that instant. Both offsets
 * belong to that instant, so a daylight-saving change alone never differs.
 */
export function getOriginTime(
  reading: Pick<Reading, 'takenAt' | 'utcOffsetMinutes'>,
): OriginTime | undefined {
  const takenAtMs = getTakenAtMs(reading);
  const { utcOffsetMinutes } = reading;
  if (utcOffsetMinutes === undefined || utcOffsetMinutes === getUtcOffsetMinutes(takenAtMs)) {
    return undefined;
  }
  const clock = new Date(takenAtMs + utcOffsetMinutes * millisecondsInMinute);
  return {
    dateMs: new Date(clock.getUTCFullYear(), clock.getUTCMonth(), clock.getUTCDate(), 12).getTime(),
    time: { hour: clock.getUTCHours(), minute: clock.getUTCMinutes() },
  };
}
