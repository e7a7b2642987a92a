import { Mutex } from 'async-mutex';
import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { isLive, logRecordSchema, type LogRecord, type Reading } from '../../domain/reading';
import type { CoreAdapters, Unsubscribe } from '../adapters';
import { removeKeys, STORAGE_KEYS, StorageError } from '../storage';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { DataLossSignal } from './dataLossSignal';
import type { LogbookState } from './logbookState';
import { getMonthKey } from './partitionFormat';
import { PartitionRepository } from './partitionRepository';
import { Quarantine } from './quarantine';

// Covers Home's 7 local days in any time zone.
const RECENT_WINDOW_MS = 8 * millisecondsInDay;
const PARTITIONS_PER_BATCH = 12;

type CommitListener = (records: readonly LogRecord[]) => void;

export interface CommitOptions {
  /** True for records from the cloud or a file, which count towards a month's lost readings. */
  isRecoverySource?: boolean;
}

export interface CommitFailure {
  records: LogRecord[];
  error: unknown;
}

/** The single owner of stored readings. Every read and write passes through one queue. */
export class Logbook {
  readonly store = createStore<LogbookState>(() => ({
    loadPhase: 'pending',
    timeline: [],
    loadFailure: undefined,
    missingMonths: [],
    hasKeyListingFailed: false,
    hasCorruptData: false,
    isCorruptionNoticePending: false,
  }));

  private readonly mutex = new Mutex();
  private readonly commitListeners = new Set<CommitListener>();
  private readonly quarantine: Quarantine;
  private readonly dataLossSignal: DataLossSignal;
  private repository: PartitionRepository;
  private activeLoad: Promise<void> | undefined;
  private hasKeyListingFailed = false;

  constructor(private readonly adapters: CoreAdapters) {
    this.dataLossSignal = new DataLossSignal(adapters.storage);
    this.quarantine = new Quarantine(adapters.storage, adapters.createId);
    this.repository = new PartitionRepository(adapters.storage, this.quarantine);
  }

  /** Loads only what Home needs. Failures are published in `store`; it never rejects. */
  async loadRecentRecords(): Promise<void> {
    await this.mutex.runExclusive(() => this.loadRecentPartitions());
    if (this.store.getState().loadPhase === 'pending') this.publishState('recent');
  }

  /** Loads whatever is not loaded yet. Failures are published in `store`; it never rejects. */
  async loadRecords(): Promise<void> {
    const { loadPhase, loadFailure } = this.store.getState();
    if (loadPhase === 'complete' && !loadFailure) return;
    this.activeLoad ??= this.loadNewestFirst().finally(() => {
      this.activeLoad = undefined;
    });
    await this.activeLoad;
  }

  /** Resolves once `getRecord` knows every stored id. Rejects if a partition cannot be loaded. */
  async requireAllRecords(): Promise<void> {
    await this.loadRecords();
    const { loadFailure } = this.store.getState();
    if (loadFailure) throw new StorageError(loadFailure, `Logbook is incomplete: ${loadFailure}`);
  }

  getRecord(id: string): LogRecord | undefined {
    return this.repository.index.getRecord(id);
  }

  getLiveReading(id: string): Reading | undefined {
    const record = this.getRecord(id);
    return record && isLive(record) ? record : undefined;
  }

  /** Returns the loaded records in no particular order, tombstones and purged records included. */
  getAllRecords(): LogRecord[] {
    return this.repository.index.getAllRecords();
  }

  /**
   * The one commit path. `buildRecords` runs inside the queue, so the records that it reads cannot
   * change before its result is stored. On rejection, a subset of the months may be stored.
   */
  async commitRecords(
    buildRecords: () => readonly LogRecord[],
    _options: CommitOptions = {},
  ): Promise<void> {
    await this.runAndPublish(async () => {
      const records = buildRecords().map((record) => v.parse(logRecordSchema, record));
      if (records.length === 0) return;
      await this.repository.writeRecords(records);
      this.commitListeners.forEach((listener) => listener(records));
    });
  }

