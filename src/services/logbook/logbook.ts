import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { isLive, logRecordSchema, type LogRecord, type Reading } from '../../domain/reading';
import type { CoreAdapters, Unsubscribe } from '../adapters';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { DataLossSignal } from './dataLossSignal';
import { migrateLegacyKeys } from './legacyMigration';
import { isLogbookLoaded, type LogbookState } from './logbookState';
import { PartitionRepository, type CommitFailure } from './partitionRepository';
import type { CommitOptions } from './partitionWriter';
import { clearQuarantine } from './quarantine';
import { coversHome, loadRecentPreview } from './recentPreview';
import type { RecordIndex } from './recordIndex';
import { summarizeProblems } from './storageProblems';

export type { CommitFailure, CommitOptions };

const PARTITIONS_PER_BATCH = 12;

type CommitListener = (records: readonly LogRecord[]) => void;
type RecordBuilder = () => readonly LogRecord[];

/** The single owner of stored readings. Every read and write passes through one queue. */
export class Logbook {
  readonly store = createStore<LogbookState>(() => ({
    loadPhase: 'pending',
    timeline: [],
    ...summarizeProblems([], false),
  }));

  private readonly mutex = new Mutex();
  private readonly commitListeners = new Set<CommitListener>();
  private readonly dataLossSignal: DataLossSignal;
  private readonly repository: PartitionRepository;
  /** Serves reads until the recent partitions are loaded from both copies. */
  private previewIndex: RecordIndex | undefined;
  /** The last listing of the primary storage. */
  private storedKeys: readonly string[] | undefined;
  private activeLoad: Promise<void> | undefined;

  constructor(private readonly adapters: CoreAdapters) {
    this.dataLossSignal = new DataLossSignal(adapters);
    this.repository = new PartitionRepository(adapters, this.dataLossSignal, (loadedRecords) => {
      if (isLogbookLoaded(this.store.getState())) this.notifyListeners(loadedRecords);
    });
  }

