import { buildReading } from '../support/buildReading';
import { openLogbook } from '../support/createLogbook';
import { joinStoredValues } from '../support/memoryStorage';
import {
  allReadings,
  createLegacyStorage,
  createReplicatedStorage,
  editValue,
  getQuarantinedTexts,
  hasDataLossSignal,
  loadTimeline,
  OLD_KEY,
  oldReadings,
  RECENT_KEY,
  recentReading,
  rejectCall,
  serializeRecords,
  truncateInside,
} from './fixtures';

const editOldMonth = (transform) => (copy) => editValue(copy, OLD_KEY, transform);

const CORRUPTIONS = [
  ['is erased', (copy) => copy.values.clear()],
  ['loses a month', (copy) => copy.values.delete(OLD_KEY)],
  ['has a truncated month', editOldMonth(truncateInside(oldReadings[1]))],
  ['has a month of zero bytes', editOldMonth((json) => '\0'.repeat(json.length))],
  ['has an invalid record', editOldMonth((json) => json.replace(':143,', ':943,'))],
  ['has a changed digit', editOldMonth((json) => json.replace(':143,', ':543,'))],
  ['has a changed id', editOldMonth((json) => json.replace('"id":"0', '"id":"7'))],
  ['has a changed field name', editOldMonth((json) => json.replace('"note"', '"nxte"'))],
  ['has a corrupt enum value', editOldMonth((json) => json.replace('Fasting', 'Fastinx'))],
  ['has an outdated month', editOldMonth(() => serializeRecords(oldReadings[2]))],
];

describe.each([
  ['storage', 'replica'],
  ['replica', 'storage'],
])('when %s', (corruptName, intactName) => {
  test.each(CORRUPTIONS)('%s, every reading opens with no notice', async (_name, corruptCopy) => {
    const copies = await createReplicatedStorage();
    corruptCopy(copies[corruptName]);
    const { getState } = await openLogbook(copies.storage);
    expect(getState()).toMatchObject({
      timeline: allReadings,
      missingMonths: [],
      loadFailure: undefined,
    });
    expect(getQuarantinedTexts(copies.storage)).toEqual([]);
  });

  test.each(CORRUPTIONS)('%s, one launch repairs it', async (_name, corruptCopy) => {
    const copies = await createReplicatedStorage();
    corruptCopy(copies[corruptName]);
    await openLogbook(copies.storage);
    copies[intactName].values.clear();
    expect(await loadTimeline(copies.storage)).toEqual(allReadings);
  });

  test('cannot be read, a save succeeds without overwriting it', async () => {
    const copies = await createReplicatedStorage();
    const unreadValues = new Map(copies[corruptName].values);
    const getItem = jest.spyOn(copies[corruptName], 'getItem').mockImplementation(rejectCall);
    const { logbook, commands } = await openLogbook(copies.storage);
    await commands.addReading(buildReading());
    await logbook.flushReplica();
    expect(copies[corruptName].values).toEqual(unreadValues);
    getItem.mockRestore();
    expect(await loadTimeline(copies.storage)).toHaveLength(5);
  });
});

test('two copies that are corrupt in different records repair each other', async () => {
  const { storage, replica } = await createReplicatedStorage();
  editValue(storage, OLD_KEY, truncateInside(oldReadings[2]));
  editValue(replica, OLD_KEY, (json) => json.slice(100));
  expect((await openLogbook(storage)).getState()).toMatchObject({
    timeline: allReadings,
    missingMonths: [],
  });
});

test('the first launch after release 1.0 creates the replica', async () => {
  const storage = createLegacyStorage();
  await openLogbook(storage);
  storage.values.clear();
  expect(await loadTimeline(storage)).toEqual(allReadings);
});

