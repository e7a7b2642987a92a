import { LOW_LIMIT_MGDL, THRESHOLDS, type Level } from './category';
import type { Timing } from './reading';
import {
  FRACTION_DIGITS,
  fromMgdl,
  MAX_MGDL,
  MIN_MGDL,
  toMgdl,
  toWholeMgdl,
  type Unit,
} from './units';

/** Inclusive bounds, as stored values. */
export interface LevelRange {
  minMgdl: number;
  maxMgdl: number;
}

/** Returns the typeable values that lie just below, and at or just above, `thresholdMgdl`. */
function getAdjacentValues(thresholdMgdl: number, unit: Unit): [below: number, above: number] {
  const step = 10 ** -FRACTION_DIGITS[unit];
  const nearest = fromMgdl(thresholdMgdl, unit);
  const above = toWholeMgdl(toMgdl(nearest, unit)) >= thresholdMgdl ? nearest : nearest + step;
  return [toMgdl(above - step, unit), toMgdl(above, unit)];
}

/** Returns the lowest and highest value of each level that can be typed in `unit`. */
export function getLevelRanges(timing: Timing, unit: Unit): Record<Level, LevelRange> {
  const [lowMax, normalMin] = getAdjacentValues(LOW_LIMIT_MGDL, unit);
  const [normalMax, preDiabeticMin] = getAdjacentValues(THRESHOLDS[timing].preDiabetic, unit);
  const [preDiabeticMax, diabeticMin] = getAdjacentValues(THRESHOLDS[timing].diabetic, unit);
  return {
    Low: { minMgdl: MIN_MGDL, maxMgdl: lowMax },
    Normal: { minMgdl: normalMin, maxMgdl: normalMax },
    PreDiabetic: { minMgdl: preDiabeticMin, maxMgdl: preDiabeticMax },
    Diabetic: { minMgdl: diabeticMin, maxMgdl: MAX_MGDL },
  };
}
