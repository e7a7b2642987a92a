import { sum } from 'd3-array';
import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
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

test('merging small files transfers no more with 15,000 readings than with 100', async () => {
  const byteCount = await measureTransferredBytes(15_000, 50);
  expect(byteCount).toBeLessThanOrEqual(await measureTransferredBytes(100, 50));
});

test('syncing one new reading does not scan the logbook', async () => {
  const { phone } = await createSyncedDevices(400);
  const getAllRecords = jest.spyOn(phone.logbook, 'getAllRecords');
  await phone.commitAndSync([buildReading()]);
  expect(phone.getSyncState().status).toBe('upToDate');
  expect(getAllRecords).not.toHaveBeenCalled();
});
