import { getTakenAtMs, type Reading, type ReadingFields } from './reading';
import { selectRange, type Timeline } from './timeline';
import { toWholeMgdl } from './units';

const DUPLICATE_WINDOW_MS = 60_000;

export function findDuplicate(
  timeline: Timeline,
  candidate: ReadingFields & Pick<Reading, 'id'>,
): Reading | undefined {
  const takenAtMs = getTakenAtMs(candidate);
  return selectRange(timeline, {
    startMs: takenAtMs - DUPLICATE_WINDOW_MS,
    endMs: takenAtMs + DUPLICATE_WINDOW_MS + 1,
  }).find(
    (reading) =>
      reading.id !== candidate.id &&
      reading.timing === candidate.timing &&
      toWholeMgdl(reading.valueMgdl) === toWholeMgdl(candidate.valueMgdl),
  );
}
