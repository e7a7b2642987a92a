import * as v from 'valibot';
import { getTimingGroup, isLow } from './category';
import type { Reading, Timing } from './reading';
import { toWholeMgdl } from './units';

/** Inclusive limits from the user's doctor, as stored values. */
export const targetsSchema = v.object({
  lowerMgdl: v.number(),
  preprandialUpperMgdl: v.number(),
  postprandialUpperMgdl: v.number(),
});

export type Targets = v.InferOutput<typeof targetsSchema>;
export type TargetStatus = 'below' | 'within' | 'above';

export function getUpperTargetMgdl(targets: Targets, timing: Timing): number {
  const isPreprandial = getTimingGroup(timing) === 'preprandial';
  return isPreprandial ? targets.preprandialUpperMgdl : targets.postprandialUpperMgdl;
}

/** A low is below target whatever the lower limit is. */
export function getTargetStatus(valueMgdl: number, timing: Timing, targets: Targets): TargetStatus {
  const wholeMgdl = toWholeMgdl(valueMgdl);
  if (isLow(valueMgdl) || wholeMgdl < toWholeMgdl(targets.lowerMgdl)) return 'below';
  return wholeMgdl > toWholeMgdl(getUpperTargetMgdl(targets, timing)) ? 'above' : 'within';
}

export function countWithinTargets(readings: readonly Reading[], targets: Targets): number {
  return readings.filter(
    ({ valueMgdl, timing }) => getTargetStatus(valueMgdl, timing, targets) === 'within',
  ).length;
}
