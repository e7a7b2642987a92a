import { MemoryDirectory } from '../../../dev/cloud/memoryDirectory';
import { FakeWatch } from '../../../dev/watch/fakeWatch';
import { buildReading } from '../../../test/support/buildReading';
import { joinStoredValues } from '../../../test/support/memoryStorage';
import {
  breakMonth,
  buildReadings,
  confirmDeletion,
  createDevice,
  createPendingPromise,
  downloadReadings,
  joinValues,
  syncInOrder,
} from '../../../test/sync/testDevice';
import { loadInterruptedProgress, saveProgress } from '../import/importJournal';
import { STORAGE_KEYS } from '../storage';

const HEALTH_DATA_PATTERN = /valueMgdl|takenAt|Fasting|private/;

let directory;
let watch;
let phone;
let tablet;

beforeEach(async () => {
  directory = new MemoryDirectory();
  watch = new FakeWatch();
  phone = createDevice(directory, { watchLink: watch });
  tablet = createDevice(directory);
  await phone.commitAndSync([buildReading({ note: 'private' }), buildReading({ deleted: true })]);
});
afterEach(() => jest.useRealTimers());

const getState = () => phone.dataDeletion.store.getState();

async function countReadings() {
  await phone.dataDeletion.startDeletion();
  return getState().plan;
}

async function deleteAllData() {
  await countReadings();
  await confirmDeletion(phone);
}

describe('with the cloud in reach', () => {
  test('counts readings that only the cloud or the watch inbox holds', async () => {
    await tablet.commitAndSync(buildReadings(4));
    watch.log(buildReading());
    expect(await countReadings()).toMatchObject({ scope: 'everywhere', readingCount: 6 });
  });

  test('leaves no health data on either device or in the cloud', async () => {
    await tablet.commitAndSync([buildReading()]);
    await deleteAllData();
    expect(getState()).toEqual({ phase: 'finished', scope: 'everywhere', isCloudPending: false });
    await syncInOrder(tablet);
    await tablet.logbook.flushReplica();
    expect(joinStoredValues(phone.storage)).not.toMatch(HEALTH_DATA_PATTERN);
    expect(joinStoredValues(tablet.storage)).not.toMatch(HEALTH_DATA_PATTERN);
    expect(joinValues(directory.files)).not.toMatch(HEALTH_DATA_PATTERN);
  });

  test('keeps readings that arrive after the count', async () => {
    await countReadings();
    await tablet.commitAndSync([buildReading({ valueMgdl: 71 })]);
    watch.log(buildReading({ valueMgdl: 72 }));
    await phone.commands.addReading(buildReading({ valueMgdl: 73 }));
    await confirmDeletion(phone);
    const values = phone.getTimeline().map((reading) => reading.valueMgdl);
    expect(values.sort()).toEqual([71, 72, 73]);
  });

  test.each([
    ['corrupt', '{"version":1,"records":[{"note":"private'],
    ['newer-version', '{"version":99,"records":[{"note":"private"}]}'],
  ])('declares and erases %s data on the device and in the cloud', async (_, json) => {
    await directory.createFile(json);
    await phone.storage.setItem(`${STORAGE_KEYS.partitionPrefix}2020-01`, json);
    phone = createDevice(directory, { storage: phone.storage });
    expect(await countReadings()).toMatchObject({ hasUnreadableData: true });
    await confirmDeletion(phone);
    const rawData = joinStoredValues(phone.storage) + joinValues(directory.files);
    expect(rawData).not.toMatch(HEALTH_DATA_PATTERN);
  });

  test('counts and erases the cloud readings of an unreadable month', async () => {
    await phone.commitAndSync([buildReading({ takenAt: '2020-03-01T08:00:00.000Z' })]);
    breakMonth(phone.storage, '2020-03');
    phone = createDevice(directory, { storage: phone.storage });
    expect(await countReadings()).toMatchObject({ readingCount: 2 });
    await confirmDeletion(phone);
    expect(await downloadReadings(directory)).toEqual([]);
  });

  test('reports a cloud that hangs after the confirmation as pending', async () => {
    await countReadings();
    jest.useFakeTimers();
    jest.spyOn(directory, 'createFile').mockImplementation(createPendingPromise);
    void confirmDeletion(phone);
    await jest.advanceTimersByTimeAsync(11_000);
    expect(getState()).toMatchObject({ phase: 'finished', isCloudPending: true });
  });

  test('erases nothing and resumes sync when the count is cancelled', async () => {
    jest.spyOn(directory, 'listFiles').mockImplementationOnce(() => {
      void phone.dataDeletion.dismissDeletion();
      return createPendingPromise();
    });
    await countReadings();
    await phone.commitAndSync([buildReading()]);
    expect(getState().phase).toBe('idle');
    expect(await downloadReadings(directory)).toHaveLength(2);
  });
});

