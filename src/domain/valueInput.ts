import { isInValidRange, MAX_MGDL, toMgdl, type Unit } from './units';

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type KeypadKey = Digit | 'decimal' | 'erase';

/** `text` always uses "." as its decimal separator. */
export interface ValueInput {
  text: string;
  unit: Unit;
}

// Longer than any valid value, so a key is dropped only from text that is already blocked.
const MAX_TEXT_LENGTH = 6;
const VALUE_PATTERNS: Record<Unit, RegExp> = {
  mgdl: /^\d{2,3}$/,
  mmol: /^\d{1,2}(\.(\d0?)?)?$/,
};

export function applyValueKey(text: string, key: KeypadKey): string {
  if (key === 'erase') return text.slice(0, -1);
  if (text.length >= MAX_TEXT_LENGTH) return text;
  if (key === 'decimal') return text.includes('.') ? text : `${text || '0'}.`;
  return text === '0' ? key : text + key;
}

/** Returns the value in mg/dL, or undefined when the input must not be saved. */
export function parseValueInput({ text, unit }: ValueInput): number | undefined {
  if (!VALUE_PATTERNS[unit].test(text)) return undefined;
  const valueMgdl = toMgdl(Number(text), unit);
  return isInValidRange(valueMgdl) ? valueMgdl : undefined;
}

/** Like `parseValueInput`, but undefined while more keys could form a different valid value. */
export function parseCompleteValueInput(input: ValueInput): number | undefined {
  const isPrefix =
    input.unit === 'mgdl' ? Number(input.text) * 10 <= MAX_MGDL : !/\.\d/.test(input.text);
  return isPrefix ? undefined : parseValueInput(input);
}
