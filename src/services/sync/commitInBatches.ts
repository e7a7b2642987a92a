import { sort } from 'd3-array';
import { isPurged, type LogRecord } from '../../domain/reading';
import type { CommitFailure, CommitOptions, Logbook } from '../logbook/logbook';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { splitIntoBatches } from './splitIntoBatches';

// A save that arrives during a sync waits for one batch at most.
export const RECORDS_PER_BATCH = 200;

/** Returns the record to store, or undefined to leave `local` unchanged. */
type ResolveVersion = (version: LogRecord, local: LogRecord | undefined) => LogRecord | undefined;

/** Resolves to what could not be stored. */
export async function commitInBatches(
  logbook: Logbook,
  versions: readonly LogRecord[],
  resolveVersion: ResolveVersion,
  options?: CommitOptions,
): Promise<CommitFailure[]> {
  // A commit rewrites every month that it touches, so a batch should touch few.
  const sortedVersions = sort(versions, (version) => {
    const record = logbook.getRecord(version.id) ?? version;
    return isPurged(record) ? '' : record.takenAt;
  });
  const failures: CommitFailure[] = [];
  for (const batch of splitIntoBatches(sortedVersions, RECORDS_PER_BATCH)) {
    const buildRecords = (): LogRecord[] =>
      batch.flatMap((version) => resolveVersion(version, logbook.getRecord(version.id)) ?? []);
    failures.push(...(await logbook.tryCommitRecords(buildRecords, options)));
    if (batch.length === RECORDS_PER_BATCH) await yieldToEventLoop();
  }
  return failures;
}

/** Like `commitInBatches`, but rejects with the first failure. */
export async function commitAllInBatches(
  logbook: Logbook,
  versions: readonly LogRecord[],
  resolveVersion: ResolveVersion,
): Promise<void> {
  const [failure] = await commitInBatches(logbook, versions, resolveVersion);
  if (failure) throw failure.error;
}