describe.each([
  ['sync is off', () => phone.settings.updateSettings({ syncEnabled: false })],
  [
    'the cloud is offline',
    () => jest.spyOn(directory, 'listFiles').mockRejectedValueOnce('Offline'),
  ],
  [
    'a download fails',
    async () => {
      await directory.createFile('{"version":1,"records":[]}');
      jest.spyOn(directory, 'readFile').mockRejectedValueOnce('HTTP 500');
    },
  ],
])('when %s', (_, disconnect) => {
  beforeEach(async () => {
    await disconnect();
    await deleteAllData();
  });

  test('erases the device and switches sync off', () => {
    expect(getState().scope).toBe('deviceExceptCloud');
    expect(joinStoredValues(phone.storage)).not.toMatch(HEALTH_DATA_PATTERN);
    expect(phone.getSyncState()).toMatchObject({ status: 'off', pendingCount: 0 });
  });

  test('downloads the cloud copy when sync is switched on again', async () => {
    await phone.syncEngine.setSyncEnabled(true);
    await syncInOrder(phone);
    expect(phone.getTimeline()).toMatchObject([{ note: 'private' }]);
  });
});

test('erases only the device under another account', async () => {
  directory.switchAccount();
  await tablet.commitAndSync(buildReadings(3));
  expect(await countReadings()).toMatchObject({ scope: 'deviceExceptCloud', readingCount: 1 });
});

test('leaves sync on for a device that was never signed in', async () => {
  jest.spyOn(directory, 'getAccountStatus').mockResolvedValue({ state: 'signedOut' });
  phone = createDevice(directory);
  await deleteAllData();
  expect(getState().scope).toBe('device');
  expect(phone.getSyncState().status).toBe('signedOut');
});

test('clears held watch messages and the last reading on the watch', async () => {
  watch.log(buildReading());
  watch.deliverMessage('malformed');
  await deleteAllData();
  expect(await watch.listMessages()).toEqual([]);
  expect(watch.store.getState()).toMatchObject({ outbox: [], context: { lastReading: null } });
});

test('ignores a watch redelivery after a device-only deletion', async () => {
  await phone.settings.updateSettings({ syncEnabled: false });
  watch.log(buildReading());
  await deleteAllData();
  watch.redeliverMessages();
  await phone.watchInbox.drainMessages();
  expect(phone.getTimeline()).toEqual([]);
});

test('removes the name and the targets, and keeps the unit', async () => {
  const targets = { lowerMgdl: 80, preprandialUpperMgdl: 130, postprandialUpperMgdl: 180 };
  await phone.settings.updateSettings({
    unitMode: 'mmol',
    targets,
    reportPreferences: { patientName: 'private' },
  });
  await deleteAllData();
  expect(phone.settings.store.getState()).toMatchObject({ unitMode: 'mmol', targets: null });
  expect(joinStoredValues(phone.storage)).not.toContain('private');
});

test('forgets an interrupted import', async () => {
  await saveProgress(phone.adapters, { operation: 'import', totalCount: 9, storedCount: 1 }, []);
  await deleteAllData();
  expect(await loadInterruptedProgress(phone.adapters, phone.logbook)).toBeUndefined();
});

test('removes report files', async () => {
  const removeReportFiles = jest.spyOn(phone.adapters.reportExporter, 'removeReportFiles');
  await deleteAllData();
  expect(removeReportFiles).toHaveBeenCalledTimes(1);
});

test('a failure that the user has seen is not resumed at the next launch', async () => {
  jest.spyOn(phone.commands, 'purgeRecords').mockRejectedValue(new Error('EIO'));
  await deleteAllData();
  expect(getState().phase).toBe('failed');
  await phone.dataDeletion.dismissDeletion();
  phone = createDevice(directory, { storage: phone.storage });
  await phone.dataDeletion.resumeInterruptedDeletion();
  expect(getState().phase).toBe('idle');
});
