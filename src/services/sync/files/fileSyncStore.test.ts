import { MemoryDirectory } from '../../../../dev/cloud/memoryDirectory';
import { rejectCall } from '../../../../test/logbook/fixtures';
import { buildReadings } from '../../../../test/sync/testDevice';
import { createFileSyncStore } from './fileSyncStore';

describe('with 20 small files that were all read', () => {
  let directory;
  let store;
  let cursor;

  beforeEach(async () => {
    directory = new MemoryDirectory();
    store = createFileSyncStore(directory);
    for (const reading of buildReadings(20)) await store.push([reading]);
    const { files } = await store.pull(new Map());
    cursor = new Map(files.map(({ id, cursorEntry }) => [id, cursorEntry]));
  });

  test('a merge keeps a file that has become malformed', async () => {
    const [[fileId, content]] = directory.files;
    directory.files.set(fileId, content.replace('{', '?'));
    await store.mergeSmallFiles(cursor);
    expect(directory.files.has(fileId)).toBe(true);
  });

  test('a merge that can download only one file changes nothing', async () => {
    const filesBefore = new Map(directory.files);
    jest
      .spyOn(directory, 'readFile')
      .mockImplementationOnce(async (fileId) => directory.files.get(fileId))
      .mockImplementation(rejectCall);
    await store.mergeSmallFiles(cursor);
    expect(directory.files).toEqual(filesBefore);
  });

  test('the pull after a merge finds every version', async () => {
    await store.mergeSmallFiles(cursor);
    expect((await store.pull(cursor)).mayLackVersions).toBe(false);
  });

  test('a pull may lack versions when a file with a corrupt cursor entry has vanished', async () => {
    cursor.set('vanished', 'corrupt');
    expect((await store.pull(cursor)).mayLackVersions).toBe(true);
  });
});
