import { millisecondsInDay } from 'date-fns/constants';
import { MemoryDirectory } from '../../../dev/cloud/memoryDirectory';
import { createFileSyncStore } from './files/fileSyncStore';
import { buildReading } from '../../../test/support/buildReading';
import {
  buildReadings,
  createDevice,
  createPendingPromise,
  joinValues,
  START_MS,
} from '../../../test/sync/testDevice';

const reading = buildReading();

let directory;
let phone;

beforeEach(() => {
  jest.useFakeTimers();
  directory = new MemoryDirectory();
  phone = createDevice(directory);
});
afterEach(() => jest.useRealTimers());

test('publishes the time of a successful sync', async () => {
  await phone.commitAndSync([reading]);
  expect(phone.getSyncState()).toEqual({
    status: 'upToDate',
    pendingCount: 0,
    lastSyncAt: new Date(START_MS).toISOString(),
    canChooseAccount: false,
  });
});

test('pushes changes that were queued before a restart', async () => {
  await phone.commands.addReading(reading);
  await createDevice(directory, { storage: phone.storage }).syncEngine.syncNow();
  expect(joinValues(directory.files)).toContain(reading.id);
});

test('coalesces simultaneous requests into one run', async () => {
  const getAccountStatus = jest.spyOn(directory, 'getAccountStatus');
  await Promise.all([phone.syncEngine.syncNow(), phone.syncEngine.syncNow()]);
  expect(getAccountStatus).toHaveBeenCalledTimes(1);
});

test('still pulls when the cloud is full', async () => {
  await createDevice(directory).commitAndSync([buildReading()]);
  directory.isFull = true;
  await phone.commitAndSync([reading]);
  expect(phone.getSyncState()).toMatchObject({ status: 'cloudFull', pendingCount: 1 });
  expect(phone.getTimeline()).toHaveLength(2);
});

describe('without a SyncStore', () => {
  test('has status unavailable', () => {
    expect(createDevice(directory, { syncStore: null }).getSyncState().status).toBe('unavailable');
  });

  test('purges expired tombstones', async () => {
    const getNowMs = () => START_MS + 30 * millisecondsInDay;
    const device = createDevice(directory, { syncStore: null, getNowMs });
    await device.commitAndSync([{ ...reading, deleted: true }]);
    expect(device.logbook.getRecord(reading.id)).toMatchObject({ purged: true });
  });
});

describe('while an upload hangs', () => {
  beforeEach(async () => {
    jest.spyOn(directory, 'createFile').mockImplementationOnce(createPendingPromise);
    void phone.commitAndSync(buildReadings(400));
    await jest.advanceTimersByTimeAsync(0);
  });

  test('saves a reading without waiting', async () => {
    await phone.commands.addReading(reading);
    expect(phone.getSyncState()).toMatchObject({ status: 'syncing', pendingCount: 401 });
  });

  test('times out after 30 seconds', async () => {
    await jest.advanceTimersByTimeAsync(30_000);
    expect(phone.getSyncState()).toMatchObject({ status: 'unreachable', pendingCount: 400 });
  });

  test('switches off at once and sends no further batch', async () => {
    await phone.syncEngine.setSyncEnabled(false);
    await jest.runAllTimersAsync();
    expect(directory.createFile).toHaveBeenCalledTimes(1);
  });
});

describe('with sync off', () => {
  beforeEach(() => phone.syncEngine.setSyncEnabled(false));

  test('makes no request', async () => {
    const getAccountStatus = jest.spyOn(directory, 'getAccountStatus');
    await phone.commitAndSync([reading]);
    expect(phone.getSyncState()).toMatchObject({ status: 'off', pendingCount: 1 });
    expect(getAccountStatus).not.toHaveBeenCalled();
  });

  test('pushes the queue when sync is switched on', async () => {
    await phone.commitAndSync([reading]);
    await phone.syncEngine.setSyncEnabled(true);
    await jest.runAllTimersAsync();
    expect(joinValues(directory.files)).toContain(reading.id);
  });

  test.each([
    [true, 'upToDate'],
    [false, 'off'],
  ])('an account picker that resolves to %s leads to status %s', async (isChosen, status) => {
    const syncStore = { ...createFileSyncStore(directory), chooseAccount: async () => isChosen };
    const device = createDevice(directory, { syncStore, storage: phone.storage });
    await device.syncEngine.chooseAccount();
    await jest.runAllTimersAsync();
    expect(device.getSyncState()).toMatchObject({ status, canChooseAccount: true });
  });
});

describe.each([
  ['accountChanged', 'switchAccount'],
  ['cloudErased', 'eraseFiles'],
])('status %s', (status, directoryMethod) => {
  beforeEach(async () => {
    await phone.commitAndSync([reading]);
    directory[directoryMethod]();
    phone = createDevice(directory, { storage: phone.storage });
    await phone.commitAndSync([buildReading()]);
  });

  test('keeps local readings and sends nothing', () => {
    expect(phone.getSyncState().status).toBe(status);
    expect(phone.getTimeline()).toHaveLength(2);
    expect(directory.files.size).toBe(0);
  });

  test('uploads the whole logbook after resumeSync', async () => {
    await phone.syncEngine.resumeSync();
    await jest.runAllTimersAsync();
    expect(phone.getSyncState().status).toBe('upToDate');
    expect(joinValues(directory.files)).toContain(reading.id);
  });
});
