import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { toTimestamp } from '../../domain/reading';
import { getDayStartMs } from '../../domain/timeline';
import { isExpiredTombstone } from '../../domain/versioning';
import type { CoreAdapters, LifecycleAdapters, Unsubscribe } from '../adapters';
import type { Logbook } from '../logbook/logbook';
import type { ReadingCommands } from '../logbook/readingCommands';
import type { SettingsRepository } from '../settings';
import { PendingChanges } from './pendingChanges';
import { SyncMetadata } from './syncMetadata';
import { SyncRun, type SyncOutcome } from './syncRun';
import { SyncScheduler } from './syncScheduler';
import { CloudError, type CloudErrorCode, type SyncStore } from './syncStore';

const DELETION_PULL_TIMEOUT_MS = 4000;

type RunStatus = SyncOutcome | CloudErrorCode | 'syncing' | 'storageFailed';

export interface SyncState {
  /** `unavailable` means that there is no SyncStore; `storageFailed` is a local storage error. */
  status: RunStatus | 'unavailable' | 'off';
  pendingCount: number;
  lastSyncAt: string | null;
  canChooseAccount: boolean;
}

interface SyncDependencies {
  syncStore: SyncStore | null;
  logbook: Logbook;
  commands: ReadingCommands;
  settings: SettingsRepository;
  adapters: CoreAdapters & LifecycleAdapters;
}

/** Runs one sync at a time and publishes its state. */
export class SyncEngine {
  readonly store: StoreApi<SyncState>;
  private readonly mutex = new Mutex();
  private readonly scheduler: SyncScheduler;
  private readonly metadata: SyncMetadata;
  private readonly pendingChanges: PendingChanges;
  private abortController = new AbortController();
  private queuedSync: Promise<void> | undefined;
  private runStatus: RunStatus = 'syncing';
  private maintenanceDayMs: number | undefined;

  constructor(private readonly dependencies: SyncDependencies) {
    const { logbook, settings, adapters } = dependencies;
    this.scheduler = new SyncScheduler(adapters, () => void this.syncNow());
    this.metadata = new SyncMetadata(adapters.storage);
    this.pendingChanges = new PendingChanges(logbook, () => this.publishState());
    this.store = createStore<SyncState>(() => this.buildState());
    settings.store.subscribe(() => this.publishState());
    logbook.subscribeToCommits((records) => {
      // A device that was offline for 30 days uploads tombstones that have already expired.
      if (records.some((record) => isExpiredTombstone(record, adapters.getNowMs()))) {
        this.maintenanceDayMs = undefined;
      }
    });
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
    this.queuedSync ??= this.mutex.runExclusive(() => {
      this.queuedSync = undefined;
      return this.runAndPublish(signal);
    });
    return this.queuedSync;
  }

  /** For a screen that shows readings, when it opens. It only sets a timer. */
  requestSync(): void {
    this.scheduler.scheduleAfterNavigation();
  }

  async setSyncEnabled(syncEnabled: boolean): Promise<void> {
    await this.restartAfter(() => this.dependencies.settings.updateSettings({ syncEnabled }));
  }

  /** Opens the system's account picker, and switches sync on unless the user cancels. */
  async chooseAccount(): Promise<void> {
    if (await this.dependencies.syncStore?.chooseAccount?.()) await this.setSyncEnabled(true);
  }

  /** Ends `accountChanged` or `cloudErased` by merging this logbook with the current cloud. */
  async resumeSync(): Promise<void> {
    await this.restartAfter(() => this.metadata.unbindAccount());
  }

  /** Fetches the ids that "Delete all data" must purge. Best effort: it never rejects. */
  async pullBeforeDeletion(): Promise<void> {
    this.abortRuns();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DELETION_PULL_TIMEOUT_MS);
    await this.mutex
      .runExclusive(async () => (await this.prepareRun(controller.signal))?.pullRecords())
      .catch(() => undefined);
    clearTimeout(timer);
  }

  /** Starts the sync that follows "Delete all data", without waiting for the cloud. */
  async syncAfterDeletion(): Promise<void> {
    await this.restartAfter(() => this.metadata.widenCompactionScope('unreadableData'));
  }

  /** Aborts the active run, applies `updateState` while no run is active, and starts a new run. */
  private async restartAfter(updateState: () => Promise<void>): Promise<void> {
    this.abortRuns();
    await this.mutex.runExclusive(updateState).finally(() => void this.syncNow());
  }

  private abortRuns(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.queuedSync = undefined;
  }

  private async runAndPublish(signal: AbortSignal): Promise<void> {
    const { settings, adapters } = this.dependencies;
    try {
      this.publishState('syncing');
      const outcome = await (await this.prepareRun(signal))?.syncRecords();
      if (outcome === 'upToDate') {
        await settings.updateSettings({ lastSyncAt: toTimestamp(adapters.getNowMs()) });
      }
      this.scheduler.resetBackoff();
      this.publishState(outcome);
    } catch (error) {
      if (signal.aborted) return;
      const isCloudError = error instanceof CloudError;
      this.scheduler.scheduleRetry(isCloudError ? error.retryAfterMs : 0);
      this.publishState(isCloudError ? error.code : 'storageFailed');
    }
  }

  /** Resolves to undefined when sync is unavailable or switched off. */
  private async prepareRun(signal: AbortSignal): Promise<SyncRun | undefined> {
    const { syncStore, logbook, settings } = this.dependencies;
    await settings.loadSettings();
    await logbook.requireAllRecords();
    await this.runDailyMaintenance();
    if (!syncStore || !settings.store.getState().syncEnabled) return undefined;
    return new SyncRun(syncStore, logbook, this.pendingChanges, this.metadata, signal);
  }

  /** Both steps visit every record, so they run once after launch and then once a day. */
  private async runDailyMaintenance(): Promise<void> {
    const todayMs = getDayStartMs(this.dependencies.adapters.getNowMs());
    if (this.maintenanceDayMs === todayMs) return;
    this.pendingChanges.scanLogbook();
    await this.dependencies.commands.purgeExpiredTombstones();
    this.maintenanceDayMs = todayMs;
  }

  private publishState(runStatus = this.runStatus): void {
    this.runStatus = runStatus;
    this.store.setState(this.buildState());
  }

  private buildState(): SyncState {
    return {
      status: this.getStatus(),
      pendingCount: this.pendingChanges.getCount(),
      lastSyncAt: this.dependencies.settings.store.getState().lastSyncAt,
      canChooseAccount: this.dependencies.syncStore?.chooseAccount !== undefined,
    };
  }

  private getStatus(): SyncState['status'] {
    if (!this.dependencies.syncStore) return 'unavailable';
    if (!this.dependencies.settings.store.getState().syncEnabled) return 'off';
    const isSyncDue = this.runStatus === 'upToDate' && this.pendingChanges.getCount() > 0;
    return isSyncDue ? 'syncing' : this.runStatus;
  }
}
