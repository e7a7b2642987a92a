import {
  allReadings,
  buildBackDatedReading,
  createLegacyStorage,
  createReplicatedStorage,
  hasDataLossSignal,
  loadTimeline,
  OLD_KEY,
  oldReadings,
  RECENT_KEY,
  recentReading,
  rejectCall,
  serializeRecords,
} from '../../../test/logbook/fixtures';
import { createLogbook, openLogbook } from '../../../test/support/createLogbook';
import {
  createMemoryStorage,
  getReplicaStorage,
  joinStoredValues,
} from '../../../test/support/memoryStorage';
import { toPurgedRecord } from '../../domain/versioning';

const PURGED_AT = '2027-01-20T10:00:00.000Z';

describe.each([
  ['newer', '2021-01-01T00:00:00Z', 101, 555],
  ['older', '2027-01-20T00:00:00Z', 555, 101],
])('after an interrupted move to the %s month', (_name, updatedAt, keptMgdl, staleMgdl) => {
  const oldVersion = {
    ...recentReading,
    takenAt: '2020-05-02T08:00:00Z',
    valueMgdl: 555,
    updatedAt,
  };
  const createStorage = () => createLegacyStorage(serializeRecords(oldVersion));

  test('only the later version is shown', async () => {
    expect(await loadTimeline(createStorage())).toMatchObject([{ valueMgdl: keptMgdl }]);
  });

  test('the stale version is erased', async () => {
    const storage = createStorage();
    await openLogbook(storage);
    expect(joinStoredValues(storage)).not.toContain(`"valueMgdl":${staleMgdl}`);
  });
});

test('a moved reading leaves its previous month', async () => {
  const storage = createLegacyStorage();
  const { commands, getState } = await openLogbook(storage);
  await commands.editReading(recentReading, { takenAt: '2020-05-02T08:00:00Z' });
  expect(storage.values.get(RECENT_KEY)).not.toContain(recentReading.id);
  expect(getState().timeline.map(({ valueMgdl }) => valueMgdl)).toEqual([143, 97, 188, 101]);
});

test('a later version replaces one in a month that is not loaded yet', async () => {
  const { logbook } = createLogbook(createLegacyStorage());
  const edit = { ...oldReadings[0], valueMgdl: 55, updatedAt: '2027-01-20T00:00:00Z' };
  await logbook.commitRecords(() => [edit]);
  expect(logbook.getRecord(edit.id)).toEqual(edit);
});

test('a reading in a month that is not loaded yet can be marked as synced', async () => {
  const { logbook } = createLogbook(createLegacyStorage());
  await logbook.commitRecords(() => [{ ...oldReadings[0], syncState: 'synced' }]);
  expect(logbook.getRecord(oldReadings[0].id).syncState).toBe('synced');
});

test('a purge after a restart goes into the shard that has room', async () => {
  const storage = createMemoryStorage();
  for (const id of ['first', 'second']) {
    const { logbook } = await openLogbook(storage);
    await logbook.commitRecords(() => [toPurgedRecord(id, PURGED_AT)]);
  }
  expect(await storage.getAllKeys()).toEqual(['tallydrop:readings:0000-purged-0']);
});

test('a failed write stores neither the edit nor the new reading of its month', async () => {
  const storage = createLegacyStorage();
  const { logbook } = await openLogbook(storage);
  jest.spyOn(storage, 'setItem').mockImplementationOnce(rejectCall);
  const edit = { ...oldReadings[0], valueMgdl: 55, updatedAt: '2027-01-20T00:00:00Z' };
  await logbook.tryCommitRecords(() => [edit, buildBackDatedReading()]);
  expect(await loadTimeline(storage)).toEqual(allReadings);
});

test('the removal of an unknown id writes nothing', async () => {
  const storage = createLegacyStorage();
  await (await openLogbook(storage)).logbook.removeRecords(['unknown']);
  expect(storage.values).toEqual(createLegacyStorage().values);
});

test('a purge skips a shard that cannot be loaded', async () => {
  const storage = createMemoryStorage(
    new Map([['tallydrop:readings:0000-purged-0', '{"version":2}']]),
  );
  await (
    await openLogbook(storage)
  ).logbook.commitRecords(() => [toPurgedRecord('unknown', PURGED_AT)]);
  expect(storage.values.get('tallydrop:readings:0000-purged-1')).toContain('unknown');
});

test('an older version does not erase an entry of a later release', async () => {
  const newerEntry = { ...oldReadings[0], timing: 'Snack', updatedAt: '2027-01-20T00:00:00Z' };
  const storage = createLegacyStorage(serializeRecords(newerEntry));
  await (await openLogbook(storage)).logbook.commitRecords(() => [oldReadings[0]]);
  expect(storage.values.get(OLD_KEY)).toContain('Snack');
});

