import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceFileExchange } from './deviceFileExchange';

// expo-file-system runs on the in-memory native mock that it ships. Only its pickers are replaced.
function pickNewFolder(name) {
  const directory = new Directory(Paths.document, name);
  directory.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

function failFolderPicker(code) {
  const error = Object.assign(new Error('Native failure'), { code });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
}

function pickNewFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true });
  file.write(Uint8Array.from(bytes));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  return file;
}

afterEach(() => jest.restoreAllMocks());

describe('saveCsvFile', () => {
  test('writes the text to the picked folder and names both', async () => {
    const directory = pickNewFolder('Health');
    const savedFile = await deviceFileExchange.saveCsvFile('copy', 'Nüchtern');
    expect(savedFile).toEqual({ fileName: 'copy.csv', folderName: 'Health' });
    expect(await new File(directory, 'copy.csv').text()).toBe('Nüchtern');
  });

  test('keeps an earlier copy of the same day', async () => {
    const directory = pickNewFolder('Backups');
    await deviceFileExchange.saveCsvFile('copy', 'first');
    const { fileName } = await deviceFileExchange.saveCsvFile('copy', 'second');
    expect(fileName).toBe('copy-2.csv');
    expect(await new File(directory, 'copy.csv').text()).toBe('first');
  });

  test.each([
    ['primary:Documents', 'Documents'],
    ['com~apple~CloudDocs', 'iCloud Drive'],
    ['File Provider Storage', undefined],
  ])('names the system directory %s as %s', async (directoryName, folderName) => {
    pickNewFolder(directoryName);
    expect((await deviceFileExchange.saveCsvFile('copy', 'text')).folderName).toBe(folderName);
  });

  test('leaves no file after a failed write', async () => {
    const directory = pickNewFolder('Full');
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await expect(deviceFileExchange.saveCsvFile('copy', 'text')).rejects.toThrow('ENOSPC');
    expect(directory.list()).toEqual([]);
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'resolves to undefined on %s',
    async (code) => {
      failFolderPicker(code);
      expect(await deviceFileExchange.saveCsvFile('copy', 'text')).toBeUndefined();
    },
  );

  test('rejects on any other picker error', async () => {
    failFolderPicker('ERR_MISSING_VIEW_CONTROLLER');
    await expect(deviceFileExchange.saveCsvFile('copy', 'text')).rejects.toThrow('Native failure');
  });
});

describe('pickFile', () => {
  test('reads bytes that are not UTF-8 unchanged', async () => {
    pickNewFile('legacy.csv', [0x4e, 0xfc, 0x63]);
    const pickedFile = await deviceFileExchange.pickFile();
    expect(pickedFile.sizeBytes).toBe(3);
    expect(Array.from(await pickedFile.readBytes())).toEqual([0x4e, 0xfc, 0x63]);
  });

  test('deletes the temporary copy of iOS, and never the original that Android picks', async () => {
    const file = pickNewFile('picked.csv', [0x31]);
    await (await deviceFileExchange.pickFile()).readBytes();
    expect(file.exists).toBe(Platform.OS === 'android');
  });

  test('resolves to undefined when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });
    expect(await deviceFileExchange.pickFile()).toBeUndefined();
  });
});
