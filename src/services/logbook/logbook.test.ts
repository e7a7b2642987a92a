import { range } from 'd3-array';
import { buildReading } from '../../../test/support/buildReading';
import { createLogbook, openLogbook } from '../../../test/support/createLogbook';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { STORAGE_KEYS } from '../storage';
import { MAX_READING_COUNT } from './readingCommands';

const RECENT_KEY = 'tallydrop:readings:2027-01';
const OLD_KEY = 'tallydrop:readings:2020-05';
const recentReading = buildReading({ takenAt: '2027-01-19T08:00:00Z' });
const oldReading = buildReading({ takenAt: '2020-05-05T08:00:00Z' });
const backDatedReading = buildReading({ takenAt: '2020-05-06T08:00:00Z' });

function serializeRecords(...records) {
  return JSON.stringify({ version: 1, records });
}

function createStorage(oldJson = serializeRecords(oldReading)) {
  return createMemoryStorage(
    new Map([
      [RECENT_KEY, serializeRecords(recentReading)],
      [OLD_KEY, oldJson],
    ]),
  );
}

function getQuarantinedValues(storage) {
  return [...storage.values].filter(([key]) => key.includes('quarantine')).map(([, json]) => json);
}

test('a save writes only its own month', async () => {
  const storage = createStorage();
  const { commands } = await openLogbook(storage);
  await commands.addReading(buildReading());
  const setItem = jest.spyOn(storage, 'setItem');
  await commands.addReading(buildReading());
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([RECENT_KEY]);
});

test('marking a reading as synced keeps the identity of the timeline', async () => {
  const { logbook, getState } = await openLogbook(createStorage());
  const { timeline } = getState();
  await logbook.commitRecords(() => [{ ...recentReading, syncState: 'synced' }]);
  expect(getState().timeline).toBe(timeline);
});

describe('the first load', () => {
  test('skips old months', async () => {
    const { logbook, getState } = createLogbook(createStorage());
    await logbook.loadRecentRecords();
    expect(getState()).toMatchObject({ loadPhase: 'recent', timeline: [recentReading] });
  });

  test('goes back until it finds the last live reading', async () => {
    const storage = createStorage();
    storage.values.set(RECENT_KEY, serializeRecords({ ...recentReading, deleted: true }));
    const { logbook, getState } = createLogbook(storage);
    await logbook.loadRecentRecords();
    expect(getState().timeline).toEqual([oldReading]);
  });

  test('does not make a save overwrite a month that is not loaded yet', async () => {
    const storage = createStorage();
    const { logbook, commands } = createLogbook(storage);
    await logbook.loadRecentRecords();
    await commands.addReading(backDatedReading);
    expect((await openLogbook(storage)).getState().timeline).toHaveLength(3);
  });
});

describe('corrupt data', () => {
  test.each(['', '{"version":1,"rec', 'null', '[]', '{"version":1}', '{"records":[]}'])(
    'month %j is quarantined byte for byte',
    async (json) => {
      const storage = createStorage(json);
      const { getState } = await openLogbook(storage);
      expect(getQuarantinedValues(storage)).toEqual([json]);
      expect(getState()).toMatchObject({
        timeline: [recentReading],
        isCorruptionNoticePending: true,
      });
    },
  );

  test.each([
    { valueMgdl: '112' },
    { valueMgdl: 900 },
    { timing: 'Lunch' },
    { takenAt: 'May' },
    { id: '' },
  ])('a record with %j does not hide the rest of its month', async (corruption) => {
    const { getState } = await openLogbook(
      createStorage(serializeRecords({ ...backDatedReading, ...corruption }, oldReading)),
    );
    expect(getState()).toMatchObject({
      timeline: [recentReading, oldReading],
      hasCorruptData: true,
    });
  });

  test('drops the sync cursor, so that the cloud can restore the month', async () => {
    const storage = createStorage('corrupt');
    storage.values.set(STORAGE_KEYS.syncCursor, 'cursor');
    await openLogbook(storage);
    expect(storage.values.has(STORAGE_KEYS.syncCursor)).toBe(false);
  });

  test('is not overwritten while no copy can be made', async () => {
    const storage = createStorage('corrupt');
    const setItem = (key, value) =>
      key.includes('quarantine')
        ? Promise.reject(new Error('Disk full'))
        : storage.setItem(key, value);
    const { commands } = await openLogbook({ ...storage, setItem });
    await expect(commands.addReading(backDatedReading)).rejects.toThrow('Disk full');
    expect(storage.values.get(OLD_KEY)).toBe('corrupt');
  });

  test('is reported after every restart until the notice is dismissed', async () => {
    const storage = createStorage('corrupt');
    await openLogbook(storage);
    const { logbook, getState } = await openLogbook(storage);
    expect(getState().isCorruptionNoticePending).toBe(true);
    await logbook.dismissCorruptionNotice();
    expect((await openLogbook(storage)).getState().isCorruptionNoticePending).toBe(false);
  });
});

