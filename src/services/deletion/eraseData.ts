import { isPurged } from '../../domain/reading';
import { compareVersions } from '../../domain/versioning';
import { clearProgress, saveUndoTimestamps } from '../import/importJournal';
import type { DeletionIntent } from './deletionIntent';
import type { DeletionDependencies } from './deletionPlan';

/** Replaces the records with purges, which the next sync sends. */
async function purgeEverywhere(
  { logbook, commands, syncEngine }: DeletionDependencies,
  { cloudPurges, confirmedAtMs, unreadableFileIds }: DeletionIntent,
  recordIds: readonly string[],
): Promise<void> {
  const contentIds = recordIds.filter((id) => {
    const record = logbook.getRecord(id);
    return !record || !isPurged(record);
  });
  await commands.purgeRecords(contentIds, confirmedAtMs);
  await logbook.commitRecords(() =>
    cloudPurges.filter((purge) => {
      const record = logbook.getRecord(purge.id);
      return !record || compareVersions(purge, record) > 0;
    }),
  );
  await syncEngine.localState.loadState();
  await syncEngine.localState.metadata.updateTasks({
    arePurgesHeld: false,
    isErasureDue: true,
    unreadableFileIds,
  });
}

/** Queues nothing. If sync is switched on again, the cloud copy is downloaded. */
async function removeFromDevice(
  { settings, syncEngine }: DeletionDependencies,
  { scope }: DeletionIntent,
  recordIds: readonly string[],
): Promise<void> {
  await syncEngine.localState.clearCursor();
  await syncEngine.localState.removeRecords(recordIds);
  if (scope === 'deviceExceptCloud') {
    await settings.updateSettings({ syncEnabled: false, lastSyncAt: null });
  }
}

/** The local part of a deletion. It is idempotent, and frees space before it needs any. */
export async function eraseData(
  dependencies: DeletionDependencies,
  intent: DeletionIntent,
  recordIds: readonly string[],
): Promise<void> {
  const { adapters, logbook, settings, watchInbox } = dependencies;
  await logbook.discardUnreadableData();
  const eraseRecords = intent.scope === 'everywhere' ? purgeEverywhere : removeFromDevice;
  await eraseRecords(dependencies, intent, recordIds);
  await settings.erasePersonalDetails();
  await watchInbox.discardMessages(intent.watchMessageKeys);
  await clearProgress(adapters);
  await saveUndoTimestamps(adapters, []);
  adapters.reportExporter.removeReportFiles();
}
