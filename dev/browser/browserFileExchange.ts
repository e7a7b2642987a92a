import type { FileExchange, PickedFile, SavedFile } from '../../src/services/fileExchange';

async function pickFile(): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return undefined;
  return { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

async function saveCsvFile(baseName: string, text: string): Promise<SavedFile> {
  const fileName = `${baseName}.csv`;
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
  return { fileName, folderName: 'Downloads' };
}

export const browserFileExchange: FileExchange = { pickFile, saveCsvFile };
