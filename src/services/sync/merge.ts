import { isLive, isPurged, type LogRecord } from '../../domain/reading';
import { compareVersions, getNextTimestamp, mergeVersions } from '../../domain/versioning';
import { isPending } from './pendingChanges';

export function selectWinningVersions(records: readonly LogRecord[]): Map<string, LogRecord> {
  const winnersById = new Map<string, LogRecord>();
  for (const record of records) {
    const winner = winnersById.get(record.id);
    winnersById.set(record.id, winner ? mergeVersions(winner, record) : record);
  }
  return winnersById;
}

/** Returns the record to store, or undefined when `local` needs no change. */
export function mergePulledVersion(
  pulled: LogRecord,
  local: LogRecord | undefined,
): LogRecord | undefined {
  if (!local) return { ...pulled, syncState: 'synced' };
  const merged = mergeVersions(local, pulled);
  const syncState = compareVersions(pulled, local) < 0 ? 'conflict' : 'synced';
  return merged === local && local.syncState === syncState ? undefined : { ...merged, syncState };
}

/**
 * A saved copy keeps its old timestamps, so the first pull after its import would erase it with the
 * purges of an earlier "Delete all data". Returns a version of `local` that supersedes such a purge.
 */
export function overridePurge(
  pulled: LogRecord,
  local: LogRecord | undefined,
  copyImportedAtMs: number | undefined,
): LogRecord | undefined {
  if (copyImportedAtMs === undefined || !local || !isLive(local) || !isPending(local)) {
    return undefined;
  }
  const isEarlierPurge = isPurged(pulled) && Date.parse(pulled.updatedAt) <= copyImportedAtMs;
  if (!isEarlierPurge || compareVersions(local, pulled) > 0) return undefined;
  return { ...local, updatedAt: getNextTimestamp(pulled, copyImportedAtMs) };
}

/** Returns undefined when `local` was edited during the push, so that the edit stays queued. */
export function markSentVersion(
  sent: LogRecord,
  local: LogRecord | undefined,
): LogRecord | undefined {
  if (!local || compareVersions(sent, local) !== 0) return undefined;
  return { ...local, syncState: 'synced' };
}
