import { MemoryDirectory } from '../../../dev/cloud/memoryDirectory';
import { OLD_KEY, rejectCall } from '../../../test/logbook/fixtures';
import { buildReading } from '../../../test/support/buildReading';
import {
  createDevice,
  runBeforeNextCall,
  START_MS,
  syncInOrder,
} from '../../../test/sync/testDevice';

let nowMs;
let directory;
let phone;

beforeEach(() => {
  nowMs = START_MS;
  directory = new MemoryDirectory();
  phone = createDevice(directory, { getNowMs: () => nowMs });
});

/** Resolves to the distinct statuses that are published during `action`. */
async function recordStatuses(action) {
  const statuses = new Set();
  phone.syncEngine.store.subscribe(({ status }) => statuses.add(status));
  await action();
  return [...statuses];
}

async function failOneRun() {
  jest.spyOn(directory, 'listFiles').mockImplementationOnce(rejectCall);
  await syncInOrder(phone);
}

test('the status is syncing before the first run', async () => {
  await phone.settings.loadSettings();
  expect(phone.getSyncState().status).toBe('syncing');
});

test('a save ends the status upToDate', async () => {
  await syncInOrder(phone);
  await phone.commands.addReading(buildReading());
  expect(phone.getSyncState()).toMatchObject({ status: 'syncing', pendingCount: 1 });
});

test.each([
  [120_000, ['upToDate']],
  [120_001, ['syncing', 'upToDate']],
])('a run %d ms after the last one publishes %j', async (elapsedMs, expectedStatuses) => {
  await syncInOrder(phone);
  nowMs += elapsedMs;
  expect(await recordStatuses(() => syncInOrder(phone))).toEqual(expectedStatuses);
});

describe('after a failed run', () => {
  beforeEach(async () => {
    await syncInOrder(phone);
    nowMs += 600_000;
    await failOneRun();
  });

  test('a save keeps the failure', async () => {
    await phone.commands.addReading(buildReading());
    expect(phone.getSyncState().status).toBe('unreachable');
  });

  test('a failed retry keeps the failure throughout', async () => {
    expect(await recordStatuses(failOneRun)).toEqual(['unreachable']);
  });

  test('an upload that progresses publishes syncing', async () => {
    const statuses = await recordStatuses(() => phone.commitAndSync([buildReading()]));
    expect(statuses).toEqual(['unreachable', 'syncing', 'upToDate']);
  });

  test('restartSync publishes syncing at once', () => {
    phone.syncEngine.restartSync();
    expect(phone.getSyncState().status).toBe('syncing');
  });
});

test('a run that restartSync aborts publishes no failure', async () => {
  await phone.settings.loadSettings();
  runBeforeNextCall(directory, 'listFiles', () => phone.syncEngine.restartSync());
  expect(await recordStatuses(() => syncInOrder(phone, phone))).toEqual(['syncing', 'upToDate']);
});

test.each([
  ['{', 'cloudUnreadable'],
  ['{"version":1,"records":[{}]}', 'cloudUnreadable'],
  ['{"version":2}', 'updateRequired'],
])('the cloud file %s gives status %s and no lastSyncAt', async (content, status) => {
  await directory.createFile(content);
  await syncInOrder(phone);
  expect(phone.getSyncState()).toMatchObject({ status, lastSyncAt: null });
});

test('a retry in which no file downloads keeps the failure throughout', async () => {
  await directory.createFile('{"version":1,"records":[]}');
  jest.spyOn(directory, 'readFile').mockImplementation(rejectCall);
  await syncInOrder(phone);
  expect(await recordStatuses(() => syncInOrder(phone))).toEqual(['cloudUnreadable']);
});

test('the status recovers once a corrupt cloud file is removed', async () => {
  directory.files.set('corrupt', '{');
  await phone.commitAndSync([buildReading()]);
  await directory.removeFile('corrupt');
  await syncInOrder(phone);
  expect(phone.getSyncState().status).toBe('upToDate');
});

test('a stored month of a newer version gives status updateRequired', async () => {
  await phone.storage.setItem(OLD_KEY, '{"version":2}');
  await syncInOrder(phone);
  expect(phone.getSyncState().status).toBe('updateRequired');
});

test('a failure to mark an upload as synced gives status storageFailed', async () => {
  runBeforeNextCall(directory, 'createFile', () =>
    jest.spyOn(phone.storage, 'setItem').mockImplementationOnce(rejectCall),
  );
  await phone.commitAndSync([buildReading()]);
  expect(phone.getSyncState().status).toBe('storageFailed');
});
