import { createCloudStandIn } from '../../dev/cloud/cloudStandIn';
import { toPurgedRecord } from '../../src/domain/versioning';
import { buildReading } from '../support/buildReading';
import { FakeCloudKit } from './fakeCloudKit';
import { MockDriveServer } from './mockDriveServer';
import { pullAllPages } from './pullAllPages';
import { buildReadings, joinValues } from './testDevice';

const INVALID_ENTRY = { id: 'invalid', valueMgdl: 9000 };
const NEWER_ENTRY = buildReading({ timing: 'Exercise' });
const UNPARSABLE_FILES = [
  ['malformed', '{"version":1,"rec'],
  ['newer-version', '{"version":2,"records":[]}'],
];

function createStandInBackend() {
  const { syncStore, directory, setMode } = createCloudStandIn();
  return Object.assign(directory, { syncStore, signOut: () => setMode('signedOut') });
}

const getSortedIds = (records) => records.map((record) => record.id).sort();

describe.each([
  ['stand-in', createStandInBackend],
  ['CloudKit', () => new FakeCloudKit()],
  ['Drive', () => new MockDriveServer().start()],
])('%s store', (_, createBackend) => {
  const reading = buildReading({ note: 'Глюкоза 飯後 "<5" & ok\r\n\r\n🍎', syncState: 'synced' });
  let backend;
  let store;

  beforeEach(async () => {
    backend = await createBackend();
    store = backend.syncStore;
  });
  afterEach(() => backend.stop?.());

  async function pushSeparately(records) {
    for (const record of records) await store.push([record]);
  }

  async function mergeSmallFiles() {
    await store.mergeSmallFiles((await pullAllPages(store)).cursor);
  }

  async function erasePurgedData(unreadableFileIds = []) {
    await store.erasePurgedData((await pullAllPages(store)).cursor, unreadableFileIds);
  }

  test('reports the signed-in account', async () => {
    expect(await store.status()).toEqual({ state: 'signedIn', accountId: expect.any(String) });
  });

  test('reports a signed-out account', async () => {
    backend.signOut();
    expect(await store.status()).toEqual({ state: 'signedOut' });
  });

  test('does not report a cloud that was always empty as erased', async () => {
    expect(await store.pull(new Map())).toMatchObject({ files: [], remainingFileCount: 0 });
  });

  test('splits a push of maximum-length notes into files of 200 records', async () => {
    const records = buildReadings(450).map((record) => ({ ...record, note: '\u0001'.repeat(280) }));
    await store.push(records);
    expect(backend.files.size).toBe(3);
    expect(getSortedIds((await pullAllPages(store)).records)).toEqual(getSortedIds(records));
  });

  test('returns each record once across pages', async () => {
    const records = buildReadings(45);
    await pushSeparately(records);
    expect((await store.pull(new Map())).remainingFileCount).toBe(25);
    expect(getSortedIds((await pullAllPages(store)).records)).toEqual(getSortedIds(records));
  });

  test.each([
    [19, 19],
    [20, 1],
  ])('compacts %i small files into %i', async (fileCount, expectedFileCount) => {
    const records = buildReadings(fileCount);
    await pushSeparately(records);
    await mergeSmallFiles();
    expect(backend.files.size).toBe(expectedFileCount);
    expect(getSortedIds((await pullAllPages(store)).records)).toEqual(getSortedIds(records));
  });

  test('rejects a push to a full account', async () => {
    backend.isFull = true;
    await expect(store.push([reading])).rejects.toMatchObject({ code: 'cloudFull' });
  });

  test('sends nothing once the signal is aborted', async () => {
    await expect(store.push([reading], { signal: AbortSignal.abort() })).rejects.toThrow('aborted');
    expect(backend.files.size).toBe(0);
  });

  describe('with one pushed reading', () => {
    const purgedRecord = toPurgedRecord(reading.id, reading.updatedAt);
    const mixedFile = JSON.stringify({
      version: 1,
      records: [INVALID_ENTRY, NEWER_ENTRY, reading],
    });
    let firstPull;

    beforeEach(async () => {
      await store.push([reading]);
      firstPull = await pullAllPages(store);
    });

    test('returns the reading unchanged', () => {
      expect(firstPull.records).toEqual([reading]);
    });

    test('returns only later pushes after a cursor, however old their timestamps are', async () => {
      const oldReading = buildReading({ takenAt: '2020-01-01T08:00:00.000Z', syncState: 'synced' });
      await store.push([oldReading]);
      expect((await pullAllPages(store, firstPull.cursor)).records).toEqual([oldReading]);
    });

    test.each(['{', '{"version":3}'])('reads a file again for cursor entry %s', async (entry) => {
      const cursor = new Map([...firstPull.cursor.keys()].map((fileId) => [fileId, entry]));
      expect((await pullAllPages(store, cursor)).records).toEqual([reading]);
    });

    test('rejects a pull from another account', async () => {
      const pull = store.pull(new Map(), { accountId: 'another' });
      await expect(pull).rejects.toMatchObject({ code: 'accountChanged' });
    });

    test('sends nothing to another account', async () => {
      await expect(store.push([reading], { accountId: 'another' })).rejects.toThrow('account');
      expect(backend.files.size).toBe(1);
    });

    test('keeps unknown fields when it merges files', async () => {
      const records = [buildReading({ ketones: 0.4 })];
      backend.files.set('extended', JSON.stringify({ version: 1, origin: 'later', records }));
      await pushSeparately(buildReadings(18));
      await mergeSmallFiles();
      expect([...backend.files.values()]).toEqual([
        expect.stringMatching(/"later".*"ketones":0.4/),
      ]);
    });

    test('reports an erased cloud', async () => {
      backend.files.clear();
      await expect(store.pull(firstPull.cursor)).rejects.toMatchObject({ code: 'cloudErased' });
    });

    test('returns the valid records of a file with an invalid entry', async () => {
      backend.files.set('mixed', mixedFile);
      expect((await pullAllPages(store, firstPull.cursor)).records).toEqual([reading]);
    });

    test('erases the content of a purged reading', async () => {
      await store.push([purgedRecord]);
      await erasePurgedData();
      expect(joinValues(backend.files)).not.toMatch(/valueMgdl|note/);
      expect((await pullAllPages(store)).records).toMatchObject([{ id: reading.id, purged: true }]);
    });

    test('keeps invalid and newer entries when it rewrites the file', async () => {
      backend.files.set('mixed', mixedFile);
      await store.push([purgedRecord]);
      await erasePurgedData();
      expect(joinValues(backend.files)).not.toContain('note');
      expect(joinValues(backend.files)).toContain(JSON.stringify(INVALID_ENTRY));
      expect(joinValues(backend.files)).toContain(JSON.stringify(NEWER_ENTRY));
    });

    test.each(UNPARSABLE_FILES)('keeps a %s file during compaction', async (fileId, content) => {
      backend.files.set(fileId, content);
      await pushSeparately([...buildReadings(20), purgedRecord]);
      await erasePurgedData();
      await mergeSmallFiles();
      expect(backend.files.get(fileId)).toBe(content);
    });

    test.each([...UNPARSABLE_FILES, ['mixed', mixedFile]])(
      'removes a %s file that is listed in unreadableFileIds',
      async (fileId, content) => {
        backend.files.set(fileId, content);
        await erasePurgedData([fileId]);
        expect(backend.files.has(fileId)).toBe(false);
        expect(joinValues(backend.files)).not.toContain(INVALID_ENTRY.id);
      },
    );
  });
});
