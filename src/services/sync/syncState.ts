import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalSyncState } from './localSyncState';
import type { SyncDependencies } from './syncDependencies';
import type { SyncOutcome } from './syncRun';
import type { CloudErrorCode } from './syncStore';

export type RunStatus = SyncOutcome | CloudErrorCode | 'syncing';
/** `unavailable` means that there is no SyncStore. */
export type SyncStatus = RunStatus | 'unavailable' | 'off';

export interface SyncState {
  status: SyncStatus;
  pendingCount: number;
  /** Purges that wait for the user's approval. */
  heldPurgeCount: number;
  lastSyncAt: string | null;
  canChooseAccount: boolean;
  /** Null unless the user has picked an account. */
  accountName: string | null;
}

/** Derives what the Sync card shows. */
export class SyncStatePublisher {
  readonly store: StoreApi<SyncState>;
  private runStatus: RunStatus = 'syncing';

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly localState: LocalSyncState,
  ) {
    this.store = createStore<SyncState>(() => ({ ...this.buildState(), accountName: null }));
    dependencies.settings.store.subscribe(() => this.publishState());
  }

  publishState(runStatus = this.runStatus): void {
    this.runStatus = runStatus;
    this.store.setState(this.buildState());
  }

  private buildState(): Omit<SyncState, 'accountName'> {
    return {
      status: this.getStatus(),
      pendingCount: this.localState.getPushableCount(),
      heldPurgeCount: this.localState.getHeldPurgeCount(),
      lastSyncAt: this.dependencies.settings.store.getState().lastSyncAt,
      canChooseAccount: this.dependencies.syncStore?.accountPicker !== undefined,
    };
  }

  private getStatus(): SyncStatus {
    if (!this.dependencies.syncStore) return 'unavailable';
    if (!this.dependencies.settings.store.getState().syncEnabled) return 'off';
    const isSyncDue = this.runStatus === 'upToDate' && this.localState.getPushableCount() > 0;
    return isSyncDue ? 'syncing' : this.runStatus;
  }
}
