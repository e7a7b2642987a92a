export const UNITS = ['mgdl', 'mmol'] as const;
export const UNIT_MODES = ['auto', ...UNITS] as const;
export type Unit = (typeof UNITS)[number];
export type UnitMode = (typeof UNIT_MODES)[number];

export const MIN_MGDL = 20;
export const MAX_MGDL = 600;
export const FRACTION_DIGITS: Record<Unit, number> = { mgdl: 0, mmol: 1 };
const MGDL_PER_UNIT: Record<Unit, number> = { mgdl: 1, mmol: 18 };
// Absorbs binary floating-point error, so that an exact decimal half rounds up.
const ROUNDING_EPSILON = 1e-7;

function roundToInteger(value: number): number {
  return Math.round(value + ROUNDING_EPSILON);
}

export function roundHalfUp(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return roundToInteger(value * factor) / factor;
}

export function resolveUnit(unitMode: UnitMode, regionCode: string | null): Unit {
  if (unitMode !== 'auto') return unitMode;
  return regionCode === 'US' ? 'mgdl' : 'mmol';
}

/** Converts an entered value to the stored form: mg/dL with one decimal. */
export function toMgdl(value: number, unit: Unit): number {
  return roundHalfUp(value * MGDL_PER_UNIT[unit], 1);
}

/** Converts a stored value or mean to `unit`, rounded for display. */
export function fromMgdl(valueMgdl: number, unit: Unit): number {
  return roundHalfUp(valueMgdl / MGDL_PER_UNIT[unit], FRACTION_DIGITS[unit]);
}

/** Returns the displayed digits, with "." as the decimal separator. */
export function toValueText(valueMgdl: number, unit: Unit): string {
  return fromMgdl(valueMgdl, unit).toFixed(FRACTION_DIGITS[unit]);
}

/** Every rule compares whole mg/dL: 1.1 mmol/L is stored as 19.8 and must be valid. */
export function toWholeMgdl(valueMgdl: number): number {
  return roundToInteger(valueMgdl);
}

export function isInValidRange(valueMgdl: number): boolean {
  const wholeMgdl = toWholeMgdl(valueMgdl);
  return wholeMgdl >= MIN_MGDL && wholeMgdl <= MAX_MGDL;
}
