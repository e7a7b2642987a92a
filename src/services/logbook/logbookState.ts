import type { Timeline } from '../../domain/timeline';
import type { LoadFailure } from './partitionRepository';

export interface LogbookState {
  /** In the `recent` phase, `timeline` holds at least the newest reading and the last 7 days. */
  loadPhase: 'pending' | 'recent' | 'complete';
  /** Its `syncState` values can be stale; `Logbook.getRecord` has the current one. */
  timeline: Timeline;
  /** Set when stored readings are missing from `timeline` because they could not be loaded. */
  loadFailure: LoadFailure | undefined;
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
