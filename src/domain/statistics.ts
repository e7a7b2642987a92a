import { mean } from 'd3-array';
import type { Reading } from './reading';

/** Returns the unrounded mean, or undefined when `readings` is empty. */
export function getAverageMgdl(readings: readonly Reading[]): number | undefined {
  return mean(readings, (reading) => reading.valueMgdl);
}
