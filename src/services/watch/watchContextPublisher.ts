import { Mutex } from 'async-mutex';
import { findLastReading } from '../../domain/timeline';
import { resolveUnit } from '../../domain/units';
import type { Unsubscribe } from '../adapters';
import type { LogbookState } from '../logbook/logbookState';
import { readAcknowledgedIds } from './acknowledgedIds';
import { buildWatchContext } from './watchContext';
import type { WatchDependencies } from './watchDependencies';

/** False while an empty `timeline` may only mean that the readings are not loaded. */
function isLastReadingKnown({ timeline, loadPhase, loadFailure }: LogbookState): boolean {
  return timeline.length > 0 || (loadPhase === 'complete' && !loadFailure);
}

/** Sends the watch a new context whenever one of its inputs changes. */
export class WatchContextPublisher {
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: WatchDependencies) {}

  subscribeToLogbook(): Unsubscribe {
    const { logbook, adapters } = this.dependencies;
    return logbook.store.subscribe((state, previous) => {
      const nowMs = adapters.getNowMs();
      const hasChanged =
        findLastReading(state.timeline, nowMs) !== findLastReading(previous.timeline, nowMs) ||
        isLastReadingKnown(state) !== isLastReadingKnown(previous);
      if (hasChanged) void this.publishContext();
    });
  }

  subscribeToSettings(): Unsubscribe {
    return this.dependencies.settings.store.subscribe((state, previous) => {
      const hasChanged =
        state.unitMode !== previous.unitMode || state.lastTiming !== previous.lastTiming;
      if (hasChanged) void this.publishContext();
    });
  }

  /** Never rejects: every context is complete, so the next one supersedes a failed one. */
  async publishContext(): Promise<void> {
    await this.mutex
      .runExclusive(() => this.sendContext())
      .catch((error: unknown) =>
        this.dependencies.adapters.reportError('watch.publishContext', error),
      );
  }

  private async sendContext(): Promise<void> {
    const { watchLink, logbook, settings, adapters } = this.dependencies;
    if (!watchLink) return;
    await settings.loadSettings();
    const acknowledgedIds = await readAcknowledgedIds(adapters.storage);
    const logbookState = logbook.store.getState();
    if (!isLastReadingKnown(logbookState)) return;

    const { unitMode, lastTiming } = settings.store.getState();
    const { regionCode, decimalSeparator } = adapters.getRegionSettings();
    const context = buildWatchContext({
      unit: resolveUnit(unitMode, regionCode),
      decimalSeparator,
      lastTiming,
      lastReading: findLastReading(logbookState.timeline, adapters.getNowMs()),
      acknowledgedIds,
    });
    await watchLink.updateContext(JSON.stringify(context));
  }
}
