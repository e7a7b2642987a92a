import type { FileUnit } from '../fileUnit';
import type { ExclusionReason } from '../sourceRow';
import {
  analyzeText,
  findUnit,
  hasAnyConcept,
  MEAL_INTERVAL_PATTERN,
  splitWords,
  UNIT_PATTERN,
} from '../vocabulary/textAnalysis';
import { normalizeCell, parseNumber } from './numberText';
import { extractTime, type WrittenTime } from './timeText';

export interface WrittenValue {
  number: number;
  unit?: FileUnit;
  time?: WrittenTime;
  /** Words beside the number, such as "after walk". */
  remark?: string;
}

/** Nearly every cell, which then skips the slower checks. */
const PLAIN_VALUE_PATTERN = /^\d{1,3}(\.\d)?$/;
const EVERY_UNIT_PATTERN = new RegExp(UNIT_PATTERN, 'gi');
/** What a meter shows beyond its range. */
const OUT_OF_RANGE_PATTERN = /^(hi|high|lo|low)$|^[<>≤≥−-] ?\d/;
/** "110,125" is two values, since no meter shows three decimals. */
const COMMA_LIST_PATTERN = /^(\d{2,3},\d{3}|\d{2,3}(,\d{2,3}){2,})$/;
/** A span, a typing error such as "1O5" or "6..2", or "110,95", which is one value or two. */
const UNCLEAR_PATTERN =
  /\d ?[-–] ?\d|\d[a-z]\b|\d[a-z]+\d|[a-z]\d|[.,]\d+[.,]\d|(^|\D)\.\d|\d[:'’`´]\d|\b\d{3},[4-9]\d\b/;
/** "6 2" may be 6.2, and "1 20" may be 120. */
const LONE_DIGIT_PATTERN = /^\d+[.,]? \d$|^\d \d+$/;
const NUMBER_PATTERN = /\d+(?:[.,]\d+)?/g;

function extractTimes(text: string): { times: WrittenTime[]; rest: string } {
  const extracted = extractTime(text);
  if (!extracted) return { times: [], rest: text };
  const { times, rest } = extractTimes(extracted.rest);
  return { times: [extracted.time, ...times], rest };
}

/** Keeps the letter case of `text`, which the parser has folded. */
function getRemark(text: string, numberText: string): string {
  return text.replace(numberText, '').replace(EVERY_UNIT_PATTERN, '').trim();
}

/** Parses a cell with one or more values, each with an optional unit and time. */
export function parseValues(text: string): WrittenValue[] | ExclusionReason {
  if (PLAIN_VALUE_PATTERN.test(text)) return [{ number: Number(text) }];
  const cell = normalizeCell(text);
  if (COMMA_LIST_PATTERN.test(cell))
    return cell.split(',').map((part) => ({ number: Number(part) }));
  const number = parseNumber(cell);
  if (number !== undefined && (cell.includes('e') || !UNCLEAR_PATTERN.test(cell)))
    return [{ number }];
  if (OUT_OF_RANGE_PATTERN.test(cell)) return 'outOfRange';

  const { times, rest } = extractTimes(
    cell.replace(EVERY_UNIT_PATTERN, ' ').replace(MEAL_INTERVAL_PATTERN, ' after '),
  );
  const numberTexts = rest.match(NUMBER_PATTERN) ?? [];
  const hasWords = splitWords(rest).length > 0;
  if (numberTexts.length === 0 || (hasWords && numberTexts.length > 1)) return 'unclearValue';
  const words = analyzeText(rest);
  if (hasAnyConcept(words, 'control', 'controlSolution')) return 'controlTest';
  if (hasAnyConcept(words, 'summary')) return 'summary';
  const isOtherMeasurement = hasAnyConcept(words, 'other', 'unit') || /%|mg\b/.test(rest);
  if (isOtherMeasurement && !hasAnyConcept(words, 'before', 'after')) return 'otherMeasurement';
  // Such as "2 eggs", or the "06. Feb" that a spreadsheet makes of 6.2.
  const isCount = words.hasUnknownWords && /^[0-3]?\d$/.test(numberTexts.join());
  const hasTimeForEach = times.length === 0 || times.length === numberTexts.length;
  if (UNCLEAR_PATTERN.test(rest) || LONE_DIGIT_PATTERN.test(rest) || isCount || !hasTimeForEach)
    return 'unclearValue';

  return numberTexts.map((numberText, index) => ({
    number: Number(numberText.replace(',', '.')),
    unit: findUnit(cell),
    time: times[index],
    remark: hasWords ? getRemark(text, numberText) : undefined,
  }));
}
