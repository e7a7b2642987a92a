import { difference } from 'd3-array';
import { CloudError, type PullPage, type SyncStore } from '../syncStore';
import { guardRequests, type CloudDirectory } from './cloudDirectory';
import { isMergeable, readFiles, writeFiles } from './cloudFile';
import { compactFiles } from './compaction';
import { parseCursor, serializeCursor } from './cursor';

// A failed read repeats one page, not the whole download.
const FILES_PER_PAGE = 20;

async function pullPage(directory: CloudDirectory, since: string | null): Promise<PullPage> {
  const previousEntries = parseCursor(since);
  const listedIds = new Set(await directory.listFileIds());
  if (listedIds.size === 0 && previousEntries.length > 0) {
    throw new CloudError('cloudErased', 'File listing is empty but the cursor is not');
  }
  const retainedEntries = previousEntries.filter((entry) => listedIds.has(entry.id));
  const retainedIds = retainedEntries.map((entry) => entry.id);
  const unreadIds = Array.from(difference(listedIds, retainedIds));
  const files = await readFiles(directory, unreadIds.slice(0, FILES_PER_PAGE));
  const newEntries = files.map((file) => ({ id: file.id, isMergeable: isMergeable(file) }));
  return {
    records: files.flatMap((file) => file.records),
    cursor: serializeCursor([...retainedEntries, ...newEntries]),
    // Also true when the cloud was erased and another device has since refilled it.
    startsFullPull: retainedEntries.length === 0,
    hasMore: unreadIds.length > FILES_PER_PAGE,
  };
}

/** Implements SyncStore over write-once files, for CloudKit and Drive alike. */
export function createFileSyncStore(directory: CloudDirectory): SyncStore {
  return {
    status: (signal) => guardRequests(directory, signal).getAccountStatus(),
    pull: (since, signal) => pullPage(guardRequests(directory, signal), since),
    push: (changes, signal) => {
      const records = changes.map((record) => ({ ...record, syncState: 'synced' }));
      return writeFiles(guardRequests(directory, signal), records);
    },
    compactData: (cursor, scope, signal) =>
      compactFiles(guardRequests(directory, signal), parseCursor(cursor), scope),
  };
}
