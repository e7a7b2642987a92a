import { group } from 'd3-array';
import type { FileUnit } from '../fileUnit';
import { HEADING_WORDS } from './headingWords';
import { TIMING_WORDS } from './timingWords';

const VOCABULARY = { ...HEADING_WORDS, ...TIMING_WORDS };
export type Concept = keyof typeof VOCABULARY;

export interface TextAnalysis {
  concepts: ReadonlySet<Concept>;
  hasUnknownWords: boolean;
  unit: FileUnit | undefined;
}

// Bounds the work that one cell can cause.
const MAX_ANALYZED_LENGTH = 120;
const MAX_PHRASE_WORD_COUNT = 3;
const WORD_PATTERN = /[a-zæø\u0370-\u1fff\u3040-\ud7ff]+/g;
/** HbA1c is in mmol/mol. */
export const UNIT_PATTERN =
  /(mg\s?[/_-]?\s?dl|mg\s?%|мг\/дл)|(\bg\s?\/\s?l\b)|mmol(?!\s?\/\s?mol)(?:\s?[/_-]?\s?l\b)?|ммоль\/л/i;
/** Such as "2 h" or "90 min": the time since a meal. */
export const MEAL_INTERVAL_PATTERN =
  /(^|[^\d.,:])(?:(?:[1-3](?:[.,]5)?|\b(?:one|two|dos|zwei|deux|duas|due|twee|dwie))[\s_-]?(?:hours?|hrs?|horas?|heures?|or[ae]|uur|std|stunden?|godz[a-z]*|h)|(?<!(?:[4-9]|\d\d) ?h ?)\d{2,3}\s?min[a-z]*)(?![a-z\d])/i;
/** Such as "(goal 80-130)". */
const TARGET_REMARK_PATTERN = /\([^()]*(?:\d ?[-–] ?\d|[<>≤] ?\d)[^()]*\)/;

/** Returns lower-case words without accents. Digits and punctuation separate words. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l')
    .replace(/ß/g, 'ss');
  return plainText.match(WORD_PATTERN) ?? [];
}

const ENTRIES = Object.entries(VOCABULARY).flatMap(([concept, lines]) =>
  lines
    .flatMap((line) => line.split(', '))
    .map((entry) => ({
      concept: concept as Concept,
      phrase: splitWords(entry).join(' '),
      startAnchor: entry.startsWith('*') ? '' : '^',
      endAnchor: entry.endsWith('*') ? '' : '$',
    })),
);
const ENTRIES_BY_PHRASE = group(ENTRIES, (entry) => entry.phrase);
const STEM_PATTERNS = Array.from(
  group(
    ENTRIES.filter((entry) => !entry.startAnchor || !entry.endAnchor),
    (entry) => entry.concept,
  ),
  ([concept, stems]) => ({
    concept,
    pattern: new RegExp(
      stems.map((stem) => stem.startAnchor + stem.phrase + stem.endAnchor).join('|'),
    ),
  }),
);

/** Returns the concepts of the longest phrase that starts `words`. */
function matchPhrase(words: string[]): { concepts: Concept[]; wordCount: number } {
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const entries = ENTRIES_BY_PHRASE.get(words.slice(0, wordCount).join(' '));
    if (entries) return { concepts: entries.map((entry) => entry.concept), wordCount };
  }
  const stems = STEM_PATTERNS.filter(({ pattern }) => pattern.test(words[0] ?? ''));
  return { concepts: stems.map((stem) => stem.concept), wordCount: 1 };
}

export function findUnit(text: string): FileUnit | undefined {
  const match = UNIT_PATTERN.exec(text);
  if (!match) return undefined;
  if (match[2]) return 'gramsPerLiter';
  return match[1] ? 'mgdl' : 'mmol';
}

export function analyzeText(text: string): TextAnalysis {
  const shortText = text.slice(0, MAX_ANALYZED_LENGTH).normalize('NFKC');
  const words = splitWords(
    shortText
      .replace(UNIT_PATTERN, ' ')
      .replace(TARGET_REMARK_PATTERN, ' ')
      .replace(MEAL_INTERVAL_PATTERN, '$1 ')
      .replace(/(hb)?a1c/i, ' hba ')
      .replace(/([a-z])([A-Z])|([A-Z])([A-Z][a-z]{2})/g, '$1$3 $2$4'),
  );
  const concepts = new Set<Concept>();
  let hasUnknownWords = false;
  for (let index = 0; index < words.length;) {
    const match = matchPhrase(words.slice(index, index + MAX_PHRASE_WORD_COUNT));
    match.concepts.forEach((concept) => concepts.add(concept));
    hasUnknownWords ||= match.concepts.length === 0;
    index += match.wordCount;
  }
  concepts.delete('filler');
  if (MEAL_INTERVAL_PATTERN.test(shortText) && !concepts.has('before')) concepts.add('after');
  return { concepts, hasUnknownWords, unit: findUnit(shortText) };
}

export function hasAnyConcept({ concepts }: TextAnalysis, ...candidates: Concept[]): boolean {
  return candidates.some((candidate) => concepts.has(candidate));
}
