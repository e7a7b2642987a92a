import { isPurged, type LogRecord } from '../../domain/reading';
import type { Logbook } from '../logbook/logbook';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { markSentVersion, mergePulledVersion, selectWinningVersions } from './merge';
import { isPending, type PendingChanges } from './pendingChanges';
import { splitIntoBatches } from './splitIntoBatches';
import type { SyncMetadata } from './syncMetadata';
import type { SyncStore } from './syncStore';

// A save that arrives during a sync waits for one batch at most.
const RECORDS_PER_BATCH = 200;

export type SyncOutcome = 'upToDate' | 'signedOut' | 'needsAccount' | 'accountChanged';

type ResolveVersion = (version: LogRecord, local: LogRecord | undefined) => LogRecord | undefined;

/** One pass of the protocol in docs/sync.md. The logbook must be fully loaded. */
export class SyncRun {
  constructor(
    private readonly syncStore: SyncStore,
    private readonly logbook: Logbook,
    private readonly pendingChanges: PendingChanges,
    private readonly metadata: SyncMetadata,
    private readonly signal: AbortSignal,
  ) {}

  async syncRecords(): Promise<SyncOutcome> {
    const accountProblem = await this.findAccountProblem();
    if (accountProblem) return accountProblem;
    let cursor = await this.pullPages();
    if (this.pendingChanges.getCount() > 0) {
      await this.pushPendingChanges();
      // Compaction and the detection of an erased cloud both need a cursor that covers the push.
      cursor = await this.pullPages();
    }
    const scope = await this.metadata.getCompactionScope();
    await this.syncStore.compactData(cursor, scope, this.signal);
    await this.metadata.resetCompactionScope();
    return 'upToDate';
  }

  async pullRecords(): Promise<void> {
    if (!(await this.findAccountProblem())) await this.pullPages();
  }

  private async findAccountProblem(): Promise<SyncOutcome | undefined> {
    const account = await this.syncStore.status(this.signal);
    if (account.state !== 'signedIn') return account.state;
    return (await this.metadata.bindAccount(account.accountId)) ? undefined : 'accountChanged';
  }

  /** Stores each page before its cursor, and resolves to the last cursor. */
  private async pullPages(): Promise<string> {
    for (;;) {
      const since = await this.metadata.getCursor();
      const page = await this.syncStore.pull(since, this.signal);
      const winnersById = selectWinningVersions(page.records);
      if (page.startsFullPull) await this.queueRecordsAbsentFrom(winnersById);
      await this.commitInBatches(Array.from(winnersById.values()), mergePulledVersion);
      if (page.records.some((record) => this.isContentOfPurgedRecord(record))) {
        await this.metadata.widenCompactionScope('supersededVersions');
      }
      const isCursorStored = await this.metadata.replaceCursor(since, page.cursor);
      if (isCursorStored && !page.hasMore) return page.cursor;
    }
  }

  /**
   * Later pages mark their records as synced again. Whatever the cloud lacks therefore stays
   * queued, even when the app restarts in the middle of the full pull.
   */
  private async queueRecordsAbsentFrom(firstPage: Map<string, LogRecord>): Promise<void> {
    const absentRecords = this.logbook
      .getAllRecords()
      .filter((record) => !isPending(record) && !firstPage.has(record.id));
    await this.commitInBatches(absentRecords, (record, local = record) => ({
      ...local,
      syncState: 'local',
    }));
    this.pendingChanges.scanLogbook();
  }

  private isContentOfPurgedRecord(pulled: LogRecord): boolean {
    return !isPurged(pulled) && isPurged(this.logbook.getRecord(pulled.id) ?? pulled);
  }

  private async pushPendingChanges(): Promise<void> {
    for (const ids of splitIntoBatches(this.pendingChanges.getIds(), RECORDS_PER_BATCH)) {
      const records = ids.flatMap((id) => this.logbook.getRecord(id) ?? []);
      // Stored first, because a push can succeed although its response is lost.
      if (records.some(isPurged)) await this.metadata.widenCompactionScope('supersededVersions');
      await this.syncStore.push(records, this.signal);
      await this.commitInBatches(records, markSentVersion);
    }
  }

  private async commitInBatches(
    versions: readonly LogRecord[],
    resolveVersion: ResolveVersion,
  ): Promise<void> {
    for (const batch of splitIntoBatches(versions, RECORDS_PER_BATCH)) {
      await this.logbook.commitRecords(() =>
        batch.flatMap((record) => resolveVersion(record, this.logbook.getRecord(record.id)) ?? []),
      );
      if (batch.length === RECORDS_PER_BATCH) await yieldToEventLoop();
    }
  }
}
