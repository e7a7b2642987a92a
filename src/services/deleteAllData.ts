import type { Logbook } from './logbook/logbook';
import type { ReadingCommands } from './logbook/readingCommands';
import type { SyncEngine } from './sync/syncEngine';

interface DeletionDependencies {
  logbook: Logbook;
  commands: ReadingCommands;
  syncEngine: SyncEngine;
  watchInbox: { drainMessages(): Promise<void>; clearWatchData(): Promise<void> };
  removeReportFiles: () => void | Promise<void>;
}

/**
 * Erases every reading from this device, then syncs the deletion in the background. It rejects
 * only when a local step fails, and is safe to call again.
 */
export async function deleteAllData(dependencies: DeletionDependencies): Promise<void> {
  const { logbook, commands, syncEngine, watchInbox, removeReportFiles } = dependencies;
  // First, because an unreadable month blocks every later step. It also drops the sync cursor,
  // so the pull recovers the ids of that month and they are purged in the cloud too.
  await logbook.discardUnreadableData();
  await watchInbox.drainMessages();
  await syncEngine.pullBeforeDeletion();
  await commands.purgeAllRecords();
  await Promise.all([
    syncEngine.syncAfterDeletion(),
    watchInbox.clearWatchData(),
    removeReportFiles(),
  ]);
}
