import { MemoryDirectory } from '../../../dev/cloud/memoryDirectory';
import { buildReading } from '../../../test/support/buildReading';
import { createDevice, createPendingPromise } from '../../../test/sync/testDevice';
import { CloudError } from './syncStore';

let directory;
let phone;
let stopEngine;
let getAccountStatus;

beforeEach(() => {
  jest.useFakeTimers();
  directory = new MemoryDirectory();
  getAccountStatus = jest.spyOn(directory, 'getAccountStatus');
  phone = createDevice(directory);
  stopEngine = phone.syncEngine.start();
});
afterEach(() => {
  stopEngine();
  jest.useRealTimers();
});

async function countRunsDuring(durationMs) {
  const syncNow = jest.spyOn(phone.syncEngine, 'syncNow').mockClear();
  await jest.advanceTimersByTimeAsync(durationMs);
  return syncNow.mock.calls.length;
}

test('syncs one second after launch', async () => {
  expect(await countRunsDuring(999)).toBe(0);
  expect(await countRunsDuring(1)).toBe(1);
});

test('doubles the retry delay until the poll interval is shorter', async () => {
  const startMs = Date.now();
  const attemptSeconds = [];
  getAccountStatus.mockImplementation(async () => {
    attemptSeconds.push(Math.floor((Date.now() - startMs) / 1000));
    throw new Error('Network is unavailable');
  });
  await jest.advanceTimersByTimeAsync(200_000);
  expect(attemptSeconds).toEqual([1, 6, 16, 36, 60, 120, 180]);
});

test('retries on reconnect without waiting for the backoff', async () => {
  getAccountStatus.mockRejectedValueOnce(new Error('Network is unavailable'));
  await jest.advanceTimersByTimeAsync(1000);
  phone.reconnect.emit();
  expect(await countRunsDuring(1)).toBe(1);
});

test('waits for retryAfterMs despite a new trigger', async () => {
  getAccountStatus.mockRejectedValueOnce(new CloudError('unreachable', 'Throttled', 60_000));
  await jest.advanceTimersByTimeAsync(1000);
  phone.foreground.emit();
  expect(await countRunsDuring(59_999)).toBe(0);
  expect(await countRunsDuring(1)).toBe(1);
});

describe('after the launch sync', () => {
  beforeEach(() => jest.advanceTimersByTimeAsync(1000));

  test.each(['foreground', 'reconnect'])('syncs on %s', async (eventName) => {
    phone[eventName].emit();
    expect(await countRunsDuring(1)).toBe(1);
  });

  test('syncs once, one second after consecutive changes', async () => {
    await phone.commands.addReading(buildReading());
    await phone.commands.addReading(buildReading());
    expect(await countRunsDuring(999)).toBe(0);
    expect(await countRunsDuring(30_000)).toBe(1);
  });

  test('syncs after a commit in which only one record is unsent', async () => {
    await phone.logbook.commitRecords(() => [
      buildReading({ syncState: 'synced' }),
      buildReading(),
    ]);
    expect(await countRunsDuring(1000)).toBe(1);
  });

  test('syncs again after a change that is made during a run', async () => {
    getAccountStatus.mockImplementationOnce(createPendingPromise);
    phone.foreground.emit();
    await jest.advanceTimersByTimeAsync(1);
    await phone.commands.addReading(buildReading());
    expect(await countRunsDuring(1000)).toBe(1);
  });

  test('ignores requestSync after it is stopped', async () => {
    stopEngine();
    phone.syncEngine.requestSync();
    expect(await countRunsDuring(1000)).toBe(0);
  });

  test('syncs every minute in the foreground', async () => {
    expect(await countRunsDuring(300_000)).toBe(5);
  });

  test('does not poll in the background', async () => {
    phone.adapters.isInForeground = () => false;
    expect(await countRunsDuring(300_000)).toBe(0);
  });

  test('syncs once after consecutive requestSync calls', async () => {
    phone.syncEngine.requestSync();
    phone.syncEngine.requestSync();
    expect(await countRunsDuring(1000)).toBe(1);
  });

  test('does not sync after it is stopped', async () => {
    await phone.commands.addReading(buildReading());
    stopEngine();
    phone.foreground.emit();
    expect(await countRunsDuring(600_000)).toBe(0);
  });
});

test.each([
  ['a corrupt cloud file', () => directory.createFile('{')],
  ['an unreadable month', () => phone.storage.values.set('tallydrop:readings:2020-05', null)],
])('retries five seconds after a run with %s', async (_name, applyFault) => {
  await applyFault();
  await jest.advanceTimersByTimeAsync(1100);
  expect(await countRunsDuring(5000)).toBe(1);
});

test('a successful run resets the retry delay', async () => {
  getAccountStatus.mockRejectedValueOnce(new Error('Network is unavailable'));
  await jest.advanceTimersByTimeAsync(10_000);
  getAccountStatus.mockRejectedValueOnce(new Error('Network is unavailable'));
  await phone.syncEngine.syncNow();
  expect(await countRunsDuring(5000)).toBe(1);
});

test('in the background, a failing sync is retried four times', async () => {
  phone.adapters.isInForeground = () => false;
  getAccountStatus.mockRejectedValue(new Error('Network is unavailable'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(await countRunsDuring(600_000)).toBe(4);
});