test('a month that cannot be read refuses writes', async () => {
  const storage = createStorage();
  const { commands } = await openLogbook({
    ...storage,
    getItem: () => Promise.reject(new Error('I/O error')),
  });
  await expect(commands.addReading(backDatedReading)).rejects.toMatchObject({ code: 'unreadable' });
  expect(storage.values).toEqual(createStorage().values);
});

test('a listed month that reads as null is not overwritten', async () => {
  const storage = createStorage();
  const { commands, getState } = await openLogbook({ ...storage, getItem: async () => null });
  await expect(commands.addReading(backDatedReading)).rejects.toMatchObject({ code: 'unreadable' });
  expect(getState().loadFailure).toBe('unreadable');
});

test('a month that disappears between launches is reported as corrupt', async () => {
  const storage = createMemoryStorage();
  await (await openLogbook(storage)).commands.addReading(oldReading);
  storage.values.delete(OLD_KEY);
  expect((await openLogbook(storage)).getState().isCorruptionNoticePending).toBe(true);
});

test("a month is never short enough for iOS's inline manifest", async () => {
  const storage = createMemoryStorage();
  await (await openLogbook(storage)).commands.addReading(oldReading);
  expect(storage.values.get(OLD_KEY).length).toBeGreaterThan(1024);
});

test('a failed key listing is reported until a retry succeeds', async () => {
  const storage = createStorage();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  const { logbook, getState } = await openLogbook(storage);
  expect(getState().loadFailure).toBe('unreadable');
  await logbook.loadRecords();
  expect(getState()).toMatchObject({
    loadFailure: undefined,
    timeline: [recentReading, oldReading],
  });
});

test('a month of a newer version refuses writes', async () => {
  const storage = createStorage('{"version":2}');
  const { commands } = await openLogbook(storage);
  await expect(commands.addReading(backDatedReading)).rejects.toMatchObject({
    code: 'newerVersion',
  });
  expect(storage.values.get(OLD_KEY)).toBe('{"version":2}');
});

test('a reading beyond the capacity is refused', async () => {
  const { logbook, commands } = await openLogbook(createStorage());
  logbook.store.setState({ timeline: new Array(MAX_READING_COUNT).fill(oldReading) });
  await expect(commands.addReading(buildReading())).rejects.toMatchObject({
    code: 'capacityExceeded',
  });
});

test('a month too large for Android to read back is refused', async () => {
  const storage = createStorage();
  const { logbook } = await openLogbook(storage);
  const readings = range(1500).map(() => buildReading({ note: '😀'.repeat(280) }));
  await expect(logbook.commitRecords(() => readings)).rejects.toMatchObject({
    code: 'capacityExceeded',
  });
  expect(storage.values).toEqual(createStorage().values);
});

test.each([
  ['2026-12-21T12:00:00.001Z', false],
  ['2026-12-21T12:00:00.000Z', true],
])('on January 20, a tombstone from %s is purged: %s', async (updatedAt, isPurged) => {
  const tombstone = { ...oldReading, deleted: true, updatedAt };
  const { logbook, commands } = await openLogbook(createStorage(serializeRecords(tombstone)));
  await commands.purgeExpiredTombstones();
  const purgedRecord = { id: tombstone.id, updatedAt, syncState: 'local', purged: true };
  expect(logbook.getRecord(tombstone.id)).toEqual(isPurged ? purgedRecord : tombstone);
});
