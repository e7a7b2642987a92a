import { createFileStorage } from './fileStorage';

const mockReadBytes = jest.fn();

jest.mock('expo-file-system', () => ({
  File: class {
    bytes = mockReadBytes;
  },
}));
jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('../../../test/support/fakeFileSystem').createFakeFileSystem(),
);

const fileSystem = jest.requireMock('expo-file-system/legacy');
const fileStorage = createFileStorage(() => undefined);
const KEY = 'tallydrop:readings:2027-01';

/** Like Android on a full disk, it leaves part of the value in the file. */
function failNextWrite() {
  jest.spyOn(fileSystem, 'writeAsStringAsync').mockImplementationOnce(async (uri, content) => {
    fileSystem.files.set(uri, content.slice(0, 2));
    throw new Error('ENOSPC');
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  fileSystem.files.clear();
  fileSystem.directories.clear();
});

test('a new install has no keys and no values', async () => {
  expect(await fileStorage.getAllKeys()).toEqual([]);
  expect(await fileStorage.getItem(KEY)).toBeNull();
});

test('a value is one file in the documents directory', async () => {
  await fileStorage.setItem(KEY, 'first');
  expect([...fileSystem.files]).toEqual([
    ['file:///documents/replica/tallydrop_readings_2027-01.txt', 'first'],
  ]);
});

test('concurrent writes keep their own values', async () => {
  await Promise.all([fileStorage.setItem('a', 'first'), fileStorage.setItem('b', 'second')]);
  expect([await fileStorage.getItem('a'), await fileStorage.getItem('b')]).toEqual([
    'first',
    'second',
  ]);
});

test('a failed write keeps the previous value and adds no key', async () => {
  await fileStorage.setItem(KEY, 'first');
  failNextWrite();
  await expect(fileStorage.setItem(KEY, 'second')).rejects.toThrow('ENOSPC');
  expect(await fileStorage.getItem(KEY)).toBe('first');
  expect(await fileStorage.getAllKeys()).toEqual([KEY]);
});

test('a removal also deletes what a failed write left', async () => {
  await fileStorage.setItem(KEY, 'first');
  failNextWrite();
  await expect(fileStorage.setItem(KEY, 'second')).rejects.toThrow('ENOSPC');
  await fileStorage.removeItem(KEY);
  expect([...fileSystem.files]).toEqual([]);
});

test('a file with invalid UTF-8 is read with replacement characters', async () => {
  await fileStorage.setItem(KEY, '');
  jest.spyOn(fileSystem, 'readAsStringAsync').mockRejectedValueOnce(new Error('Invalid encoding'));
  mockReadBytes.mockResolvedValueOnce(Uint8Array.of(0x61, 0xff, 0x62));
  expect(await fileStorage.getItem(KEY)).toBe('a\ufffdb');
});
