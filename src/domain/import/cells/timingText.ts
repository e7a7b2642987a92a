import type { Timing } from '../../reading';
import type { Meridiem } from '../../timeInput';
import {
  analyzeText,
  hasAnyConcept,
  type Concept,
  type TextAnalysis,
} from '../vocabulary/textAnalysis';

/** What headings, tags and marks say about when a reading was taken. Unknown fields are absent. */
export interface TimingHints {
  timing?: Timing;
  /** The usual hour of the named meal or part of the day. */
  hour?: number;
  meridiem?: Meridiem;
  isNotFasting?: true;
  /** The order of the day's rows puts this time after noon. */
  followsNoon?: true;
}

const USUAL_HOURS: [Concept, number][] = [
  ['breakfast', 8],
  ['lunch', 12],
  ['dinner', 18],
  ['morning', 8],
  ['midMorning', 11],
  ['noon', 12],
  ['afternoon', 15],
  ['evening', 18],
  ['night', 22],
  ['beforeDawn', 3],
];
const MERIDIEM_HOURS: Record<Meridiem, number> = { AM: 8, PM: 18 };
const FASTING_HOUR = 7;
const NOON_HOUR = 12;
const BEDTIME_HOUR = 22;
const HOURS_AFTER_MEAL = 2;
const MAX_TAG_COUNT = 20;

function findTiming(words: TextAnalysis): Timing | undefined {
  if (hasAnyConcept(words, 'fasting')) {
    // "Did not fast" is a negation, and the heading "Fasting (yes/no)" is none.
    const mayBeNegated = hasAnyConcept(words, 'no') && !hasAnyConcept(words, 'yes');
    return mayBeNegated ? undefined : 'Fasting';
  }
  if (hasAnyConcept(words, 'bedtime')) return 'Bedtime';
  const isBefore = hasAnyConcept(words, 'before');
  if (isBefore === hasAnyConcept(words, 'after')) return undefined;
  // "Before sports" and "After a nap" say nothing about a meal.
  const namesMeal = hasAnyConcept(words, 'meal', 'breakfast', 'lunch', 'dinner');
  if (!namesMeal && (words.hasUnknownWords || hasAnyConcept(words, 'other'))) return undefined;
  return isBefore ? 'BeforeMeal' : 'AfterMeal';
}

export function getTimingHints(words: TextAnalysis): TimingHints {
  if (hasAnyConcept(words, 'notFasting')) return { isNotFasting: true };
  const hints: TimingHints = {};
  const timing = findTiming(words);
  if (timing) hints.timing = timing;
  const usualHour = USUAL_HOURS.find(([concept]) => hasAnyConcept(words, concept));
  // "am" is also the first word of the German "am Abend".
  if (usualHour) hints.hour = usualHour[1];
  else if (!words.hasUnknownWords && hasAnyConcept(words, 'am') !== hasAnyConcept(words, 'pm')) {
    hints.meridiem = hasAnyConcept(words, 'am') ? 'AM' : 'PM';
  }
  return hints;
}

export function hasTimingHints({ timing, hour, meridiem, isNotFasting }: TimingHints): boolean {
  return (timing ?? hour ?? meridiem ?? isNotFasting) !== undefined;
}

/** For each field, the first source that has it wins. */
export function mergeTimingHints(sources: TimingHints[]): TimingHints {
  return sources.reduce((merged, source) => {
    if (!hasTimingHints(source)) return merged;
    return hasTimingHints(merged) ? { ...source, ...merged } : source;
  }, {});
}

function analyzeTags(text: string): TextAnalysis[] {
  return text === '' ? [] : text.split(/[,;|]/, MAX_TAG_COUNT).map(analyzeText);
}

/** Parses a word or a list of tags. Fasting outranks the "Before the meal" that may go with it. */
export function parseTimingTags(text: string): TimingHints {
  const sources = analyzeTags(text).map(getTimingHints);
  return mergeTimingHints([...sources.filter(({ timing }) => timing === 'Fasting'), ...sources]);
}

/** False for "skipped fasting today" and "fast pulse". */
function isPlainTag(tag: TextAnalysis): boolean {
  if (tag.hasUnknownWords) return false;
  return !hasAnyConcept(tag, 'other') || hasAnyConcept(tag, 'before', 'after');
}

/** Uses only the parts of a note that can mean nothing but a timing. */
export function parseTimingInNote(text: string): TimingHints {
  const plainTags = analyzeTags(text).filter(isPlainTag);
  return mergeTimingHints(plainTags.map(getTimingHints));
}

/** Parses a cell such as "X", "yes" or "FALSE". */
export function parseMark(text: string): boolean | undefined {
  if (/^[1*✓✔☑√]\ufe0f?$/.test(text)) return true;
  if (text === '0') return false;
  const words = analyzeText(text);
  if (words.hasUnknownWords || words.concepts.size !== 1 || /\d/.test(text)) return undefined;
  return hasAnyConcept(words, 'yes', 'no') ? hasAnyConcept(words, 'yes') : undefined;
}

/** Returns the hour that stands in for a missing time. */
export function getUsualHour({ timing, hour, meridiem }: TimingHints): number {
  if (timing === 'Fasting') return FASTING_HOUR;
  if (timing === 'Bedtime') return BEDTIME_HOUR;
  const baseHour = hour ?? (meridiem ? MERIDIEM_HOURS[meridiem] : NOON_HOUR);
  return timing === 'AfterMeal' ? Math.min(baseHour + HOURS_AFTER_MEAL, BEDTIME_HOUR) : baseHour;
}
