import type { I18n } from '@lingui/core';
import { UNITS } from '../domain/units';
import { UNIT_NAMES, UNIT_SYMBOLS } from './messages';

/** Screen readers spell a unit symbol letter by letter, so their text names the unit in full. */
export function expandUnitSymbols(text: string, i18n: I18n): string {
  return UNITS.reduce(
    (expanded, unit) => expanded.replaceAll(UNIT_SYMBOLS[unit], () => i18n._(UNIT_NAMES[unit])),
    text,
  );
}
