import { buildReading } from '../support/buildReading';
import { openLogbook } from '../support/createLogbook';
import {
  allReadings,
  createLegacyStorage,
  createReplicatedStorage,
  getQuarantinedTexts,
  loadTimeline,
  OLD_KEY,
  oldReadings,
  RECENT_KEY,
  recentReading,
  rejectCall,
  serializeRecords,
} from './fixtures';

const DECEMBER_KEY = 'tallydrop:readings:2026-12';
const MOVE_TO_DECEMBER = { takenAt: '2026-12-01T08:00:00Z' };

/** Makes the calls of `method` fail whose arguments satisfy `shouldReject`. Returns the spy. */
function rejectCalls(storage, method, shouldReject) {
  const callOriginal = storage[method];
  return jest
    .spyOn(storage, method)
    .mockImplementation((...args) =>
      shouldReject(...args) ? rejectCall() : callOriginal(...args),
    );
}

describe('after a move that could not rewrite its previous month', () => {
  let storage;
  let logbook;
  let setItem;

  beforeEach(async () => {
    ({ storage } = await createReplicatedStorage());
    const instance = await openLogbook(storage);
    logbook = instance.logbook;
    setItem = rejectCalls(storage, 'setItem', (key) => key === OLD_KEY);
    await instance.commands.editReading(oldReadings[2], MOVE_TO_DECEMBER);
  });

  test('discarding unreadable data fails while the stale version remains', async () => {
    await expect(logbook.discardUnreadableData()).rejects.toThrow('I/O error');
  });

  test('the reading stays removed when it is removed together with another', async () => {
    setItem.mockRestore();
    const otherReading = buildReading(MOVE_TO_DECEMBER);
    await logbook.commitRecords(() => [otherReading]);
    // The removal starts with a load, whose retry of the previous month fails too.
    jest.spyOn(storage, 'setItem').mockImplementationOnce(rejectCall);
    await logbook.removeRecords([oldReadings[2].id, otherReading.id]);
    expect(await loadTimeline(storage)).toEqual(allReadings.slice(0, 3));
  });
});

test('a launch keeps a moved reading in the replica while its new month cannot be written', async () => {
  const { storage, replica } = await createReplicatedStorage();
  rejectCalls(replica, 'setItem', (key) => key === DECEMBER_KEY);
  await (await openLogbook(storage)).commands.editReading(oldReadings[2], MOVE_TO_DECEMBER);
  await openLogbook(storage);
  storage.values.clear();
  expect(await loadTimeline(storage)).toEqual(allReadings);
});

test('a launch keeps a moved reading in the replica while its existing month cannot be written', async () => {
  const { storage, replica } = await createReplicatedStorage();
  rejectCalls(replica, 'setItem', (key) => key === RECENT_KEY);
  const { commands } = await openLogbook(storage);
  await commands.editReading(oldReadings[2], { takenAt: recentReading.takenAt });
  await (await openLogbook(storage)).logbook.flushReplica();
  storage.values.clear();
  expect(await loadTimeline(storage)).toEqual(allReadings);
});

test('a launch does not overwrite an unreadable replica that has more readings', async () => {
  const { storage, replica } = await createReplicatedStorage();
  storage.values.set(OLD_KEY, serializeRecords(oldReadings[0]));
  const getItem = jest.spyOn(replica, 'getItem').mockImplementation(rejectCall);
  await openLogbook(storage);
  getItem.mockRestore();
  expect(await loadTimeline(storage)).toEqual(allReadings);
});

test('the retry of an interrupted move does not overwrite an unreadable replica', async () => {
  const { storage, replica } = await createReplicatedStorage();
  const unreadValue = replica.values.get(OLD_KEY);
  rejectCalls(replica, 'getItem', (key) => key === OLD_KEY);
  const { commands } = await openLogbook(storage);
  const setItem = rejectCalls(storage, 'setItem', (key) => key === OLD_KEY);
  await commands.editReading(oldReadings[2], MOVE_TO_DECEMBER);
  setItem.mockRestore();
  await commands.editReading(oldReadings[2], { valueMgdl: 55 });
  expect(replica.values.get(OLD_KEY)).toBe(unreadValue);
});

test('discarding a month that became unreadable keeps the readings that were loaded', async () => {
  const { storage, replica } = await createReplicatedStorage();
  rejectCalls(replica, 'getItem', (key) => key === OLD_KEY);
  const { logbook } = await openLogbook(storage);
  const getItem = rejectCalls(storage, 'getItem', (key) => key === OLD_KEY);
  await logbook.discardUnreadableData();
  getItem.mockRestore();
  expect(await loadTimeline(storage)).toEqual(allReadings);
});

test('a month that loads late does not announce the stale version of a moved reading', async () => {
  const staleVersion = { ...oldReadings[0], id: recentReading.id };
  const storage = createLegacyStorage(serializeRecords(staleVersion, oldReadings[1]));
  const getItem = rejectCalls(storage, 'getItem', (key) => key === OLD_KEY);
  const { logbook } = await openLogbook(storage);
  const listener = jest.fn();
  logbook.subscribeToCommits(listener);
  getItem.mockRestore();
  await logbook.loadRecords();
  expect(listener.mock.calls).toEqual([[[oldReadings[1]]]]);
});

test('a retried quarantine stores the text of each copy once', async () => {
  const { storage, replica } = await createReplicatedStorage();
  storage.values.set(OLD_KEY, 'corrupt primary');
  replica.values.set(OLD_KEY, 'corrupt replica');
  const setItem = rejectCalls(storage, 'setItem', (_key, value) => value === 'corrupt replica');
  const { logbook } = await openLogbook(storage);
  setItem.mockRestore();
  await logbook.loadRecords();
  expect(getQuarantinedTexts(storage)).toEqual(['corrupt primary', 'corrupt replica']);
});

test('a single write replaces an entry of a later release with its later version', async () => {
  const storage = createLegacyStorage(serializeRecords({ ...oldReadings[0], timing: 'Snack' }));
  const { logbook } = await openLogbook(storage);
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(setItem).mockImplementation(rejectCall);
  await logbook.commitRecords(() => [{ ...oldReadings[0], updatedAt: '2027-01-20T00:00:00Z' }]);
  expect(storage.values.get(OLD_KEY)).not.toContain('Snack');
});

describe('with a corrupt primary copy whose repair failed, discarding unreadable data', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await createReplicatedStorage());
    storage.values.set(RECENT_KEY, 'corrupt');
  });

  test('overwrites the corrupt text when storage has no room for a new key', async () => {
    rejectCalls(storage, 'setItem', (key) => !storage.values.has(key));
    await (await openLogbook(storage)).logbook.discardUnreadableData();
    expect(JSON.parse(storage.values.get(RECENT_KEY)).records).toEqual([recentReading]);
  });

  test('resolves when every write fails, so that a purge can free space', async () => {
    const { logbook } = await openLogbook({ ...storage, setItem: rejectCall });
    await expect(logbook.discardUnreadableData()).resolves.toBeUndefined();
  });
});
