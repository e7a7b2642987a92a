import { pairs, sort } from 'd3-array';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Candidate } from './candidate';
import type { Entry } from './entry';
import { ImportError } from './importError';
import { getQuantile } from './quantile';
import { requireAnswer, type Answers } from './questions';

// More names than a household has are labels of some other kind.
const MAX_PERSON_COUNT = 6;
// Sensors record every 1 to 15 minutes. The count is a day at the slowest rate.
const MAX_SENSOR_INTERVAL_MS = 16 * millisecondsInMinute;
const MIN_SENSOR_VALUE_COUNT = 96;
const TYPICAL_INTERVAL_QUANTILE = 0.75;

/** Asks whose readings to take from a shared sheet. Returns a test for that person's entries. */
export function createPersonFilter(
  entries: readonly Entry[],
  answers: Answers,
): (entry: Entry) => boolean {
  const namesByKey = new Map(entries.map(({ person }) => [person.toLowerCase(), person]));
  namesByKey.delete('');
  if (namesByKey.size < 2 || namesByKey.size > MAX_PERSON_COUNT) return () => true;
  const options = Array.from(namesByKey.values());
  const name = requireAnswer(answers, { id: 'person', kind: 'person', options });
  return ({ person }) => person.toLowerCase() === name.toLowerCase();
}

/** Catches a sensor export whose headings do not name a sensor. */
export function assertNotSensorSeries(candidates: readonly Candidate[], answers: Answers): void {
  const timesMs = candidates
    .filter(({ savedReading, adjustments }) => !savedReading && !adjustments.includes('time'))
    .map(({ takenAtMs }) => takenAtMs);
  if (timesMs.length < MIN_SENSOR_VALUE_COUNT) return;
  const intervalsMs = pairs(sort(timesMs), (previous, next) => next - previous);
  if ((getQuantile(intervalsMs, TYPICAL_INTERVAL_QUANTILE) ?? 0) > MAX_SENSOR_INTERVAL_MS) return;
  if (requireAnswer(answers, { id: 'isSensor', kind: 'isSensor', options: [false, true] })) {
    throw new ImportError('onlySensorValues');
  }
}
