import type { Timeline, TimeRange } from '../../domain/timeline';

const ALL_TIME: TimeRange = { startMs: -Infinity, endMs: Infinity };

export type LoadFailure = 'unreadable' | 'newerVersion';

/** A UTC month whose stored readings are not all in the timeline. */
export interface MissingMonth extends TimeRange {
  reason: LoadFailure | 'corrupt';
}

export interface LogbookState {
  /** In the `recent` phase, `timeline` holds at least the newest reading and the last 7 days. */
  loadPhase: 'pending' | 'recent' | 'complete';
  /** Its `syncState` values can be stale; `Logbook.getRecord` has the current one. */
  timeline: Timeline;
  /** Set when stored readings are missing from `timeline` because they could not be loaded. */
  loadFailure: LoadFailure | undefined;
  /** Oldest first. */
  missingMonths: readonly MissingMonth[];
  /** When true, any month may be missing. */
  hasKeyListingFailed: boolean;
  /** True from the loss of readings in both copies until they are recovered. */
  hasCorruptData: boolean;
  isCorruptionNoticePending: boolean;
}

export function isLogbookLoaded({ loadPhase }: LogbookState): boolean {
  return loadPhase === 'complete';
}

/** False when the timeline is empty only because stored data could not be read. */
export function isLogbookEmpty({ timeline, loadFailure, hasCorruptData }: LogbookState): boolean {
  return timeline.length === 0 && !loadFailure && !hasCorruptData;
}

/** True while the user must be told that stored readings are missing from the timeline. */
export function isLogbookIncomplete(state: LogbookState): boolean {
  if (state.timeline.length === 0) return !isLogbookEmpty(state);
  return state.loadFailure !== undefined || state.isCorruptionNoticePending;
}

/** Returns the months in `range` that lack readings, whether or not the notice was dismissed. */
export function selectMissingMonths(state: LogbookState, range = ALL_TIME): MissingMonth[] {
  return state.missingMonths.filter(
    ({ startMs, endMs }) => startMs < range.endMs && endMs > range.startMs,
  );
}

/** Also true when the missing months are unknown. */
export function isRangeIncomplete(state: LogbookState, range = ALL_TIME): boolean {
  return state.hasKeyListingFailed || selectMissingMonths(state, range).length > 0;
}
