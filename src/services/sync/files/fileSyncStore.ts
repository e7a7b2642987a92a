import { subset } from 'd3-array';
import {
  CloudError,
  type Cursor,
  type PulledFile,
  type PullOptions,
  type PullPage,
  type SyncStore,
} from '../syncStore';
import { guardRequests, verifyAccount, type CloudDirectory } from './cloudDirectory';
import { findFileProblem, readFiles, writeFiles, type CloudFile } from './cloudFile';
import { erasePurgedData, mergeSmallFiles } from './compaction';
import { createVersionLookup, listFingerprints, parseCursor, serializeCursorEntry } from './cursor';

// An interruption repeats one page, not the whole download.
const FILES_PER_PAGE = 20;

function toPulledFile(file: CloudFile): PulledFile {
  const { id, records } = file;
  return { id, records, cursorEntry: serializeCursorEntry(file), problem: findFileProblem(file) };
}

function holdAllVersions(files: PulledFile[], removedCursor: Cursor): boolean {
  if (removedCursor.size === 0) return true;
  const removedEntries = parseCursor(removedCursor);
  const addedEntries = parseCursor(new Map(files.map((file) => [file.id, file.cursorEntry])));
  return (
    removedEntries.length === removedCursor.size &&
    subset(listFingerprints(removedEntries), listFingerprints(addedEntries))
  );
}

async function pullPage(
  directory: CloudDirectory,
  since: Cursor,
  { accountId, skippedFileIds = [] }: PullOptions = {},
): Promise<PullPage> {
  const listedFiles = await directory.listFiles();
  const listedIds = new Set(listedFiles.map((file) => file.id));
  const removedCursor = new Map(Array.from(since).filter(([id]) => !listedIds.has(id)));
  const excludedIds = new Set([...parseCursor(since).map((entry) => entry.id), ...skippedFileIds]);
  const unreadFiles = listedFiles.filter((file) => !excludedIds.has(file.id));
  const download = await readFiles(directory, unreadFiles.slice(0, FILES_PER_PAGE));

  // Last, because the account can change during any request above.
  if (unreadFiles.length + removedCursor.size > 0) await verifyAccount(directory, accountId);
  if (listedIds.size === 0 && since.size > 0) {
    throw new CloudError('cloudErased', 'File listing is empty but the cursor is not');
  }
  const files = download.files.map(toPulledFile);
  return {
    files,
    failures: download.failures,
    removedFileIds: Array.from(removedCursor.keys()),
    mayLackVersions: !holdAllVersions(files, removedCursor),
    skippedFileIds: skippedFileIds.filter((id) => listedIds.has(id)),
    remainingFileCount: Math.max(0, unreadFiles.length - FILES_PER_PAGE),
  };
}

/** Implements SyncStore over write-once files, for CloudKit and Drive alike. */
export function createFileSyncStore(directory: CloudDirectory): SyncStore {
  return {
    status: (options) => guardRequests(directory, options).getAccountStatus(),
    pull: (since, options) => pullPage(guardRequests(directory, options), since, options),
    push: (changes, options) => {
      const records = changes.map((record) => ({ ...record, syncState: 'synced' }));
      return writeFiles(guardRequests(directory, options), records);
    },
    createVersionLookup,
    mergeSmallFiles: (cursor, options) =>
      mergeSmallFiles(guardRequests(directory, options), parseCursor(cursor)),
    erasePurgedData: (cursor, unreadableFileIds, options) =>
      erasePurgedData(guardRequests(directory, options), parseCursor(cursor), unreadableFileIds),
  };
}
