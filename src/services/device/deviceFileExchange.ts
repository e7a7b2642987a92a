import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileExchange, PickedFile, SavedFile } from '../fileExchange';

// Expo derives these from FilePickingCancelledException (iOS) and PickerCancelledException.
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function readPickedFile(file: File): Promise<Uint8Array> {
  const bytes = await file.bytes();
  // iOS hands over a temporary copy, which would outlive "Delete all data".
  if (Platform.OS === 'ios') file.delete();
  return bytes;
}

/** It sets no type filter, because Android providers label CSV files with many MIME types. */
async function pickFile(): Promise<PickedFile | undefined> {
  const { result: file } = await File.pickFileAsync();
  if (!file) return undefined;
  return { sizeBytes: file.size, readBytes: () => readPickedFile(file) };
}

async function pickDirectory(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? String(error.code) : '';
    if (CANCELLATION_CODES.includes(code)) return undefined;
    throw error;
  }
}

function findUnusedFileName(directory: Directory, baseName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let fileName = `${baseName}.csv`;
  for (let suffix = 2; usedNames.has(fileName); suffix += 1) {
    fileName = `${baseName}-${suffix}.csv`;
  }
  return fileName;
}

/** Android derives names from document ids, which are opaque or look like "primary:Documents". */
function getFolderName(directory: Directory, file: File): string | undefined {
  const hasOpaqueIds = file.extension !== '.csv';
  if (hasOpaqueIds) return undefined;
  // These iOS directories are the roots of iCloud Drive and "On My iPhone".
  if (directory.name === 'com~apple~CloudDocs') return 'iCloud Drive';
  if (directory.name === 'File Provider Storage') return undefined;
  return directory.name.replace(/^[^:]*:/, '') || undefined;
}

async function saveCsvFile(baseName: string, text: string): Promise<SavedFile | undefined> {
  const directory = await pickDirectory();
  if (!directory) return undefined;
  const fileName = findUnusedFileName(directory, baseName);
  // A content URI cannot be joined with a name, so the directory has to create the file.
  const file = directory.createFile(fileName, 'text/csv');
  try {
    file.write(text);
  } catch (error) {
    // A truncated file would pass for a complete backup.
    file.delete();
    throw error;
  }
  return { fileName, folderName: getFolderName(directory, file) };
}

export const deviceFileExchange: FileExchange = { pickFile, saveCsvFile };
