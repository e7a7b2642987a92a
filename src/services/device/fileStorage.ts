import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
// `File.write`, `File.delete` and `Directory.list` block the JavaScript thread; these do not.
import {
  deleteAsync,
  documentDirectory,
  getInfoAsync,
  makeDirectoryAsync,
  moveAsync,
  readAsStringAsync,
  readDirectoryAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';
import type { ErrorReporter } from '../errorReporter';
import type { KeyValueStorage } from '../storage';

const DIRECTORY_URI = `${documentDirectory}replica/`;
const TEMPORARY_FILE_URI = `${DIRECTORY_URI}write.tmp`;
const FILE_EXTENSION = '.txt';

const temporaryFileMutex = new Mutex();

function getFileUri(key: string): string {
  return DIRECTORY_URI + key.replaceAll(':', '_') + FILE_EXTENSION;
}

async function getAllKeys(): Promise<string[]> {
  if (!(await getInfoAsync(DIRECTORY_URI)).exists) return [];
  return (await readDirectoryAsync(DIRECTORY_URI))
    .filter((fileName) => fileName.endsWith(FILE_EXTENSION))
    .map((fileName) => fileName.slice(0, -FILE_EXTENSION.length).replaceAll('_', ':'));
}

async function getItem(key: string, reportError: ErrorReporter): Promise<string | null> {
  const uri = getFileUri(key);
  if (!(await getInfoAsync(uri)).exists) return null;
  // iOS rejects invalid UTF-8. A lossy decode lets the caller salvage and repair the file, and an
  // I/O error rejects again.
  return readAsStringAsync(uri).catch(async (error: unknown) => {
    reportError('fileStorage.readText', error);
    return new TextDecoder().decode(await new File(uri).bytes());
  });
}

/** Android truncates a file before writing it, so a full disk would destroy the previous value. */
function setItem(key: string, value: string): Promise<void> {
  return temporaryFileMutex.runExclusive(async () => {
    await makeDirectoryAsync(DIRECTORY_URI, { intermediates: true });
    await writeAsStringAsync(TEMPORARY_FILE_URI, value);
    await moveAsync({ from: TEMPORARY_FILE_URI, to: getFileUri(key) });
  });
}

function removeItem(key: string): Promise<void> {
  return temporaryFileMutex.runExclusive(async () => {
    // An interrupted write may have left this key's value in the temporary file.
    await deleteAsync(TEMPORARY_FILE_URI, { idempotent: true });
    await deleteAsync(getFileUri(key), { idempotent: true });
  });
}

/** Stores one file for each key in the app's documents directory. Keys must not contain "_". */
export function createFileStorage(reportError: ErrorReporter): KeyValueStorage {
  return { getAllKeys, getItem: (key) => getItem(key, reportError), setItem, removeItem };
}