describe('a save', () => {
  test('resolves while an earlier replica write is still running', async () => {
    const { storage, replica } = await createReplicatedStorage();
    const { commands, getState } = await openLogbook(storage);
    replica.setItem = () => new Promise(() => undefined);
    await commands.addReading(buildReading());
    await commands.editReading(recentReading, { takenAt: '2020-05-01T08:00:00Z' });
    expect(getState().timeline.map(({ valueMgdl }) => valueMgdl)).toEqual([112, 143, 97, 188, 101]);
  });

  test('starts a new month while every replica call fails', async () => {
    const { storage, replica } = await createReplicatedStorage();
    Object.assign(replica, { getAllKeys: rejectCall, getItem: rejectCall, setItem: rejectCall });
    const { commands, getState } = await openLogbook(storage);
    await commands.addReading(buildReading({ takenAt: '2026-12-01T08:00:00Z' }));
    expect(getState()).toMatchObject({ timeline: { length: 5 }, loadFailure: undefined });
  });

  test('reaches the replica at the next load if its first write failed', async () => {
    const { storage, replica } = await createReplicatedStorage();
    const { logbook, commands } = await openLogbook(storage);
    const setItem = jest.spyOn(replica, 'setItem').mockImplementation(rejectCall);
    await commands.addReading(buildReading({ note: 'Retried' }));
    await logbook.flushReplica();
    setItem.mockRestore();
    await logbook.loadRecords();
    await new Promise(setImmediate);
    expect(replica.values.get(RECENT_KEY)).toContain('Retried');
  });
});

test('a moved reading stays in its old month of the replica until the new one is written', async () => {
  const { storage, replica } = await createReplicatedStorage();
  const { logbook, commands } = await openLogbook(storage);
  const { setItem } = replica;
  replica.setItem = (key, value) => (key === OLD_KEY ? rejectCall() : setItem(key, value));
  await commands.editReading(recentReading, { takenAt: '2020-05-01T08:00:00Z' });
  await logbook.flushReplica();
  storage.values.clear();
  expect(await loadTimeline(storage)).toEqual(allReadings);
});

describe('a deletion', () => {
  test('does not reach the primary copy while its replica write is still running', async () => {
    const { storage, replica } = await createReplicatedStorage();
    const { commands } = await openLogbook(storage);
    replica.setItem = () => new Promise(() => undefined);
    void commands.deleteReading(recentReading.id);
    await new Promise(setImmediate);
    expect(JSON.parse(storage.values.get(RECENT_KEY)).records).toEqual([recentReading]);
  });

  test('also erases the version that an interrupted move left behind', async () => {
    const { storage } = await createReplicatedStorage();
    const { commands } = await openLogbook(storage);
    const { setItem } = storage;
    storage.setItem = (key, value) => (key === OLD_KEY ? rejectCall() : setItem(key, value));
    await commands.editReading(oldReadings[2], { takenAt: '2027-01-02T08:00:00Z' });
    storage.setItem = setItem;
    await commands.deleteReading(oldReadings[2].id);
    expect(joinStoredValues(storage)).not.toContain('Cake');
  });

  test('survives the loss of the primary copy when the replica refuses writes', async () => {
    const { storage, replica } = await createReplicatedStorage();
    const { commands } = await openLogbook(storage);
    replica.setItem = rejectCall;
    await commands.deleteReading(recentReading.id);
    storage.values.clear();
    expect(await loadTimeline(storage)).toEqual(oldReadings);
  });

  test('also covers the stale replica of the month that the reading moved from', async () => {
    const { storage, replica } = await createReplicatedStorage();
    const { commands } = await openLogbook(storage);
    replica.setItem = rejectCall;
    await commands.editReading(recentReading, { takenAt: '2026-12-01T08:00:00Z' });
    await commands.deleteReading(recentReading.id);
    storage.values.clear();
    expect(await loadTimeline(storage)).toEqual(oldReadings);
  });

  test('also removes a corrupt replica of the month that the reading moved from', async () => {
    const { storage, replica } = await createReplicatedStorage();
    const { commands } = await openLogbook(storage);
    replica.setItem = rejectCall;
    await commands.editReading(oldReadings[2], { takenAt: '2026-12-15T08:00:00Z' });
    editValue(replica, OLD_KEY, (json) => json.replace(':188,', ':,'));
    const restartedApp = await openLogbook(storage);
    await restartedApp.commands.deleteReading(oldReadings[2].id);
    expect(Array.from(replica.values.values()).join()).not.toContain('Cake');
  });

  test('is refused when the replica can be neither written nor removed', async () => {
    const { storage, replica } = await createReplicatedStorage();
    const { commands } = await openLogbook(storage);
    Object.assign(replica, { setItem: rejectCall, removeItem: rejectCall });
    await expect(commands.deleteReading(recentReading.id)).rejects.toThrow('I/O error');
    expect(await loadTimeline(storage)).toEqual(allReadings);
  });

  test('is rolled back in the replica when the primary write fails', async () => {
    const { storage } = await createReplicatedStorage();
    const { commands } = await openLogbook({ ...storage, setItem: rejectCall });
    await expect(commands.deleteReading(recentReading.id)).rejects.toThrow('I/O error');
    expect(await loadTimeline(storage)).toEqual(allReadings);
  });
});

