import { getLevel, LEVELS } from '../domain/category';
import { getLevelRanges } from '../domain/levelRanges';
import { toWholeMgdl } from '../domain/units';
import type { Measurement } from './readingDescriptions';

// Keeps the marker's centre clear of the neighbouring segments.
const SEGMENT_INSET = 0.15;

/** Returns the marker position, from 0 to 1, on a gauge with one equal segment for each level. */
export function getGaugePosition({ valueMgdl, timing }: Measurement): number {
  const level = getLevel(valueMgdl, timing);
  const { minMgdl, maxMgdl } = getLevelRanges(timing, 'mgdl')[level];
  const fraction = (toWholeMgdl(valueMgdl) - minMgdl) / (maxMgdl - minMgdl);
  const insetFraction = SEGMENT_INSET + fraction * (1 - 2 * SEGMENT_INSET);
  return (LEVELS.indexOf(level) + insetFraction) / LEVELS.length;
}
