import type { Change } from '../../domain/import/importPlanner';
import { isLive, toTimestamp, type LogRecord, type Reading } from '../../domain/reading';
import { compareVersions, getNextTimestamp, toPurgedRecord } from '../../domain/versioning';
import { splitIntoBatches } from '../sync/splitIntoBatches';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { ImportDependencies } from './importDependencies';
import {
  clearProgress,
  saveProgress,
  saveUndoTimestamps,
  type ImportProgress,
} from './importJournal';

const CHANGES_PER_BATCH = 1000;
/** A purge with this timestamp loses to every version of its reading. */
const EARLIEST_TIMESTAMP = toTimestamp(0);

export interface CommitOutcome extends ImportProgress {
  storedChanges: Change[];
  /** Set when a failed write stopped the run. */
  failure: { error: unknown } | undefined;
}

interface CommitRun {
  operation: ImportProgress['operation'];
  changes: readonly Change[];
  /** Returns undefined to skip the change. */
  buildRecord: (change: Change, current: LogRecord | undefined) => LogRecord | undefined;
  onProgress: (progress: ImportProgress) => void;
}

function isSameVersion(left: LogRecord | undefined, right: LogRecord | undefined): boolean {
  return left && right ? compareVersions(left, right) === 0 : left === right;
}

async function commitInBatches(
  { operation, changes, buildRecord, onProgress }: CommitRun,
  { adapters, logbook }: ImportDependencies,
): Promise<CommitOutcome> {
  const storedChanges: Change[] = [];
  const getProgress = (): ImportProgress => ({
    operation,
    totalCount: changes.length,
    storedCount: storedChanges.length,
  });
  const buildRecords = (batch: Change[]): (LogRecord | undefined)[] =>
    batch.map((change) => buildRecord(change, logbook.getRecord(change.reading.id)));
  let failure: CommitOutcome['failure'];

  for (const batch of splitIntoBatches(changes, CHANGES_PER_BATCH)) {
    onProgress(getProgress());
    await yieldToEventLoop();
    let records = buildRecords(batch);
    await saveProgress(
      adapters,
      getProgress(),
      records.filter((record) => record !== undefined),
    );
    try {
      await logbook.commitRecords(
        () => {
          // Sync may have committed since the journal was written.
          records = buildRecords(batch);
          return records.filter((record) => record !== undefined);
        },
        { isRecoverySource: operation === 'import' },
      );
    } catch (error) {
      adapters.reportError('import.commitRecords', error);
      failure = { error };
    }
    // A failed commit can have stored some of its months.
    storedChanges.push(
      ...batch.filter(
        ({ reading }, index) =>
          records[index] && isSameVersion(records[index], logbook.getRecord(reading.id)),
      ),
    );
    if (failure) break;
  }
  await clearProgress(adapters);
  return { ...getProgress(), storedChanges, failure };
}

/** See `overridePurge`. Sync must be suspended. */
async function tryRecordCopyImport({ adapters, syncEngine }: ImportDependencies): Promise<void> {
  const { metadata } = syncEngine.localState;
  try {
    await metadata.loadMetadata();
    await metadata.updateTasks({ copyImportedAtMs: adapters.getNowMs() });
  } catch (error) {
    adapters.reportError('import.recordCopyImport', error);
  }
}

function addsSavedReading({ kind, hasSavedId }: Change): boolean {
  return kind === 'add' && hasSavedId;
}

/** Keeps sync from exchanging a reading between the decision about it and its commit. */
async function commitWithSyncSuspended(
  run: CommitRun,
  dependencies: ImportDependencies,
): Promise<CommitOutcome> {
  const { operation, changes, onProgress } = run;
  const { syncEngine } = dependencies;
  onProgress({ operation, totalCount: changes.length, storedCount: 0 });
  await syncEngine.suspendSync();
  if (operation === 'import') await tryRecordCopyImport(dependencies);
  return commitInBatches(run, dependencies).finally(() => void syncEngine.resumeSync());
}

/** Skips a reading that sync has changed since the preview. It never rejects. */
export function commitImport(
  changes: readonly Change[],
  dependencies: ImportDependencies,
  onProgress: CommitRun['onProgress'],
): Promise<CommitOutcome> {
  const buildRecord: CommitRun['buildRecord'] = ({ reading, previous }, current) =>
    isSameVersion(previous, current) ? reading : undefined;
  const run: CommitRun = { operation: 'import', changes, buildRecord, onProgress };
  return changes.some(addsSavedReading)
    ? commitWithSyncSuspended(run, dependencies)
    : commitInBatches(run, dependencies);
}

function buildUndoRecord(
  change: Change,
  current: Reading,
  { adapters, syncEngine }: ImportDependencies,
): LogRecord | undefined {
  const { kind, reading, previous } = change;
  const isUnchanged = isSameVersion(reading, current);
  const updatedAt = getNextTimestamp(current, adapters.getNowMs());
  if (previous && isLive(previous)) {
    return isUnchanged ? { ...previous, updatedAt, syncState: 'local' } : undefined;
  }
  // The cloud may have held a saved reading before the import, and must not lose it.
  if (addsSavedReading(change)) {
    const origin = syncEngine.localState.getOrigin(current.id);
    if (origin === undefined) return previous ?? toPurgedRecord(current.id, EARLIEST_TIMESTAMP);
    const wasDeletedInCloud = previous?.syncState === 'synced';
    if (origin === 'cloud' && !wasDeletedInCloud) return undefined;
  }
  if (kind === 'restore' || !isUnchanged) return toPurgedRecord(current.id, updatedAt);
  // A purge wins the tie, and the planner can tell it from a deletion, which is always later.
  return toPurgedRecord(current.id, current.updatedAt);
}

/** Removes the added readings and reverts the updated ones. It never rejects. */
export async function undoImport(
  changes: readonly Change[],
  dependencies: ImportDependencies,
  onProgress: CommitRun['onProgress'],
): Promise<CommitOutcome> {
  const { adapters, logbook } = dependencies;
  const buildRecord: CommitRun['buildRecord'] = (change, current) =>
    current && isLive(current) ? buildUndoRecord(change, current, dependencies) : undefined;
  const outcome = await commitWithSyncSuspended(
    { operation: 'undo', changes, buildRecord, onProgress },
    dependencies,
  );
  // The timestamp of a first purge identifies it, so only the other versions are recorded.
  const undoVersions = outcome.storedChanges
    .filter(
      ({ kind, previous, adjustments }) =>
        kind !== 'restore' && (previous || adjustments.includes('editedRow')),
    )
    .flatMap(({ reading }) => logbook.getRecord(reading.id) ?? []);
  await saveUndoTimestamps(adapters, undoVersions);
  return outcome;
}
