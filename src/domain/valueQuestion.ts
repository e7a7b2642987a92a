import { toValueText, toWholeMgdl, type Unit } from './units';
import { parseValueInput, type ValueInput } from './valueInput';

// Outside these limits, a bounced or missed key is likelier than a true value.
const MIN_ORDINARY_MGDL = 40;
const MAX_ORDINARY_MGDL = 399;

/** What the user must settle before a typed value is stored. Choosing an option stores it. */
export interface ValueQuestion {
  kind: 'blocked' | 'missingDecimal' | 'missingDigit' | 'extreme';
  options: ValueInput[];
  /** Set when a blocked number is valid in the other unit, but that unit is not offered. */
  unofferedUnit?: Unit;
}

interface QuestionContext {
  canOfferOtherUnit: boolean;
  /** False when the input only repeats the stored value of the reading being edited. */
  isNewValue: boolean;
}

/** Keeps the valid inputs, written as the app displays them. */
function toOptions(inputs: ValueInput[]): ValueInput[] {
  return inputs.flatMap(({ text, unit }) => {
    const valueMgdl = parseValueInput({ text, unit });
    return valueMgdl === undefined ? [] : { text: toValueText(valueMgdl, unit), unit };
  });
}

function listDecimalOptions({ text, unit }: ValueInput): ValueInput[] {
  if (unit !== 'mmol' || text.includes('.')) return [];
  return toOptions([{ text: `${text.slice(0, -1)}.${text.slice(-1)}`, unit }]);
}

function buildBlockedQuestion(input: ValueInput, canOfferOtherUnit: boolean): ValueQuestion {
  const unitOptions = toOptions([{ ...input, unit: input.unit === 'mmol' ? 'mgdl' : 'mmol' }]);
  const decimalOptions = listDecimalOptions(input);
  if (canOfferOtherUnit) return { kind: 'blocked', options: [...unitOptions, ...decimalOptions] };
  return { kind: 'blocked', options: decimalOptions, unofferedUnit: unitOptions[0]?.unit };
}

export function findValueQuestion(
  input: ValueInput,
  context: QuestionContext,
): ValueQuestion | undefined {
  const valueMgdl = parseValueInput(input);
  if (valueMgdl === undefined) return buildBlockedQuestion(input, context.canOfferOtherUnit);

  const options = [...listDecimalOptions(input), ...toOptions([input])];
  if (options.length > 1) return { kind: 'missingDecimal', options };
  if (input.text.endsWith('.')) return { kind: 'missingDigit', options };

  const wholeMgdl = toWholeMgdl(valueMgdl);
  const isExtreme = wholeMgdl < MIN_ORDINARY_MGDL || wholeMgdl > MAX_ORDINARY_MGDL;
  return isExtreme && context.isNewValue ? { kind: 'extreme', options } : undefined;
}
