import type { LogRecord } from '../../../domain/reading';
import { parseRecordList, type RecordList } from '../../recordList';
import { serializeVersionedJson } from '../../storage';
import { selectWinningVersions } from '../merge';
import { splitIntoBatches } from '../splitIntoBatches';
import { CloudError, type FileProblem, type ReadFailure } from '../syncStore';
import type { CloudDirectory, ListedFile } from './cloudDirectory';

const CLOUD_FILE_VERSION = 1;
// With the longest notes a file is under 400 kB; a CloudKit record holds 1 MB.
const MAX_ENTRIES_PER_FILE = 200;
const MAX_DOWNLOAD_ATTEMPTS = 3;
export const MAX_CONCURRENT_REQUESTS = 5;

export interface CloudFile extends RecordList, ListedFile {}

export function parseFile(listedFile: ListedFile, content: string): CloudFile {
  return { ...listedFile, ...parseRecordList(content, CLOUD_FILE_VERSION) };
}

export function getWinnersById(files: CloudFile[]): Map<string, LogRecord> {
  return selectWinningVersions(files.flatMap((file) => file.records));
}

export function findFileProblem(file: CloudFile): FileProblem | undefined {
  if (file.status === 'newerVersion' || file.newerEntries.length > 0) return 'newerData';
  return file.status === 'malformed' || file.invalidEntries.length > 0 ? 'corruptData' : undefined;
}

export function isMergeable(file: CloudFile): boolean {
  return !findFileProblem(file) && file.records.length < MAX_ENTRIES_PER_FILE;
}

/** A cloud without sizes delivers a file whole or empty. */
function isWholeContent(content: string, { byteCount }: ListedFile): boolean {
  if (byteCount === undefined) return content !== '';
  return new TextEncoder().encode(content).length === byteCount;
}

/** No prefix of a JSON object parses, so only a malformed download can be truncated. */
async function downloadFile(directory: CloudDirectory, listedFile: ListedFile): Promise<CloudFile> {
  for (let attempt = 1; attempt <= MAX_DOWNLOAD_ATTEMPTS; attempt += 1) {
    const content = await directory.readFile(listedFile.id);
    const file = parseFile(listedFile, content);
    if (file.status !== 'malformed') return file;
    if (attempt === MAX_DOWNLOAD_ATTEMPTS && isWholeContent(content, listedFile)) return file;
  }
  throw new CloudError('unreachable', `Download was truncated ${MAX_DOWNLOAD_ATTEMPTS} times`);
}

/** Never rejects. `files` holds only whole downloads. */
export async function readFiles(
  directory: CloudDirectory,
  listedFiles: readonly ListedFile[],
): Promise<{ files: CloudFile[]; failures: ReadFailure[] }> {
  const files: CloudFile[] = [];
  const failures: ReadFailure[] = [];
  const readFile = async (listedFile: ListedFile): Promise<void> => {
    try {
      files.push(await downloadFile(directory, listedFile));
    } catch (error) {
      failures.push({ fileId: listedFile.id, error });
    }
  };
  for (const batch of splitIntoBatches(listedFiles, MAX_CONCURRENT_REQUESTS)) {
    await Promise.all(batch.map(readFile));
  }
  return { files, failures };
}

/** Writes one file even without entries, because an empty directory signals an erased cloud. */
export async function writeFiles(
  directory: CloudDirectory,
  entries: readonly unknown[],
  otherFields: RecordList['otherFields'] = {},
): Promise<void> {
  const batches = entries.length > 0 ? splitIntoBatches(entries, MAX_ENTRIES_PER_FILE) : [[]];
  for (const records of batches) {
    const content = serializeVersionedJson({ ...otherFields, records }, CLOUD_FILE_VERSION);
    await directory.createFile(content);
  }
}
