import { createCloudStandIn } from '../../dev/cloud/cloudStandIn';
import { toPurgedRecord } from '../../src/domain/versioning';
import { buildReading } from '../support/buildReading';
import { FakeCloudKit } from './fakeCloudKit';
import { MockDriveServer } from './mockDriveServer';
import { buildReadings, joinValues } from './testDevice';

const INVALID_ENTRY = { id: 'invalid', valueMgdl: 9000 };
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

  async function pullAllPages(since = null) {
    const page = await store.pull(since);
    if (!page.hasMore) return page;
    const rest = await pullAllPages(page.cursor);
    return { ...rest, records: [...page.records, ...rest.records] };
  }

  async function pushSeparately(records) {
    for (const record of records) await store.push([record]);
  }

  async function pullAndCompact(scope) {
    await store.compactData((await pullAllPages()).cursor, scope);
  }

  test('reports the signed-in account', async () => {
    expect(await store.status()).toEqual({ state: 'signedIn', accountId: expect.any(String) });
  });

  test('reports a signed-out account', async () => {
    backend.signOut();
    expect(await store.status()).toEqual({ state: 'signedOut' });
  });

  test('does not report a cloud that was always empty as erased', async () => {
    const { cursor } = await store.pull(null);
    expect(await store.pull(cursor)).toMatchObject({ records: [], hasMore: false });
  });

  test('splits a push of maximum-length notes into files of 200 records', async () => {
    const records = buildReadings(450).map((record) => ({ ...record, note: '\u0001'.repeat(280) }));
    await store.push(records);
    expect(backend.files.size).toBe(3);
    expect(getSortedIds((await pullAllPages()).records)).toEqual(getSortedIds(records));
  });

  test('returns each record once across pages', async () => {
    const records = buildReadings(45);
    await pushSeparately(records);
    expect((await store.pull(null)).hasMore).toBe(true);
    expect(getSortedIds((await pullAllPages()).records)).toEqual(getSortedIds(records));
  });

  test.each([
    [19, 19],
    [20, 1],
  ])('compacts %i small files into %i', async (fileCount, expectedFileCount) => {
    const records = buildReadings(fileCount);
    await pushSeparately(records);
    await pullAndCompact('smallFiles');
    expect(backend.files.size).toBe(expectedFileCount);
    expect(getSortedIds((await pullAllPages()).records)).toEqual(getSortedIds(records));
  });

  test('rejects a push to a full account', async () => {
    backend.isFull = true;
    await expect(store.push([reading])).rejects.toMatchObject({ code: 'cloudFull' });
  });

  test('sends nothing once the signal is aborted', async () => {
    await expect(store.push([reading], AbortSignal.abort())).rejects.toThrow('aborted');
    expect(backend.files.size).toBe(0);
  });

  describe('with one pushed reading', () => {
    const purgedRecord = toPurgedRecord(reading.id, reading.updatedAt);
    const mixedFile = JSON.stringify({ version: 1, records: [INVALID_ENTRY, reading] });
    let firstPage;

    beforeEach(async () => {
      await store.push([reading]);
      firstPage = await store.pull(null);
    });

    test('returns the reading unchanged', () => {
      expect(firstPage.records).toEqual([reading]);
    });

    test('returns only later pushes after a cursor, however old their timestamps are', async () => {
      const oldReading = buildReading({ takenAt: '2020-01-01T08:00:00.000Z', syncState: 'synced' });
      await store.push([oldReading]);
      const page = await store.pull(firstPage.cursor);
      expect(page).toMatchObject({ records: [oldReading], startsFullPull: false });
    });

    test('starts a full pull for an invalid cursor', async () => {
      expect(await store.pull('{')).toMatchObject({ records: [reading], startsFullPull: true });
    });

    test('reports an erased cloud', async () => {
      backend.files.clear();
      await expect(store.pull(firstPage.cursor)).rejects.toMatchObject({ code: 'cloudErased' });
    });

    test('returns the valid records of a file with an invalid entry', async () => {
      backend.files.set('mixed', mixedFile);
      expect((await store.pull(firstPage.cursor)).records).toEqual([reading]);
    });

    test('erases the content of a purged reading', async () => {
      await store.push([purgedRecord]);
      await pullAndCompact('supersededVersions');
      expect(joinValues(backend.files)).not.toMatch(/valueMgdl|note/);
      expect((await pullAllPages()).records).toMatchObject([{ id: reading.id, purged: true }]);
    });

    test('keeps an invalid entry when it rewrites the file', async () => {
      backend.files.set('mixed', mixedFile);
      await store.push([purgedRecord]);
      await pullAndCompact('supersededVersions');
      expect(joinValues(backend.files)).not.toContain('note');
      expect(joinValues(backend.files)).toContain(JSON.stringify(INVALID_ENTRY));
    });

    test.each(UNPARSABLE_FILES)('keeps a %s file during compaction', async (fileId, content) => {
      backend.files.set(fileId, content);
      await pushSeparately([...buildReadings(20), purgedRecord]);
      await pullAndCompact('supersededVersions');
      await pullAndCompact('smallFiles');
      expect(backend.files.get(fileId)).toBe(content);
    });

    test.each([...UNPARSABLE_FILES, ['mixed', mixedFile]])(
      'removes a %s file with scope unreadableData',
      async (fileId, content) => {
        backend.files.set(fileId, content);
        await pullAndCompact('unreadableData');
        expect(backend.files.has(fileId)).toBe(false);
        expect(joinValues(backend.files)).not.toContain(INVALID_ENTRY.id);
      },
    );
  });
});
