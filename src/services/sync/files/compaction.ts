import type { LogRecord } from '../../../domain/reading';
import { compareVersions } from '../../../domain/versioning';
import { splitIntoBatches } from '../splitIntoBatches';
import type { CompactionScope } from '../syncStore';
import type { CloudDirectory } from './cloudDirectory';
import {
  getWinnersById,
  hasUnreadableData,
  readFiles,
  writeFiles,
  type CloudFile,
} from './cloudFile';
import type { CursorEntry } from './cursor';

const FILES_PER_MERGE = 20;

export function compactFiles(
  directory: CloudDirectory,
  cursorEntries: CursorEntry[],
  scope: CompactionScope,
): Promise<void> {
  if (scope === 'smallFiles') return mergeSmallFiles(directory, cursorEntries);
  return eraseObsoleteData(directory, cursorEntries, scope === 'unreadableData');
}

async function mergeSmallFiles(
  directory: CloudDirectory,
  cursorEntries: CursorEntry[],
): Promise<void> {
  const fileIds = cursorEntries.filter((entry) => entry.isMergeable).map((entry) => entry.id);
  if (fileIds.length < FILES_PER_MERGE) return;
  const files = await readFiles(directory, fileIds);
  await replaceFiles(directory, files, Array.from(getWinnersById(files).values()));
}

/** Reads every file, but rewrites only those that hold obsolete data. */
async function eraseObsoleteData(
  directory: CloudDirectory,
  cursorEntries: CursorEntry[],
  erasesUnreadableData: boolean,
): Promise<void> {
  const fileIds = cursorEntries.map((entry) => entry.id);
  const allFiles = await readFiles(directory, fileIds);
  const winnersById = getWinnersById(allFiles);
  // An equal copy is never superseded: two devices could each drop the one that the other kept.
  const isSuperseded = (record: LogRecord): boolean =>
    compareVersions(record, winnersById.get(record.id) ?? record) < 0;
  const obsoleteFiles = allFiles.filter(
    (file) => file.records.some(isSuperseded) || (erasesUnreadableData && hasUnreadableData(file)),
  );
  for (const files of splitIntoBatches(obsoleteFiles, FILES_PER_MERGE)) {
    await replaceFiles(directory, files, [
      ...Array.from(getWinnersById(files).values()).filter((record) => !isSuperseded(record)),
      ...(erasesUnreadableData ? [] : files.flatMap((file) => file.invalidEntries)),
    ]);
  }
}

/** Writes before it removes, so an interruption leaves duplicates and loses nothing. */
async function replaceFiles(
  directory: CloudDirectory,
  files: CloudFile[],
  entries: unknown[],
): Promise<void> {
  await writeFiles(directory, entries);
  for (const file of files) await directory.removeFile(file.id);
}
