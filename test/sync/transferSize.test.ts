import { sum } from 'd3-array';
import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { toPurgedRecord } from '../../src/domain/versioning';
import { createFileSyncStore } from '../../src/services/sync/files/fileSyncStore';
import { buildReading } from '../support/buildReading';
import { buildReadings, createDevice } from './testDevice';

async function createSyncedDevices(readingCount) {
  const directory = new MemoryDirectory();
  const [phone, tablet] = [createDevice(directory), createDevice(directory)];
  await phone.commitAndSync(buildReadings(readingCount));
  await tablet.syncEngine.syncNow();
  return { directory, phone, tablet };
}

/** Counts the file bytes that both devices send and fetch, with one sync after each new reading. */
async function measureTransferredBytes(readingCount, newReadingCount) {
  const { directory, phone, tablet } = await createSyncedDevices(readingCount);
  const createFile = jest.spyOn(directory, 'createFile');
  const readFile = jest.spyOn(directory, 'readFile');
  for (const reading of buildReadings(newReadingCount)) {
    await phone.commitAndSync([reading]);
    await tablet.syncEngine.syncNow();
  }
  expect(tablet.getTimeline()).toHaveLength(readingCount + newReadingCount);
  const downloads = await Promise.all(readFile.mock.results.map((result) => result.value));
  return sum([...createFile.mock.calls.flat(), ...downloads], (json) => Buffer.byteLength(json));
}

test('one new reading transfers as many bytes with 15,000 readings as with 100', async () => {
  const byteCount = await measureTransferredBytes(15_000, 1);
  expect(byteCount).toBe(await measureTransferredBytes(100, 1));
  expect(byteCount).toBeLessThan(1000);
});

test('merging small files transfers no more with 3,000 readings than with 100', async () => {
  const byteCount = await measureTransferredBytes(3000, 50);
  expect(byteCount).toBeLessThanOrEqual(await measureTransferredBytes(100, 50));
});

test('syncing one new reading does not scan the logbook', async () => {
  const { phone } = await createSyncedDevices(400);
  const getAllRecords = jest.spyOn(phone.logbook, 'getAllRecords');
  await phone.commitAndSync([buildReading()]);
  expect(phone.getSyncState().status).toBe('upToDate');
  expect(getAllRecords).not.toHaveBeenCalled();
});

test('a purge downloads only the files that mention the reading', async () => {
  const { directory, phone } = await createSyncedDevices(1000);
  const { id } = phone.getTimeline()[500];
  const readFile = jest.spyOn(directory, 'readFile');
  await phone.commands.purgeRecords([id]);
  await phone.syncEngine.syncNow();
  // The purge, the file with the content, and the replacement of that file.
  expect(new Set(readFile.mock.calls.flat()).size).toBe(3);
});

function countWrittenBytes(setItem, keyPrefix = '') {
  return sum(setItem.mock.calls, ([key, value]) => (key.startsWith(keyPrefix) ? value.length : 0));
}

test('one new reading writes under 500 bytes of sync state with 3,000 readings', async () => {
  const { phone } = await createSyncedDevices(3000);
  const setItem = jest.spyOn(phone.storage, 'setItem');
  await phone.commitAndSync([buildReading()]);
  expect(countWrittenBytes(setItem, 'tallydrop:sync:')).toBeLessThan(500);
});

async function measureFirstSyncBytes(purgeCount) {
  const directory = new MemoryDirectory();
  const purges = buildReadings(purgeCount).map(({ id, updatedAt }) =>
    toPurgedRecord(id, updatedAt),
  );
  await createFileSyncStore(directory).push(purges);
  const phone = createDevice(directory);
  const setItem = jest.spyOn(phone.storage, 'setItem');
  await phone.syncEngine.syncNow();
  return countWrittenBytes(setItem);
}

test('the first sync after "Delete all data" writes in proportion to the purges', async () => {
  const ratio = (await measureFirstSyncBytes(6000)) / (await measureFirstSyncBytes(1500));
  expect(ratio).toBeCloseTo(4, 0);
});
