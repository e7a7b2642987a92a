import { randomInt, randomLcg, randomNormal } from 'd3-random';
import { createReading, toTimestamp, type Reading, type Timing } from '../src/domain/reading';
import { getDayStartMs } from '../src/domain/timeline';

const DAILY_ROUTINE: { timing: Timing; hour: number; meanMgdl: number; deviation: number }[] = [
  { timing: 'Bedtime', hour: 21, meanMgdl: 132, deviation: 22 },
  { timing: 'AfterMeal', hour: 14, meanMgdl: 156, deviation: 34 },
  { timing: 'BeforeMeal', hour: 11, meanMgdl: 98, deviation: 18 },
  { timing: 'Fasting', hour: 7, meanMgdl: 108, deviation: 13 },
];
const NOTES = [
  'Late dinner last night',
  'Walked for half an hour',
  'Cake at the café',
  'Slept badly',
  'Felt a little shaky',
  'New box of test strips',
];
const NOTE_PROBABILITY = 0.12;
const LOWEST_SAMPLE_MGDL = 52;

export const SAMPLE_READINGS_PER_DAY = DAILY_ROUTINE.length;

/** Returns `count` readings, newest first, going back from `nowMs`. A seed fixes the result. */
export function createSampleReadings(count: number, nowMs: number, seed: number): Reading[] {
  const random = randomLcg(seed);
  const drawInteger = (limit: number): number => randomInt.source(random)(limit)();
  const readings: Reading[] = [];
  for (let dayOffset = 0; readings.length < count; dayOffset -= 1) {
    for (const { timing, hour, meanMgdl, deviation } of DAILY_ROUTINE) {
      const takenAtMs = new Date(getDayStartMs(nowMs, dayOffset)).setHours(hour, drawInteger(60));
      if (takenAtMs > nowMs) continue;
      const drawnMgdl = Math.round(randomNormal.source(random)(meanMgdl, deviation)());
      const fields = {
        id: 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
          drawInteger(16).toString(16),
        ),
        valueMgdl: Math.max(LOWEST_SAMPLE_MGDL, drawnMgdl),
        takenAt: toTimestamp(takenAtMs),
        timing,
        note: random() < NOTE_PROBABILITY ? NOTES[drawInteger(NOTES.length)] : undefined,
      };
      readings.push(createReading({ ...fields, source: 'phone' }, takenAtMs));
    }
  }
  return readings.slice(0, count);
}
