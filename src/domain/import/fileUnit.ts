import type { Unit } from '../units';

/** French logbooks use g/L, which the app does not show. */
export type FileUnit = Unit | 'gramsPerLiter';

/** Multiplying a number by `factor` expresses it in `unit`. */
export const FILE_UNITS: Record<FileUnit, { unit: Unit; factor: number }> = {
  mgdl: { unit: 'mgdl', factor: 1 },
  mmol: { unit: 'mmol', factor: 1 },
  gramsPerLiter: { unit: 'mgdl', factor: 100 },
};
