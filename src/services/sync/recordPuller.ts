import { isPurged, type LogRecord } from '../../domain/reading';
import type { ErrorReporter } from '../errorReporter';
import type { Logbook } from '../logbook/logbook';
import { commitInBatches } from './commitInBatches';
import type { LocalSyncState } from './localSyncState';
import { mergePulledVersion, overridePurge, selectWinningVersions } from './merge';
import { pullPages, type TransferOptions } from './pullPages';
import type { PulledFile, PullPage, SyncStore } from './syncStore';

export interface RunContext {
  syncStore: SyncStore;
  logbook: Logbook;
  localState: LocalSyncState;
  reportError: ErrorReporter;
  options: TransferOptions;
}

/** Merges the cloud's new files into the logbook. Records are stored before their cursor entry. */
export class RecordPuller {
  constructor(private readonly context: RunContext) {}

  /** Resolves to the ids of the files that could not be downloaded. */
  pullRecords(): Promise<string[]> {
    const { syncStore, localState, options } = this.context;
    const cursor = localState.cursorStorage.getCursor();
    return pullPages(syncStore, cursor, options, (page) => this.storePage(page));
  }

  retryUnstoredRecords(): Promise<void> {
    return this.storeRecords(Array.from(this.context.localState.unstoredRecords.values()));
  }

  private async storePage(page: PullPage): Promise<void> {
    const { localState, reportError } = this.context;
    const { metadata, cursorStorage, problemsByFileId } = localState;
    page.failures.forEach(({ error }) => reportError('sync.readFile', error));
    const records = page.files.flatMap((file) => file.records);
    localState.recordOrigins(records, 'cloud');
    await this.storeRecords(records);
    if (records.some((record) => this.isContentOfPurgedRecord(record))) {
      await metadata.updateTasks({ isErasureDue: true });
    }
    for (const file of page.files) await this.addToCursor(file);

    if (page.mayLackVersions) await metadata.updateTasks({ isReconciliationDue: true });
    await cursorStorage.removeEntries(page.removedFileIds);
    page.removedFileIds.forEach((fileId) => problemsByFileId.delete(fileId));
  }

  private async storeRecords(records: readonly LogRecord[]): Promise<void> {
    const { logbook, localState, reportError } = this.context;
    const { unstoredRecords } = localState;
    const unstoredVersions = records.flatMap(({ id }) => unstoredRecords.get(id) ?? []);
    const winners = Array.from(selectWinningVersions([...unstoredVersions, ...records]).values());
    const { copyImportedAtMs } = localState.metadata.getTasks();
    const failures = await commitInBatches(
      logbook,
      winners,
      (pulled, local) =>
        overridePurge(pulled, local, copyImportedAtMs) ?? mergePulledVersion(pulled, local),
      { isRecoverySource: true },
    );
    winners.forEach(({ id }) => unstoredRecords.delete(id));
    for (const failure of failures) {
      reportError('sync.storeRecords', failure.error);
      failure.records.forEach((record) => unstoredRecords.set(record.id, record));
    }
  }

  /** A file that is not wholly stored is read again after a restart, and so after an update. */
  private addToCursor({ id, cursorEntry, records, problem }: PulledFile): Promise<void> {
    const { cursorStorage, unstoredRecords, problemsByFileId } = this.context.localState;
    if (problem) problemsByFileId.set(id, problem);
    else problemsByFileId.delete(id);
    return problem || records.some((record) => unstoredRecords.has(record.id))
      ? cursorStorage.putTransientEntry(id, cursorEntry)
      : cursorStorage.putEntry(id, cursorEntry);
  }

  private isContentOfPurgedRecord(pulled: LogRecord): boolean {
    return !isPurged(pulled) && isPurged(this.context.logbook.getRecord(pulled.id) ?? pulled);
  }
}
