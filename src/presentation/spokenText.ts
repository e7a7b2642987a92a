import { UNITS } from '../domain/units';
import { wording } from './wording';

/** Screen readers spell a unit symbol letter by letter, so spoken text names the unit in full. */
export function expandUnitSymbols(text: string): string {
  return UNITS.reduce(
    (expanded, unit) => expanded.replaceAll(wording.units[unit], wording.spokenUnits[unit]),
    text,
  );
}