test('a month is not overwritten when both its listing and its read fail', async () => {
  const storage = createLegacyStorage();
  const { commands } = await openLogbook({
    ...storage,
    getAllKeys: rejectCall,
    getItem: rejectCall,
  });
  await expect(commands.addReading(buildBackDatedReading())).rejects.toMatchObject({
    code: 'unreadable',
  });
});

test('a removal keeps the other readings of its month', async () => {
  const storage = createLegacyStorage();
  await (await openLogbook(storage)).logbook.removeRecords([oldReadings[2].id]);
  expect(await loadTimeline(storage)).toEqual(allReadings.slice(0, 3));
});

test('discarding an entry of a later release fails when its month cannot be written', async () => {
  const storage = createLegacyStorage(serializeRecords({ ...oldReadings[0], timing: 'Snack' }));
  const { logbook } = await openLogbook({ ...storage, setItem: rejectCall });
  await expect(logbook.discardUnreadableData()).rejects.toThrow('I/O error');
});

test('a discarded unreadable month leaves no key', async () => {
  const storage = createLegacyStorage(null);
  await (await openLogbook(storage)).logbook.discardUnreadableData();
  expect(await storage.getAllKeys()).not.toContain(OLD_KEY);
});

test('a discarded unreadable month stores a new reading in the primary copy', async () => {
  const storage = createLegacyStorage(null);
  const { logbook, commands } = await openLogbook(storage);
  await logbook.discardUnreadableData();
  await commands.addReading(oldReadings[2]);
  expect(storage.values.get(OLD_KEY)).toContain('Cake');
});

test('a purged entry of a later release leaves a replica that refuses writes', async () => {
  const storage = createLegacyStorage(serializeRecords({ ...oldReadings[0], timing: 'Snack' }));
  const { commands } = await openLogbook(storage);
  jest.spyOn(getReplicaStorage(storage), 'setItem').mockImplementation(rejectCall);
  await commands.purgeRecords([oldReadings[0].id]);
  expect(joinStoredValues(storage)).not.toContain('Pasta');
});

test('records are not removed while the replica of their month is unreadable', async () => {
  const { storage, replica } = await createReplicatedStorage();
  jest.spyOn(replica, 'getItem').mockImplementation(rejectCall);
  const { logbook } = await openLogbook(storage);
  await expect(logbook.removeRecords([recentReading.id])).rejects.toMatchObject({
    code: 'unreadable',
  });
});

test.each([
  ['a removal', (logbook) => logbook.removeRecords([oldReadings[0].id])],
  [
    'a purge that is committed with a new reading',
    (logbook) =>
      logbook.commitRecords(() => [
        toPurgedRecord(oldReadings[0].id, PURGED_AT),
        buildBackDatedReading(),
      ]),
  ],
])('%s leaves no content in a replica that refuses writes', async (_name, eraseReading) => {
  const { storage, replica } = await createReplicatedStorage();
  jest.spyOn(replica, 'setItem').mockImplementation(rejectCall);
  await eraseReading((await openLogbook(storage)).logbook);
  expect(joinStoredValues(storage)).not.toContain('Pasta');
});

describe('when the replica cannot be listed', () => {
  function openWithoutReplicaListing(storage) {
    jest.spyOn(getReplicaStorage(storage), 'getAllKeys').mockImplementation(rejectCall);
    return openLogbook(storage);
  }

  test.each([
    ['an empty', true, createMemoryStorage],
    ['a filled', false, createLegacyStorage],
  ])('%s primary copy has hasKeyListingFailed %s', async (_name, isExpected, createStorage) => {
    const { getState } = await openWithoutReplicaListing(createStorage());
    expect(getState().hasKeyListingFailed).toBe(isExpected);
  });

  test('unreadable data cannot be discarded', async () => {
    const { logbook } = await openWithoutReplicaListing(createLegacyStorage());
    await expect(logbook.discardUnreadableData()).rejects.toMatchObject({ code: 'unreadable' });
  });
});

describe.each([
  ['month of a newer version', '{"version":2}'],
  ['entry of a later release', serializeRecords({ ...oldReadings[0], timing: 'Snack' })],
])('a discarded %s', (_name, json) => {
  async function discardOldMonth() {
    const storage = createLegacyStorage(json);
    const instance = await openLogbook(storage);
    await instance.logbook.discardUnreadableData();
    return { storage, ...instance };
  }

  test('is no longer missing', async () => {
    const { logbook, getState } = await discardOldMonth();
    await logbook.loadRecords();
    expect(getState().missingMonths).toEqual([]);
  });

  test('raises a data loss signal that survives a restart', async () => {
    const { storage } = await discardOldMonth();
    expect(await hasDataLossSignal((await openLogbook(storage)).logbook)).toBe(true);
  });
});