describe.each([
  ['purging', ({ commands }, ids) => commands.purgeRecords(ids)],
  ['removing', ({ logbook }, ids) => logbook.removeRecords(ids)],
])('%s every record after discarding unreadable data', (_name, eraseRecords) => {
  const editBothCopies = (transform) => (copies) =>
    Object.values(copies).forEach(editOldMonth(transform));
  const rejectOldMonthReads = (copy) => {
    const { getItem } = copy;
    copy.getItem = (key) => (key === OLD_KEY ? rejectCall() : getItem(key));
  };

  test.each([
    ['intact copies', () => undefined],
    ['a quarantined month', editBothCopies((json) => json.slice(0, -20))],
    ['a newer month', editBothCopies((json) => json.replace('"version":1', '"version":2'))],
    ['a newer entry', editBothCopies((json) => json.replace('Fasting', 'Snack'))],
    ['an unknown month field', editBothCopies((json) => json.replace('{', '{"meanMgdl":143,'))],
    ['an unreadable primary copy', ({ storage }) => rejectOldMonthReads(storage)],
    ['an unreadable replica', ({ replica }) => rejectOldMonthReads(replica)],
    ['two unreadable copies', (copies) => Object.values(copies).forEach(rejectOldMonthReads)],
  ])('leaves no health data with %s', async (_state, prepareCopies) => {
    const copies = await createReplicatedStorage();
    prepareCopies(copies);
    const app = await openLogbook(copies.storage);
    await app.logbook.discardUnreadableData();
    await eraseRecords(
      app,
      app.logbook.getAllRecords().map(({ id }) => id),
    );
    expect(joinStoredValues(copies.storage)).not.toMatch(/Mgdl|takenAt|Cake|Pasta/);
    expect(app.getState()).toMatchObject({
      timeline: [],
      missingMonths: [],
      loadFailure: undefined,
    });
  });
});

test('a removed record leaves no id in either copy', async () => {
  const { storage } = await createReplicatedStorage();
  const { logbook, getState } = await openLogbook(storage);
  await logbook.removeRecords([oldReadings[1].id, 'unknown']);
  expect(joinStoredValues(storage)).not.toContain(oldReadings[1].id);
  expect(getState().timeline).toEqual([recentReading, oldReadings[0], oldReadings[2]]);
});

test.each([
  ['storage', true],
  ['replica', false],
])('a month lost from %s raises the data loss signal: %s', async (copyName, isRaised) => {
  const copies = await createReplicatedStorage();
  copies[copyName].values.delete(OLD_KEY);
  expect(await hasDataLossSignal((await openLogbook(copies.storage)).logbook)).toBe(isRaised);
});
