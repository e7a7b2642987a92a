import type { Reading } from '../reading';
import { isMealTiming, type MealTiming } from '../timingGuess';
import type { Adjustment } from './candidate';
import type { Change } from './importPlanner';
import type { ColumnSummary } from './questions';
import type { Exclusion } from './sourceRow';

/** Everything that the preview shows and the commit stores. */
export interface ImportPlan {
  /** Newest first. */
  changes: Change[];
  /** Sorted by reason, then in the file's order. */
  exclusions: Exclusion[];
  existingCount: number;
  /** How many of the existing readings were edited after the copy was saved. */
  newerCount: number;
  /** Deleted readings that the user chose not to bring back. */
  stillDeletedCount: number;
  guessedColumns: ColumnSummary[];
  unusedColumns: ColumnSummary[];
}

export function countAdjustments(changes: readonly Change[], adjustment: Adjustment): number {
  return changes.filter(({ adjustments }) => adjustments.includes(adjustment)).length;
}

export function countChanges(changes: readonly Change[], kind: Change['kind']): number {
  return changes.filter((change) => change.kind === kind).length;
}

export function hasGuessedMealTiming({ adjustments, reading }: Change): boolean {
  return adjustments.includes('timing') && isMealTiming(reading.timing);
}

/** Gives `timing` to a daytime reading whose timing was guessed. */
export function applyDaytimeTiming(change: Change, timing: MealTiming): Change {
  if (!hasGuessedMealTiming(change)) return change;
  const reading: Reading = { ...change.reading, timing };
  return { ...change, reading };
}