  /** Loads only what Home needs. Failures are published in `store`; it never rejects. */
  loadRecentRecords(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().loadPhase !== 'pending') return;
      if (!this.storedKeys) this.previewIndex = await loadRecentPreview(this.adapters);
      if (this.previewIndex) {
        this.store.setState({ loadPhase: 'recent', timeline: this.previewIndex.getTimeline() });
      } else {
        await this.loadRecentPartitions();
        this.publishState('recent');
      }
    });
  }

  /** Loads and repairs whatever still needs it. Failures are published in `store`; it never rejects. */
  async loadRecords(): Promise<void> {
    void this.flushReplica();
    if (isLogbookLoaded(this.store.getState()) && !this.repository.hasPendingWork()) return;
    this.activeLoad ??= this.loadNewestFirst().finally(() => {
      this.activeLoad = undefined;
    });
    await this.activeLoad;
  }

  getRecord(id: string): LogRecord | undefined {
    return this.getIndex().getRecord(id);
  }

  getLiveReading(id: string): Reading | undefined {
    const record = this.getRecord(id);
    return record && isLive(record) ? record : undefined;
  }

  /** Returns the loaded records in no particular order, tombstones and purged records included. */
  getAllRecords(): LogRecord[] {
    return this.getIndex().getAllRecords();
  }

  /**
   * The one commit path. `buildRecords` runs inside the queue, so the records that it reads cannot
   * change before its result is stored. Each month fails on its own, and it resolves to the failures.
   */
  tryCommitRecords(
    buildRecords: RecordBuilder,
    options: CommitOptions = {},
  ): Promise<CommitFailure[]> {
    return this.runAndPublish(async () => {
      const records = buildRecords().map((record) => v.parse(logRecordSchema, record));
      const { storedRecords, failures } = await this.repository.writeRecords(records, options);
      this.notifyListeners(storedRecords);
      return failures;
    });
  }

  /** Like `tryCommitRecords`, but rejects with the first failure. Other months may be stored. */
  async commitRecords(buildRecords: RecordBuilder, options?: CommitOptions): Promise<void> {
    const [failure] = await this.tryCommitRecords(buildRecords, options);
    if (failure) throw failure.error;
  }

  /** `listener` also receives the records of a month that loads after an earlier failure. */
  subscribeToCommits(listener: CommitListener): Unsubscribe {
    this.commitListeners.add(listener);
    return () => this.commitListeners.delete(listener);
  }

  /** Resolves once every queued write to the replica has been attempted. */
  flushReplica(): Promise<void> {
    return this.repository.storage.flushReplica();
  }

  /** Runs `handleLoss` if records were lost since it last resolved. It must not commit. */
  consumeDataLoss(handleLoss: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => this.dataLossSignal.consume(handleLoss));
  }

  /** Never rejects: if the dismissal is not stored, the notice returns at the next launch. */
  dismissCorruptionNotice(): Promise<void> {
    return this.runAndPublish(() => this.repository.dismissLossNotices());
  }

  /** Deletes quarantined text, partitions that cannot be loaded, and entries of a later release. */
  async discardUnreadableData(): Promise<void> {
    await this.loadRecords();
    await this.runAndPublish(async () => {
      await clearQuarantine(this.adapters);
      await this.repository.discardUnreadableData();
    });
  }

  /** Removes `ids` from both copies, and leaves nothing to upload. Repeat it after a failure. */
  async removeRecords(ids: readonly string[]): Promise<void> {
    await this.loadRecords();
    await this.runAndPublish(() => this.repository.removeRecords(ids));
  }

  private getIndex(): RecordIndex {
    return this.previewIndex ?? this.repository.table.index;
  }

  private notifyListeners(records: readonly LogRecord[]): void {
    if (records.length > 0) this.commitListeners.forEach((listener) => listener(records));
  }

  /** Releases the queue after each partition, so that a save waits for one at most. */
  private async loadNewestFirst(): Promise<void> {
    const olderKeys = await this.mutex.runExclusive(() => this.loadRecentPartitions());
    while (olderKeys.length > 0) {
      await yieldToEventLoop();
      for (const key of olderKeys.splice(0, PARTITIONS_PER_BATCH)) {
        await this.mutex.runExclusive(() => this.repository.loader.loadPartition(key));
      }
    }
    for (const key of this.repository.getDirtyKeys()) {
      await this.mutex.runExclusive(() => this.repository.tryFlushPartition(key));
    }
    await this.mutex.runExclusive(async () => {
      await this.tryMigrateLegacyKeys();
      this.publishState('complete');
    });
  }

  /** Loads the partitions that Home needs, and returns the remaining keys, newest first. */
  private async loadRecentPartitions(): Promise<string[]> {
    const { storage, loader, table } = this.repository;
    this.storedKeys = await storage.refreshListings();
    const olderKeys: string[] = [];
    for (const key of loader.getPendingKeys()) {
      if (coversHome(table.index, key, this.adapters.getNowMs())) olderKeys.push(key);
      else await loader.loadPartition(key);
    }
    this.previewIndex = undefined;
    return olderKeys;
  }

  private async tryMigrateLegacyKeys(): Promise<void> {
    if (!this.storedKeys || this.repository.hasPendingWork()) return;
    await migrateLegacyKeys(this.adapters, this.repository, this.storedKeys).catch(
      (error: unknown) => this.adapters.reportError('logbook.migrateLegacyKeys', error),
    );
  }

  private runAndPublish<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (!this.storedKeys) await this.loadRecentPartitions();
      return task().finally(() => this.publishState());
    });
  }

  private publishState(loadPhase = this.store.getState().loadPhase): void {
    const { table, storage } = this.repository;
    const problems = summarizeProblems(table.getPartitions(), storage.hasListingFailed());
    this.store.setState({ loadPhase, timeline: table.index.getTimeline(), ...problems });
  }
}
