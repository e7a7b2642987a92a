import type { LogRecord } from '../../../domain/reading';
import { parseRecordList, type RecordList } from '../../recordList';
import { serializeVersionedJson } from '../../storage';
import { selectWinningVersions } from '../merge';
import { splitIntoBatches } from '../splitIntoBatches';
import type { CloudDirectory } from './cloudDirectory';

// With the longest notes a file is under 400 kB; a CloudKit record holds 1 MB.
const MAX_ENTRIES_PER_FILE = 200;
const MAX_CONCURRENT_READS = 5;

export interface CloudFile extends RecordList {
  id: string;
}

export function parseFile(id: string, content: string): CloudFile {
  return { id, ...parseRecordList(content) };
}

export function getWinnersById(files: CloudFile[]): Map<string, LogRecord> {
  return selectWinningVersions(files.flatMap((file) => file.records));
}

export function hasUnreadableData(file: CloudFile): boolean {
  return file.status !== 'current' || file.invalidEntries.length > 0;
}

export function isMergeable(file: CloudFile): boolean {
  return !hasUnreadableData(file) && file.records.length < MAX_ENTRIES_PER_FILE;
}

export async function readFiles(
  directory: CloudDirectory,
  fileIds: readonly string[],
): Promise<CloudFile[]> {
  const files: CloudFile[] = [];
  for (const batch of splitIntoBatches(fileIds, MAX_CONCURRENT_READS)) {
    const reads = batch.map(async (id) => parseFile(id, await directory.readFile(id)));
    files.push(...(await Promise.all(reads)));
  }
  return files;
}

/** Writes one file even without entries, because an empty directory signals an erased cloud. */
export async function writeFiles(
  directory: CloudDirectory,
  entries: readonly unknown[],
): Promise<void> {
  const batches = entries.length > 0 ? splitIntoBatches(entries, MAX_ENTRIES_PER_FILE) : [[]];
  for (const records of batches) await directory.createFile(serializeVersionedJson({ records }));
}
