import type { Timing } from './reading';
import { toWholeMgdl } from './units';

export const CATEGORIES = ['Normal', 'PreDiabetic', 'Diabetic'] as const;
export type Category = (typeof CATEGORIES)[number];

export const LEVELS = ['Low', ...CATEGORIES] as const;
/** A category, with Low split out of Normal. */
export type Level = (typeof LEVELS)[number];

/** Values below this limit carry the Low label. Their category stays Normal. */
export const LOW_LIMIT_MGDL = 70;

export const TIMING_GROUPS = ['preprandial', 'postprandial'] as const;
/** Timings that share their thresholds, their upper target and their chart. */
export type TimingGroup = (typeof TIMING_GROUPS)[number];

export function getTimingGroup(timing: Timing): TimingGroup {
  return timing === 'Fasting' || timing === 'BeforeMeal' ? 'preprandial' : 'postprandial';
}

/** The lowest whole mg/dL value of each raised category. */
export interface Thresholds {
  preDiabetic: number;
  diabetic: number;
}

const PREPRANDIAL: Thresholds = { preDiabetic: 100, diabetic: 126 };
const POSTPRANDIAL: Thresholds = { preDiabetic: 140, diabetic: 200 };

export const THRESHOLDS: Record<Timing, Thresholds> = {
  Fasting: PREPRANDIAL,
  BeforeMeal: PREPRANDIAL,
  AfterMeal: POSTPRANDIAL,
  Bedtime: POSTPRANDIAL,
};

export function getCategory(valueMgdl: number, timing: Timing): Category {
  const wholeMgdl = toWholeMgdl(valueMgdl);
  if (wholeMgdl >= THRESHOLDS[timing].diabetic) return 'Diabetic';
  return wholeMgdl >= THRESHOLDS[timing].preDiabetic ? 'PreDiabetic' : 'Normal';
}

export function isLow(valueMgdl: number): boolean {
  return toWholeMgdl(valueMgdl) < LOW_LIMIT_MGDL;
}

export function getLevel(valueMgdl: number, timing: Timing): Level {
  return isLow(valueMgdl) ? 'Low' : getCategory(valueMgdl, timing);
}
