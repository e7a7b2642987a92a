import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { FakeWatch } from '../../dev/watch/fakeWatch';
import { buildReading } from '../../test/support/buildReading';
import { createDevice, createPendingPromise, joinValues } from '../../test/sync/testDevice';
import { deleteAllData } from './deleteAllData';
import { STORAGE_KEYS } from './storage';

const HEALTH_DATA_PATTERN = /valueMgdl|takenAt|Fasting|private note/;

let directory;
let watch;
let phone;
let tablet;

beforeEach(async () => {
  directory = new MemoryDirectory();
  watch = new FakeWatch();
  phone = createDevice(directory, { watchLink: watch });
  tablet = createDevice(directory);
  await phone.commitAndSync([
    buildReading({ note: 'private note' }),
    buildReading({ deleted: true }),
  ]);
});
afterEach(() => jest.useRealTimers());

async function deleteAndSync(device = phone) {
  await deleteAllData(device);
  await device.syncEngine.syncNow();
}

test('leaves no health data on the device or in the cloud', async () => {
  await deleteAndSync();
  expect(joinValues(phone.storage.values)).not.toMatch(HEALTH_DATA_PATTERN);
  expect(joinValues(directory.files)).not.toMatch(HEALTH_DATA_PATTERN);
});

test('erases readings on another device, including those not pulled before', async () => {
  await tablet.commitAndSync([buildReading()]);
  await deleteAndSync();
  await tablet.syncEngine.syncNow();
  expect(joinValues(tablet.storage.values)).not.toMatch(HEALTH_DATA_PATTERN);
});

test('keeps a reading that another device had not uploaded', async () => {
  const unsentReading = buildReading();
  await deleteAndSync();
  await tablet.commitAndSync([unsentReading]);
  expect(tablet.getTimeline()).toMatchObject([{ id: unsentReading.id }]);
});

test.each([
  ['corrupt', '{"version":1,"records":[{"note":"private note'],
  ['newer-version', '{"version":2,"records":[{"note":"private note"}]}'],
])('erases %s data on the device and in the cloud', async (_, json) => {
  await directory.createFile(json);
  await phone.storage.setItem(`${STORAGE_KEYS.partitionPrefix}2027-01`, json);
  await deleteAndSync(createDevice(directory, { storage: phone.storage }));
  const rawData = joinValues(phone.storage.values) + joinValues(directory.files);
  expect(rawData).not.toMatch(HEALTH_DATA_PATTERN);
});

test('clears held watch messages and the last reading on the watch', async () => {
  watch.log(buildReading());
  watch.deliverMessage('malformed');
  await deleteAndSync();
  expect(await watch.listMessages()).toEqual([]);
  expect(watch.store.getState()).toMatchObject({ outbox: [], context: { lastReading: null } });
});

test('removes report files', async () => {
  const removeReportFiles = jest.fn();
  await deleteAndSync({ ...phone, removeReportFiles });
  expect(removeReportFiles).toHaveBeenCalledTimes(1);
});

test('rejects when the purge cannot be stored', async () => {
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Write failed'));
  await expect(deleteAllData(phone)).rejects.toThrow('Write failed');
});

test('erases the cloud copy on the first sync after an offline deletion', async () => {
  await directory.createFile('private note');
  const listFileIds = jest.spyOn(directory, 'listFileIds').mockRejectedValue(new Error('Offline'));
  await deleteAndSync();
  listFileIds.mockRestore();
  await createDevice(directory, { storage: phone.storage }).syncEngine.syncNow();
  expect(joinValues(directory.files)).not.toMatch(HEALTH_DATA_PATTERN);
});

test('erases only the device while sync is off', async () => {
  await phone.syncEngine.setSyncEnabled(false);
  const originalFiles = new Map(directory.files);
  await deleteAndSync();
  expect(joinValues(phone.storage.values)).not.toMatch(HEALTH_DATA_PATTERN);
  expect(directory.files).toEqual(originalFiles);
});

test('finishes within four seconds when the cloud hangs during an active sync', async () => {
  jest.useFakeTimers();
  jest.spyOn(directory, 'listFileIds').mockImplementation(createPendingPromise);
  void phone.syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  const onFinished = jest.fn();
  void deleteAllData(phone).then(onFinished);
  await jest.advanceTimersByTimeAsync(4000);
  expect(onFinished).toHaveBeenCalled();
  expect(joinValues(phone.storage.values)).not.toMatch(HEALTH_DATA_PATTERN);
});
