import { compareVersions } from '../../domain/versioning';
import type { CoreAdapters } from '../adapters';
import { CopyReader } from './copyReader';
import { parsePartition } from './partitionFormat';
import { isRecentKey, sortKeysNewestFirst } from './partitionKeys';
import { RecordIndex } from './recordIndex';

/** True once `index` holds what Home shows, given that `nextKey` is the next older partition. */
export function coversHome(index: RecordIndex, nextKey: string, nowMs: number): boolean {
  return !isRecentKey(nextKey, nowMs) && index.getTimeline().length > 0;
}

/**
 * Reads what Home shows from the primary copy alone, so that startup does not wait for the file
 * system. Resolves to undefined if that copy is empty or has any problem.
 */
export async function loadRecentPreview(adapters: CoreAdapters): Promise<RecordIndex | undefined> {
  const reader = new CopyReader(adapters.storage, adapters.reportError);
  await reader.listKeys();
  if (reader.expectedKeys.size === 0) return undefined;

  const index = new RecordIndex();
  for (const key of sortKeysNewestFirst(reader.expectedKeys)) {
    if (coversHome(index, key, adapters.getNowMs())) break;
    const read = await reader.readCopy(key);
    if (read.status !== 'found') return undefined;
    const { status, records, metadata } = parsePartition(key, read.json);
    if (status !== 'valid' || metadata.loss || metadata.newerEntries.length > 0) return undefined;
    for (const record of records) {
      const otherVersion = index.getRecord(record.id);
      if (!otherVersion || compareVersions(record, otherVersion) > 0) index.putRecord(key, record);
    }
  }
  return index;
}
