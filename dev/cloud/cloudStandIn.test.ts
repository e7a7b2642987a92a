import { buildReading } from '../../test/support/buildReading';
import { createDevice } from '../../test/sync/testDevice';
import { createCloudStandIn } from './cloudStandIn';

const reading = buildReading();

function connectDevice({ directory, syncStore }, storage) {
  return createDevice(directory, { syncStore, storage });
}

afterEach(() => jest.useRealTimers());

test.each([
  ['offline', 'unreachable'],
  ['failing', 'unreachable'],
  ['signedOut', 'signedOut'],
])('mode %s keeps a change queued with status %s', async (mode, status) => {
  const cloud = createCloudStandIn(mode);
  const phone = connectDevice(cloud);
  await phone.commitAndSync([reading]);
  expect(phone.getSyncState()).toMatchObject({ status, pendingCount: 1 });
  expect(await cloud.readings()).toEqual([]);
});

test('mode slow delays a request by one second', async () => {
  jest.useFakeTimers();
  const cloud = createCloudStandIn('slow');
  void cloud.syncStore.push([reading]);
  await jest.advanceTimersByTimeAsync(999);
  expect(await cloud.readings()).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(await cloud.readings()).toHaveLength(1);
});

test('only mode online signals a reconnect', () => {
  const cloud = createCloudStandIn();
  const listener = jest.fn();
  cloud.subscribeToReconnect(listener);
  cloud.setMode('slow');
  cloud.setMode('online');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('connections to one directory have independent modes', async () => {
  const offlineCloud = createCloudStandIn('offline');
  const onlineCloud = createCloudStandIn('online', offlineCloud.directory);
  await offlineCloud.put([reading]);
  expect((await onlineCloud.syncStore.pull(new Map())).files).toHaveLength(1);
  await expect(offlineCloud.syncStore.pull(new Map())).rejects.toThrow('offline');
});

test('a conflicting copy replaces the local version', async () => {
  const cloud = createCloudStandIn();
  const phone = connectDevice(cloud);
  await cloud.putConflictingCopy(reading);
  await phone.commitAndSync([reading]);
  expect(phone.getTimeline()).toMatchObject([{ note: 'Edited on another device' }]);
});

test('the app refills the cloud after a page reload without pausing', async () => {
  const phone = connectDevice(createCloudStandIn());
  await phone.commitAndSync([reading]);
  const reloadedCloud = createCloudStandIn();
  await connectDevice(reloadedCloud, phone.storage).syncEngine.syncNow();
  expect(await reloadedCloud.readings()).toMatchObject([{ id: reading.id }]);
});

test('truncateNextRead makes the app repeat one download', async () => {
  const cloud = createCloudStandIn();
  const readFile = jest.spyOn(cloud.directory, 'readFile');
  await cloud.put([reading]);
  cloud.truncateNextRead();
  await connectDevice(cloud).syncEngine.syncNow();
  expect(readFile).toHaveBeenCalledTimes(2);
});
