import { isLive, type LogRecord } from '../../domain/reading';
import { getDayStartMs } from '../../domain/timeline';
import { isExpiredTombstone } from '../../domain/versioning';
import { StorageError } from '../storage';
import { CursorStorage } from './cursorStorage';
import { PendingChanges } from './pendingChanges';
import { ReadFailureHistory } from './readFailureHistory';
import type { SyncDependencies } from './syncDependencies';
import { SyncMetadata } from './syncMetadata';
import type { FileProblem } from './syncStore';

/** The side that held a live version of a reading first. */
type ReadingOrigin = 'cloud' | 'device';

/** What this device knows about the cloud between runs. The caller serializes all async calls. */
export class LocalSyncState {
  readonly metadata: SyncMetadata;
  readonly cursorStorage: CursorStorage;
  readonly pendingChanges: PendingChanges;
  /** Pulled versions that the logbook refused, by id. Each pull offers them again. */
  readonly unstoredRecords = new Map<string, LogRecord>();
  readonly problemsByFileId = new Map<string, FileProblem>();
  readonly readFailures = new ReadFailureHistory();
  private readonly originsById = new Map<string, ReadingOrigin>();
  private maintenanceDayMs: number | undefined;

  constructor(
    private readonly dependencies: SyncDependencies,
    onPendingChange: () => void,
  ) {
    const { logbook, adapters } = dependencies;
    this.metadata = new SyncMetadata(adapters);
    this.cursorStorage = new CursorStorage(adapters);
    this.pendingChanges = new PendingChanges(logbook, onPendingChange);
    logbook.subscribeToCommits((records) => {
      // A device that was offline for 30 days uploads tombstones that have already expired.
      if (records.some((record) => isExpiredTombstone(record, adapters.getNowMs()))) {
        this.maintenanceDayMs = undefined;
      }
    });
  }

  /** Must resolve before a run or a state change. It also retries months that failed to load. */
  async loadState(): Promise<void> {
    const { logbook, settings } = this.dependencies;
    await settings.loadSettings();
    await logbook.loadRecords();
    await this.metadata.loadMetadata();
    await this.cursorStorage.loadCursor();
    await logbook.consumeDataLoss(() => this.cursorStorage.invalidateEntries());
    await this.runDailyMaintenance();
  }

  /** Call it before `records` are stored or uploaded. The first origin of each id is kept. */
  recordOrigins(records: readonly LogRecord[], origin: ReadingOrigin): void {
    for (const { id } of records.filter(isLive)) {
      if (!this.originsById.has(id)) this.originsById.set(id, origin);
    }
  }

  /** Returns undefined for a reading that was neither pulled nor pushed since launch. */
  getOrigin(id: string): ReadingOrigin | undefined {
    return this.originsById.get(id);
  }

  getHeldPurgeCount(): number {
    return this.metadata.getTasks().arePurgesHeld ? this.pendingChanges.purgeIds.size : 0;
  }

  getPushableCount(): number {
    const { readingIds, purgeIds } = this.pendingChanges;
    return readingIds.size + purgeIds.size - this.getHeldPurgeCount();
  }

  getPushableIds(): string[] {
    const { readingIds, purgeIds } = this.pendingChanges;
    return this.getHeldPurgeCount() > 0 ? [...readingIds] : [...readingIds, ...purgeIds];
  }

  /** Forgets the held purges. The next pull restores their readings from the cloud. */
  async discardHeldPurges(): Promise<void> {
    if (this.getHeldPurgeCount() === 0) return;
    await this.cursorStorage.invalidateEntries();
    await this.removeRecords(Array.from(this.pendingChanges.purgeIds));
    await this.releaseEmptyPurgeHold();
  }

  /** The next run reads the whole cloud of `accountId`, and uploads what it lacks. */
  async joinAccount(accountId: string): Promise<void> {
    const { logbook } = this.dependencies;
    await this.metadata.updateTasks({ isReconciliationDue: true });
    await this.clearCursor();
    if (accountId === this.metadata.getAccountId()) return;

    // A deletion must never reach another account, and an unloaded month could hide one.
    const { loadFailure } = logbook.store.getState();
    if (loadFailure) throw new StorageError(loadFailure, `Logbook is incomplete: ${loadFailure}`);
    const deletions = logbook.getAllRecords().filter((record) => !isLive(record));
    await this.removeRecords(deletions.map((record) => record.id));
    await this.metadata.bindAccount(accountId);
  }

  /** Needs neither `loadState` nor free space. */
  async clearCursor(): Promise<void> {
    await this.cursorStorage.loadCursor();
    await this.cursorStorage.removeEntries(Array.from(this.cursorStorage.getCursor().keys()));
    this.unstoredRecords.clear();
    this.problemsByFileId.clear();
  }

  /** Removes records from this device without queueing a change. */
  async removeRecords(ids: readonly string[]): Promise<void> {
    await this.dependencies.logbook
      .removeRecords(ids)
      .finally(() => this.pendingChanges.scanLogbook());
  }

  /** It visits every record, so it runs once after launch and then once a day. */
  private async runDailyMaintenance(): Promise<void> {
    const { commands, adapters } = this.dependencies;
    const todayMs = getDayStartMs(adapters.getNowMs());
    if (this.maintenanceDayMs === todayMs) return;
    this.pendingChanges.scanLogbook();
    try {
      await this.releaseEmptyPurgeHold();
      await commands.purgeExpiredTombstones();
      this.maintenanceDayMs = todayMs;
    } catch (error) {
      adapters.reportError('sync.runDailyMaintenance', error);
    }
  }

  private async releaseEmptyPurgeHold(): Promise<void> {
    const { loadFailure } = this.dependencies.logbook.store.getState();
    if (loadFailure || this.pendingChanges.purgeIds.size > 0) return;
    await this.metadata.updateTasks({ arePurgesHeld: false });
  }
}
