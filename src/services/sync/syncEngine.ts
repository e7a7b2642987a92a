import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import { toTimestamp } from '../../domain/reading';
import type { Unsubscribe } from '../adapters';
import { previewCloud, type CloudPreview } from './cloudPreview';
import { LocalSyncState } from './localSyncState';
import type { TransferOptions } from './pullPages';
import type { SyncDependencies } from './syncDependencies';
import { createSyncRun, type SyncRun } from './syncRun';
import { POLL_INTERVAL_MS, SyncScheduler } from './syncScheduler';
import { SyncStatePublisher, type SyncState } from './syncState';
import { AccountMissingError, CloudError, type AccountChoice } from './syncStore';

/** Runs one sync at a time and publishes its state. */
export class SyncEngine {
  readonly store: StoreApi<SyncState>;
  /** Other services may change it only while sync is suspended. */
  readonly localState: LocalSyncState;
  private readonly mutex = new Mutex();
  private readonly scheduler: SyncScheduler;
  private readonly publisher: SyncStatePublisher;
  private abortController = new AbortController();
  private queuedSync: Promise<void> | undefined;
  private isSuspended = false;

  constructor(private readonly dependencies: SyncDependencies) {
    this.scheduler = new SyncScheduler(dependencies.adapters, () => void this.syncNow());
    this.localState = new LocalSyncState(dependencies, () => this.publisher.publishState());
    this.publisher = new SyncStatePublisher(dependencies, this.localState);
    this.store = this.publisher.store;
  }

  /** Also needed without a SyncStore, because each run purges expired tombstones. */
  start(): Unsubscribe {
    const stopScheduler = this.scheduler.start(this.dependencies.logbook);
    return () => {
      stopScheduler();
      this.abortRuns();
    };
  }

  /** Resolves after a run that starts after this call. Failures go to `store`; it never rejects. */
  syncNow(): Promise<void> {
    const { signal } = this.abortController;
    this.queuedSync ??= this.mutex.runExclusive(async () => {
      if (signal.aborted) return;
      this.queuedSync = undefined;
      if (!this.isSuspended) await this.runAndPublish(signal);
    });
    return this.queuedSync;
  }

  /** For a screen that shows readings, when it opens. It only sets a timer. */
  requestSync(): void {
    this.scheduler.scheduleAfterNavigation();
  }

  /** For "Sync now". Unlike `syncNow`, it does not wait behind a request that hangs. */
  restartSync(): void {
    this.abortRuns();
    this.publisher.publishState('syncing');
    void this.syncNow();
  }

  async setSyncEnabled(syncEnabled: boolean): Promise<void> {
    await this.restartAfter(() => this.dependencies.settings.updateSettings({ syncEnabled }));
  }

  /** Opens the system's account picker. No run is active meanwhile, so none spans two accounts. */
  chooseAccount(): Promise<AccountChoice> {
    const { syncStore, settings } = this.dependencies;
    return this.restartAfter(async () => {
      const choice = (await syncStore?.accountPicker?.chooseAccount()) ?? 'cancelled';
      if (choice === 'chosen') await settings.updateSettings({ syncEnabled: true });
      return choice;
    });
  }

  async previewCloud(options: TransferOptions = {}): Promise<CloudPreview> {
    const { syncStore } = this.dependencies;
    if (!syncStore) throw new Error('previewCloud requires a SyncStore');
    return previewCloud(syncStore, options);
  }

  /** Ends `accountChanged` or `cloudErased` by merging this logbook with the previewed cloud. */
  async mergeWithCloud({ accountId }: CloudPreview): Promise<void> {
    await this.updateLocalState(() => this.localState.joinAccount(accountId));
  }

  async sendHeldPurges(): Promise<void> {
    await this.updateLocalState(() =>
      this.localState.metadata.updateTasks({ arePurgesHeld: false }),
    );
  }

  async discardHeldPurges(): Promise<void> {
    await this.updateLocalState(() => this.localState.discardHeldPurges());
  }

  /** Aborts the active run, and resolves once it has ended. No run starts until `resumeSync`. */
  async suspendSync(): Promise<void> {
    this.isSuspended = true;
    this.abortRuns();
    await this.mutex.waitForUnlock();
  }

  /** Resolves like `syncNow`. */
  resumeSync(): Promise<void> {
    this.isSuspended = false;
    return this.syncNow();
  }

  /** Pulls without pushing, also while suspended. Resolves to true if it read the whole cloud. */
  pullWholeCloud(options: TransferOptions): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const run = await this.prepareRun(options);
      return run ? run.pullWholeCloud() : false;
    });
  }

  private updateLocalState(updateState: () => Promise<void>): Promise<void> {
    return this.restartAfter(() => this.localState.loadState().then(updateState));
  }

  /** Aborts the active run, applies `updateState` while no run is active, and starts a new run. */
  private restartAfter<Result>(updateState: () => Promise<Result>): Promise<Result> {
    this.abortRuns();
    return this.mutex.runExclusive(updateState).finally(() => this.restartSync());
  }

  private abortRuns(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.queuedSync = undefined;
  }

  private async runAndPublish(signal: AbortSignal): Promise<void> {
    const { settings, adapters } = this.dependencies;
    const { publisher, scheduler } = this;
    try {
      // Otherwise the last result stays, so that polls and retries do not flash "Syncing…".
      if (this.isUpToDateStatusExpired()) publisher.publishState('syncing');
      const run = await this.prepareRun({
        signal,
        onStall: () => publisher.publishState('unreachable'),
        onProgress: () => publisher.publishState('syncing'),
      });
      const outcome = await run?.syncRecords();
      if (outcome === 'upToDate') {
        await settings.updateSettings({ lastSyncAt: toTimestamp(adapters.getNowMs()) });
      }
      if (outcome === 'cloudUnreadable' || outcome === 'storageFailed') scheduler.scheduleRetry(0);
      else scheduler.resetBackoff();
      if (!signal.aborted) publisher.publishState(outcome);
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof AccountMissingError)) adapters.reportError('sync.syncRecords', error);
      const isCloudError = error instanceof CloudError;
      scheduler.scheduleRetry(isCloudError ? error.retryAfterMs : 0);
      publisher.publishState(isCloudError ? error.code : 'storageFailed');
    }
  }

  private isUpToDateStatusExpired(): boolean {
    const { status, lastSyncAt } = this.store.getState();
    if (status !== 'upToDate' || lastSyncAt === null) return false;
    return this.dependencies.adapters.getNowMs() - Date.parse(lastSyncAt) > 2 * POLL_INTERVAL_MS;
  }

  /** Resolves to undefined when sync is unavailable or switched off. */
  private async prepareRun(options: TransferOptions): Promise<SyncRun | undefined> {
    const { syncStore, logbook, settings, adapters } = this.dependencies;
    const { localState } = this;
    await localState.loadState();
    if (!syncStore || !settings.store.getState().syncEnabled) return undefined;
    this.store.setState({ accountName: (await syncStore.accountPicker?.getAccountName()) ?? null });
    const { reportError } = adapters;
    return createSyncRun({ syncStore, logbook, localState, reportError, options });
  }
}