  /** Like `commitRecords`, but resolves to what could not be stored instead of rejecting. */
  async tryCommitRecords(
    buildRecords: () => readonly LogRecord[],
    options: CommitOptions = {},
  ): Promise<CommitFailure[]> {
    let records: LogRecord[] = [];
    try {
      await this.commitRecords(() => (records = [...buildRecords()]), options);
      return [];
    } catch (error) {
      return [{ records, error }];
    }
  }

  /** Runs `handleLoss` if records were lost since it last resolved. It must not commit. */
  consumeDataLoss(handleLoss: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => this.dataLossSignal.consume(handleLoss));
  }

  /** Removes every record from this device, and leaves nothing to upload. */
  async eraseLocalRecords(): Promise<void> {
    await this.discardUnreadableData();
    await this.runAndPublish(async () => {
      await removeKeys(this.adapters.storage, STORAGE_KEYS.partitionMarkerPrefix);
      await removeKeys(this.adapters.storage, STORAGE_KEYS.partitionPrefix);
      this.repository = new PartitionRepository(this.adapters.storage, this.quarantine);
      this.dataLossSignal.raise();
      await this.dataLossSignal.persist();
    });
  }

  subscribeToCommits(listener: CommitListener): Unsubscribe {
    this.commitListeners.add(listener);
    return () => this.commitListeners.delete(listener);
  }

  dismissCorruptionNotice(): Promise<void> {
    return this.runAndPublish(() => this.quarantine.dismissNotice());
  }

  /** Deletes quarantined copies and partitions that cannot be loaded. */
  async discardUnreadableData(): Promise<void> {
    await this.loadRecords();
    await this.runAndPublish(async () => {
      await this.quarantine.removeCopies();
      await this.repository.discardUnreadableData();
    });
  }

  private async loadNewestFirst(): Promise<void> {
    const olderKeys = await this.mutex.runExclusive(() => this.loadRecentPartitions());
    while (olderKeys.length > 0) {
      await yieldToEventLoop();
      for (const key of olderKeys.splice(0, PARTITIONS_PER_BATCH)) {
        await this.mutex.runExclusive(() => this.repository.loadPartition(key));
      }
    }
    await this.mutex.runExclusive(() => this.repository.tryFlushDirtyPartitions());
    this.publishState('complete');
  }

  /** Loads the partitions that Home needs, and returns the remaining keys, newest first. */
  private async loadRecentPartitions(): Promise<string[]> {
    const keys = await this.listUnloadedKeys();
    const oldestRecentKey = getMonthKey(this.adapters.getNowMs() - RECENT_WINDOW_MS);
    for (const [keyIndex, key] of keys.entries()) {
      const hasReading = this.repository.index.getTimeline().length > 0;
      if (key < oldestRecentKey && hasReading) return keys.slice(keyIndex);
      await this.repository.loadPartition(key);
    }
    return [];
  }

  private async listUnloadedKeys(): Promise<string[]> {
    const storedKeys = await this.adapters.storage.getAllKeys().catch(() => undefined);
    this.hasKeyListingFailed = !storedKeys;
    if (!storedKeys) return [];
    this.quarantine.restoreState(storedKeys);
    return this.repository.selectUnloadedKeys(storedKeys);
  }

  private runAndPublish(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => task().finally(() => this.publishState()));
  }

  private publishState(loadPhase = this.store.getState().loadPhase): void {
    const [partitionFailure] = this.repository.loadFailures.values();
    const hasUncopiedCorruption = this.repository.corruptJsonByKey.size > 0;
    this.store.setState({
      loadPhase,
      timeline: this.repository.index.getTimeline(),
      loadFailure: this.hasKeyListingFailed ? 'unreadable' : partitionFailure,
      hasCorruptData: hasUncopiedCorruption || this.quarantine.hasCopies,
      isCorruptionNoticePending: hasUncopiedCorruption || this.quarantine.isNoticePending,
    });
  }
}
