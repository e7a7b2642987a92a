import { intersection } from 'd3-array';
import type { LogRecord } from '../../../domain/reading';
import { compareVersions } from '../../../domain/versioning';
import { splitIntoBatches } from '../splitIntoBatches';
import type { ReadFailure } from '../syncStore';
import type { CloudDirectory } from './cloudDirectory';
import {
  getWinnersById,
  MAX_CONCURRENT_REQUESTS,
  readFiles,
  writeFiles,
  type CloudFile,
} from './cloudFile';
import { splitFingerprints, type CursorEntry } from './cursor';
import { getIdHash } from './fingerprint';

const FILES_PER_MERGE = 20;

export async function mergeSmallFiles(
  directory: CloudDirectory,
  entries: CursorEntry[],
): Promise<ReadFailure[]> {
  const mergeableEntries = entries.filter((entry) => entry.isMergeable);
  if (mergeableEntries.length < FILES_PER_MERGE) return [];
  const { files, failures } = await readFiles(directory, mergeableEntries);
  const parsedFiles = files.filter((file) => file.status === 'current');
  if (parsedFiles.length > 1) await replaceFiles(directory, parsedFiles);
  return failures;
}

export async function erasePurgedData(
  directory: CloudDirectory,
  entries: CursorEntry[],
  unreadableFileIds: readonly string[],
): Promise<ReadFailure[]> {
  const isUnreadable = ({ id }: { id: string }): boolean => unreadableFileIds.includes(id);
  const affectedEntries = new Set([
    ...selectPurgeEntries(entries),
    ...entries.filter(isUnreadable),
  ]);
  const { files, failures } = await readFiles(directory, Array.from(affectedEntries));

  const winnersById = getWinnersById(files);
  // An equal copy is never superseded: two devices could each drop the one that the other kept.
  const isSuperseded = (record: LogRecord): boolean =>
    compareVersions(record, winnersById.get(record.id) ?? record) < 0;
  const cleanedFiles = files
    .filter((file) => isUnreadable(file) || file.records.some(isSuperseded))
    .map((file) => ({
      ...file,
      ...(isUnreadable(file) && { newerEntries: [], invalidEntries: [], otherFields: {} }),
      records: file.records.filter((record) => !isSuperseded(record)),
    }));
  for (const batch of splitIntoBatches(cleanedFiles, FILES_PER_MERGE)) {
    await replaceFiles(directory, batch);
  }
  return failures;
}

/** Selects the files with content of a purged reading, and those with the purge that proves it. */
function selectPurgeEntries(entries: CursorEntry[]): CursorEntry[] {
  const getIdHashes = (fingerprints: string): string[] =>
    splitFingerprints(fingerprints).map(getIdHash);
  const idHashes = intersection(
    entries.flatMap((entry) => getIdHashes(entry.purges)),
    entries.flatMap((entry) => getIdHashes(entry.readings)),
  );
  return entries.filter((entry) =>
    [entry.readings, entry.purges].flatMap(getIdHashes).some((idHash) => idHashes.has(idHash)),
  );
}

/** Writes before it removes, so an interruption leaves duplicates and loses nothing. */
async function replaceFiles(directory: CloudDirectory, files: CloudFile[]): Promise<void> {
  const entries = [
    ...getWinnersById(files).values(),
    ...files.flatMap((file) => [...file.newerEntries, ...file.invalidEntries]),
  ];
  const otherFields = Object.assign({}, ...files.map((file) => file.otherFields));
  await writeFiles(directory, entries, otherFields);
  for (const batch of splitIntoBatches(files, MAX_CONCURRENT_REQUESTS)) {
    await Promise.all(batch.map((file) => directory.removeFile(file.id)));
  }
}
