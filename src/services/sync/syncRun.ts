import { subset } from 'd3-array';
import { isPurged, type LogRecord } from '../../domain/reading';
import { commitAllInBatches, RECORDS_PER_BATCH } from './commitInBatches';
import { markSentVersion } from './merge';
import { isPending } from './pendingChanges';
import { RecordPuller, type RunContext } from './recordPuller';
import { splitIntoBatches } from './splitIntoBatches';
import { CloudError, requireAccountId } from './syncStore';

/** `storageFailed` is a local storage error; `cloudUnreadable` concerns single cloud files. */
export type SyncOutcome =
  'upToDate' | 'purgesHeld' | 'updateRequired' | 'storageFailed' | 'cloudUnreadable';

/** Checks that the signed-in account is the bound one, or binds it if it is the first. */
export async function createSyncRun(context: RunContext): Promise<SyncRun> {
  const { syncStore, localState, options } = context;
  const accountId = requireAccountId(await syncStore.status(options));
  const boundAccountId = localState.metadata.getAccountId();
  if (boundAccountId === null) await localState.metadata.bindAccount(accountId);
  else if (boundAccountId !== accountId) {
    throw new CloudError('accountChanged', 'Signed-in account differs from the bound account');
  }
  return new SyncRun({ ...context, options: { ...options, accountId } });
}

/** One pass of the protocol in docs/sync.md. */
export class SyncRun {
  private readonly puller: RecordPuller;
  private failedFileIds: string[] = [];

  constructor(private readonly context: RunContext) {
    this.puller = new RecordPuller(context);
  }

  async syncRecords(): Promise<SyncOutcome> {
    const { syncStore, localState, reportError, options } = this.context;
    await this.puller.retryUnstoredRecords();
    await this.pullNewFiles();
    await this.queueVersionsMissingFromCloud();
    await this.pushPendingChanges();
    await this.erasePurgedData();
    const failures = await syncStore.mergeSmallFiles(localState.cursorStorage.getCursor(), options);
    failures.forEach(({ error }) => reportError('sync.mergeSmallFiles', error));
    return this.getOutcome();
  }

  /** Resolves to false if a file could not be downloaded. */
  async pullWholeCloud(): Promise<boolean> {
    const { logbook, localState } = this.context;
    // Files that were read earlier are the only other source of an unloaded month's ids.
    if (logbook.store.getState().loadFailure) await localState.cursorStorage.invalidateEntries();
    await this.pullNewFiles();
    return this.failedFileIds.length === 0;
  }

  private async pullNewFiles(): Promise<void> {
    const { metadata } = this.context.localState;
    this.failedFileIds = await this.puller.pullRecords();
    if (this.failedFileIds.length === 0 && metadata.getTasks().copyImportedAtMs !== undefined) {
      await metadata.updateTasks({ copyImportedAtMs: undefined });
    }
  }

  private async queueVersionsMissingFromCloud(): Promise<void> {
    const { syncStore, logbook, localState } = this.context;
    if (!localState.metadata.getTasks().isReconciliationDue) return;
    if (!localState.readFailures.permitReconciliation(this.failedFileIds)) return;
    const { loadFailure } = logbook.store.getState();
    const isInCloud = syncStore.createVersionLookup(localState.cursorStorage.getCursor());
    await commitAllInBatches(logbook, logbook.getAllRecords(), (_, local) =>
      !local || isPending(local) || isInCloud(local) ? undefined : { ...local, syncState: 'local' },
    );
    if (!loadFailure) await localState.metadata.updateTasks({ isReconciliationDue: false });
  }

  /** Reconciliation stays due until the cursor covers the push, as its files could vanish unseen. */
  private async pushPendingChanges(): Promise<void> {
    const { syncStore, localState } = this.context;
    const { metadata, cursorStorage } = localState;
    if (localState.getPushableCount() === 0) return;
    const { isReconciliationDue } = metadata.getTasks();
    const knownFileIds = new Set(cursorStorage.getCursor().keys());
    await metadata.updateTasks({ isReconciliationDue: true });
    const sentRecords = await this.pushBatches();
    await this.pullNewFiles();
    const newEntries = Array.from(cursorStorage.getCursor()).filter(
      ([id]) => !knownFileIds.has(id),
    );
    const isPushReadBack = sentRecords.every(syncStore.createVersionLookup(new Map(newEntries)));
    if (isPushReadBack && subset(knownFileIds, cursorStorage.getCursor().keys())) {
      await metadata.updateTasks({ isReconciliationDue });
    }
  }

  private async pushBatches(): Promise<LogRecord[]> {
    const { syncStore, logbook, localState, options } = this.context;
    const ids = localState.getPushableIds().filter((id) => !this.mayPredateUnreadPurge(id));
    const sentRecords: LogRecord[] = [];
    for (const batchIds of splitIntoBatches(ids, RECORDS_PER_BATCH)) {
      const records = batchIds.flatMap((id) => logbook.getRecord(id) ?? []);
      // Stored first, because a push can succeed although its response is lost.
      if (records.some(isPurged)) await localState.metadata.updateTasks({ isErasureDue: true });
      localState.recordOrigins(records, 'device');
      await syncStore.push(records, options);
      await commitAllInBatches(logbook, records, markSentVersion);
      sentRecords.push(...records);
      options.onProgress?.(sentRecords.length / ids.length);
    }
    return sentRecords;
  }

  /** `overridePurge` protects only unsent readings, so an imported copy waits for a complete pull. */
  private mayPredateUnreadPurge(id: string): boolean {
    const { logbook, localState } = this.context;
    const { copyImportedAtMs } = localState.metadata.getTasks();
    const reading = logbook.getLiveReading(id);
    if (copyImportedAtMs === undefined || !reading) return false;
    return Date.parse(reading.updatedAt) < copyImportedAtMs;
  }

  private async erasePurgedData(): Promise<void> {
    const { syncStore, localState, reportError, options } = this.context;
    const { metadata, cursorStorage } = localState;
    const { isErasureDue, isReconciliationDue, unreadableFileIds } = metadata.getTasks();
    if (!isErasureDue) return;
    const cursor = cursorStorage.getCursor();
    const failures = await syncStore.erasePurgedData(cursor, unreadableFileIds, options);
    const isCursorComplete = !isReconciliationDue && this.failedFileIds.length === 0;
    if (isCursorComplete && failures.length === 0) {
      await metadata.updateTasks({ isErasureDue: false, unreadableFileIds: [] });
    }
    await this.pullNewFiles();
    for (const { fileId, error } of failures) {
      reportError('sync.erasePurgedData', error);
      // Otherwise another device has just replaced the file.
      if (cursor.has(fileId)) this.failedFileIds.push(fileId);
    }
  }

  private getOutcome(): SyncOutcome {
    const { logbook, localState } = this.context;
    const { loadFailure } = logbook.store.getState();
    const problems = Array.from(localState.problemsByFileId.values());
    if (localState.getHeldPurgeCount() > 0) return 'purgesHeld';
    if (problems.includes('newerData') || loadFailure === 'newerVersion') return 'updateRequired';
    if (loadFailure || localState.unstoredRecords.size > 0) return 'storageFailed';
    return problems.length + this.failedFileIds.length > 0 ? 'cloudUnreadable' : 'upToDate';
  }
}
