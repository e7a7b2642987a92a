import { File } from 'expo-file-system';
import type { FileExchange, PickedFile } from '../fileExchange';

async function pickFile(): Promise<PickedFile | undefined> {
  const { result: file } = await File.pickFileAsync();
  if (!file) return undefined;
  return { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

export const deviceFileExchange: FileExchange = { pickFile };
