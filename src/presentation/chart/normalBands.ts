import { getLevelRanges, type LevelRange } from '../../domain/levelRanges';
import type { TimingFilter } from '../../domain/period';
import { TIMINGS, type Timing } from '../../domain/reading';
import type { Unit } from '../../domain/units';

export interface NormalBand extends LevelRange {
  timings: Timing[];
}

/** Returns each distinct normal range of the timings that `filter` matches, narrowest first. */
export function getNormalBands(filter: TimingFilter, unit: Unit): NormalBand[] {
  const bands: NormalBand[] = [];
  for (const timing of filter === 'Any' ? TIMINGS : [filter]) {
    const range = getLevelRanges(timing, unit).Normal;
    const sharedBand = bands.find((band) => band.maxMgdl === range.maxMgdl);
    if (sharedBand) sharedBand.timings.push(timing);
    else bands.push({ ...range, timings: [timing] });
  }
  return bands;
}
