import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import {
  createIntent,
  readIntent,
  removeIntent,
  selectPlannedIds,
  writeIntent,
  type DeletionIntent,
} from './deletionIntent';
import {
  planDeletion,
  type DeletionDependencies,
  type DeletionPlan,
  type DeletionScope,
} from './deletionPlan';
import { eraseData } from './eraseData';

// After this the cloud is erased in the background.
const CLOUD_ERASURE_TIMEOUT_MS = 10_000;

export type DeletionState =
  | { phase: 'idle' | 'deleting' | 'failed' }
  | { phase: 'counting'; progress: number }
  | { phase: 'firstConfirmation' | 'finalConfirmation'; plan: DeletionPlan }
  | { phase: 'finished'; scope: DeletionScope; isCloudPending: boolean };

/**
 * The steps of "Delete all data". Sync and the watch inbox are suspended from the count until the
 * device is erased. Failures are published in `store`; no method rejects.
 */
export class DataDeletion {
  readonly store = createStore<DeletionState>(() => ({ phase: 'idle' }));
  private abortController = new AbortController();

  constructor(private readonly dependencies: DeletionDependencies) {}

  /** Counts what would be erased, and asks for the first confirmation. */
  async startDeletion(): Promise<void> {
    if (this.store.getState().phase !== 'idle') return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const publishUnlessCancelled = (state: DeletionState): void => {
      if (!signal.aborted) this.publishState(state);
    };
    this.publishState({ phase: 'counting', progress: 0 });
    try {
      await this.suspendBackgroundWork();
      const plan = await planDeletion(this.dependencies, {
        signal,
        onProgress: (progress) => publishUnlessCancelled({ phase: 'counting', progress }),
      });
      publishUnlessCancelled({ phase: 'firstConfirmation', plan });
    } catch (error) {
      if (!signal.aborted) this.publishFailure('deletion.planDeletion', error);
    }
  }

  continueDeletion(): void {
    const state = this.store.getState();
    if (state.phase !== 'firstConfirmation') return;
    this.publishState({ phase: 'finalConfirmation', plan: state.plan });
  }

  async confirmDeletion(): Promise<void> {
    const { adapters, logbook } = this.dependencies;
    const state = this.store.getState();
    if (state.phase !== 'finalConfirmation') return;
    this.publishState({ phase: 'deleting' });
    const intent = createIntent(state.plan, logbook.getAllRecords(), adapters.getNowMs());
    // Full storage must not prevent the deletion that frees it.
    await writeIntent(adapters.storage, intent).catch((error: unknown) =>
      adapters.reportError('deletion.writeIntent', error),
    );
    await this.finishDeletion(intent, state.plan.recordIds);
  }

  /** Call at launch. It resolves once an interrupted deletion blocks the app, or there is none. */
  async resumeInterruptedDeletion(): Promise<void> {
    const { adapters, logbook } = this.dependencies;
    const intent = await readIntent(adapters.storage).catch((error: unknown) =>
      adapters.reportError('deletion.readIntent', error),
    );
    if (!intent || this.store.getState().phase !== 'idle') return;
    this.publishState({ phase: 'deleting' });
    await this.suspendBackgroundWork();
    void logbook.loadRecords().then(() => {
      const recordIds = selectPlannedIds(intent, logbook.getAllRecords(), adapters.getNowMs());
      return this.finishDeletion(intent, recordIds);
    });
  }

  /** Cancels before the final confirmation, or acknowledges the result. */
  async dismissDeletion(): Promise<void> {
    const { adapters } = this.dependencies;
    const { phase } = this.store.getState();
    if (phase === 'deleting') return;
    this.abortController.abort();
    this.publishState({ phase: 'idle' });
    void this.resumeBackgroundWork();
    if (phase !== 'failed') return;
    // The user knows that data remains, so the next launch must not erase it unasked.
    await removeIntent(adapters.storage).catch((error: unknown) =>
      adapters.reportError('deletion.removeIntent', error),
    );
  }

  private async finishDeletion(intent: DeletionIntent, recordIds: string[]): Promise<void> {
    const { adapters, syncEngine } = this.dependencies;
    try {
      await eraseData(this.dependencies, intent, recordIds);
      await removeIntent(adapters.storage);
    } catch (error) {
      this.publishFailure('deletion.eraseData', error);
      return;
    }
    const timeout = { milliseconds: CLOUD_ERASURE_TIMEOUT_MS, message: false } as const;
    await pTimeout(this.resumeBackgroundWork(), timeout);
    const { scope } = intent;
    const { isErasureDue } = syncEngine.localState.metadata.getTasks();
    const isCloudPending = scope === 'everywhere' && isErasureDue;
    this.publishState({ phase: 'finished', scope, isCloudPending });
  }

  private async suspendBackgroundWork(): Promise<void> {
    this.dependencies.watchInbox.suspendDraining();
    await this.dependencies.syncEngine.suspendSync();
  }

  private async resumeBackgroundWork(): Promise<void> {
    const { syncEngine, watchInbox } = this.dependencies;
    await Promise.all([watchInbox.resumeDraining(), syncEngine.resumeSync()]);
  }

  private publishFailure(operation: string, error: unknown): void {
    this.dependencies.adapters.reportError(operation, error);
    this.publishState({ phase: 'failed' });
  }

  private publishState(state: DeletionState): void {
    this.store.setState(state, true);
  }
}
