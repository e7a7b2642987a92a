import type { LogRecord } from '../../domain/reading';
import { compareVersions } from '../../domain/versioning';

export function selectWinningVersions(records: readonly LogRecord[]): Map<string, LogRecord> {
  const winnersById = new Map<string, LogRecord>();
  for (const record of records) {
    const winner = winnersById.get(record.id);
    if (!winner || compareVersions(record, winner) > 0) winnersById.set(record.id, record);
  }
  return winnersById;
}

/** Returns the record to store, or undefined when `local` needs no change. */
export function mergePulledVersion(
  pulled: LogRecord,
  local: LogRecord | undefined,
): LogRecord | undefined {
  if (!local || compareVersions(pulled, local) > 0) return { ...pulled, syncState: 'synced' };
  const syncState = compareVersions(pulled, local) === 0 ? 'synced' : 'conflict';
  return local.syncState === syncState ? undefined : { ...local, syncState };
}

/** Returns undefined when `local` was edited during the push, so that the edit stays queued. */
export function markSentVersion(
  sent: LogRecord,
  local: LogRecord | undefined,
): LogRecord | undefined {
  if (!local || compareVersions(sent, local) !== 0) return undefined;
  return { ...local, syncState: 'synced' };
}
