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

function createStoreWithPicker(choice) {
  const accountPicker = { chooseAccount: async () => choice, getAccountName: async () => 'pat' };
  return { ...createFileSyncStore(directory), accountPicker };
}

test('names the picked account even when the cloud is unreachable', async () => {
  jest.spyOn(directory, 'getAccountStatus').mockRejectedValue(new Error('Offline'));
  const device = createDevice(directory, { syncStore: createStoreWithPicker('chosen') });
  await device.syncEngine.syncNow();
  expect(device.getSyncState()).toMatchObject({ status: 'unreachable', accountName: 'pat' });
});

test('reports a failed run', async () => {
  const reportError = jest.spyOn(phone.adapters, 'reportError');
  directory.isFull = true;
  await phone.commitAndSync([reading]);
  expect(reportError).toHaveBeenCalledWith('sync.syncRecords', expect.any(Error));
});

describe('when the cloud starts to hang', () => {
  beforeEach(async () => {
    await phone.syncEngine.syncNow();
    jest.spyOn(directory, 'listFiles').mockImplementation(createPendingPromise);
    void phone.syncEngine.syncNow();
  });

  test('has status unreachable after 10 seconds', async () => {
    await jest.advanceTimersByTimeAsync(9999);
    expect(phone.getSyncState().status).toBe('upToDate');
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.getSyncState().status).toBe('unreachable');
  });

  test('keeps that status during a retry', async () => {
    await jest.advanceTimersByTimeAsync(30_000);
    void phone.syncEngine.syncNow();
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.getSyncState().status).toBe('unreachable');
  });

  test('restartSync does not wait for the timeout', async () => {
    await jest.advanceTimersByTimeAsync(10_000);
    directory.listFiles.mockRestore();
    phone.syncEngine.restartSync();
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.getSyncState().status).toBe('upToDate');
  });
});

test('a run that restartSync aborts in its last step leaves the status syncing', async () => {
  jest.spyOn(phone.settings, 'updateSettings').mockImplementationOnce(async () => {
    jest.spyOn(directory, 'listFiles').mockImplementation(createPendingPromise);
    phone.syncEngine.restartSync();
  });
  await phone.syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(1);
  expect(phone.getSyncState().status).toBe('syncing');
});

test('publishes the time of a successful sync', async () => {
  await phone.commitAndSync([reading]);
  expect(phone.getSyncState()).toEqual({
    status: 'upToDate',
    pendingCount: 0,
    lastSyncAt: new Date(START_MS).toISOString(),
    heldPurgeCount: 0,
    canChooseAccount: false,
    accountName: null,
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
    await jest.advanceTimersByTimeAsync(100);
  });

  test('saves a reading without waiting', async () => {
    await phone.commands.addReading(reading);
    expect(phone.getSyncState()).toMatchObject({ status: 'syncing', pendingCount: 401 });
  });

  test('lets the next run start after a 30-second timeout', async () => {
    void phone.syncEngine.syncNow();
    await jest.advanceTimersByTimeAsync(29_000);
    expect(phone.getSyncState().pendingCount).toBe(400);
    await jest.advanceTimersByTimeAsync(2000);
    expect(phone.getSyncState().pendingCount).toBe(0);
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
    ['chosen', 'upToDate'],
    ['cancelled', 'off'],
    ['consentRefused', 'off'],
  ])('an account picker that resolves to %s leads to status %s', async (choice, status) => {
    const syncStore = createStoreWithPicker(choice);
    const device = createDevice(directory, { syncStore, storage: phone.storage });
    expect(await device.syncEngine.chooseAccount()).toBe(choice);
    await jest.runAllTimersAsync();
    expect(device.getSyncState()).toMatchObject({ status, canChooseAccount: true });
  });
});
