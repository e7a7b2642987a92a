import type { FileExchange, PickedFile } from '../../src/services/fileExchange';

async function pickFile(): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file && { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

export const browserFileExchange: FileExchange = { pickFile };
