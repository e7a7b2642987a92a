import { groups } from 'd3-array';
import { fromMgdl, isInValidRange, toMgdl, UNITS, type Unit } from '../units';
import type { Entry } from './entry';
import type { FileUnit } from './fileUnit';
import { getMedian } from './quantile';
import { requireAnswer, type Answers } from './questions';

const EXAMPLE_COUNT = 3;
const MIN_VOTE_RATIO = 2;
// Nobody is usually this low, so smaller numbers may be in g/L.
const MIN_TYPICAL_MMOL = 3;

/** Returns the only unit that suits `number`. Whole numbers from 20 to 33 suit both. */
export function findOnlyUnit(number: number): Unit | undefined {
  const suitsMgdl = isInValidRange(number);
  if (!isInValidRange(toMgdl(number, 'mmol'))) return suitsMgdl ? 'mgdl' : undefined;
  return suitsMgdl && Number.isInteger(number) ? undefined : 'mmol';
}

/** Returns a copy's exact value, but only if the visible value is still its rounded form. */
export function findSavedMgdl({ number, savedVersion }: Entry, unit: Unit): number | undefined {
  const savedMgdl = savedVersion?.reading.valueMgdl;
  return savedMgdl !== undefined && fromMgdl(savedMgdl, unit) === number ? savedMgdl : undefined;
}

/** Returns the units that the numbers support: one, or both when they are mixed or neutral. */
function findLikelyUnits(entries: readonly Entry[]): Unit[] {
  const votes = entries.map(({ number }) => findOnlyUnit(number)).filter(Boolean);
  return UNITS.filter((unit) => {
    const count = votes.filter((vote) => vote === unit).length;
    return votes.length === 0 || count * MIN_VOTE_RATIO > votes.length - count;
  });
}

function resolveUnit(
  label: FileUnit | undefined,
  entries: readonly Entry[],
  answers: Answers,
): FileUnit {
  if (label === 'gramsPerLiter') return label;
  if (label && entries.every((entry) => findSavedMgdl(entry, label) !== undefined)) return label;
  const numbers = entries.map(({ number }) => number).filter((number) => number > 0);
  const validNumbers = numbers.filter((number) =>
    UNITS.some((unit) => isInValidRange(toMgdl(number, unit))),
  );
  const askUnit = (options: readonly FileUnit[], examples: number[]): FileUnit =>
    requireAnswer(answers, {
      id: `unit:${label}:${findLikelyUnits(entries).join()}:${options.join()}`,
      kind: 'unit',
      label,
      examples: examples.slice(0, EXAMPLE_COUNT),
      options,
    });

  if (!label && (getMedian(numbers) ?? Infinity) < MIN_TYPICAL_MMOL)
    return askUnit(['gramsPerLiter', 'mmol'], numbers);
  const likelyUnits = findLikelyUnits(entries);
  const unit = label ?? likelyUnits[0];
  const isSettled = label ? likelyUnits.includes(label) : likelyUnits.length === 1;
  return unit && (isSettled || validNumbers.length === 0) ? unit : askUnit(UNITS, validNumbers);
}

/** Maps each unit label of one table, and the lack of one, to the unit that its values are in. */
export function resolveUnits(
  entries: readonly Entry[],
  answers: Answers,
): Map<FileUnit | undefined, FileUnit> {
  const entriesByLabel = groups(entries, (entry) => entry.unitLabel);
  return new Map(
    entriesByLabel.map(([label, labeledEntries]) => [
      label,
      // Rows without a label are judged with the rest, since a few of them may be doses.
      resolveUnit(label, label ? labeledEntries : entries, answers),
    ]),
  );
}
