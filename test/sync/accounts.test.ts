import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { createFileSyncStore } from '../../src/services/sync/files/fileSyncStore';
import { buildReading } from '../support/buildReading';
import {
  buildReadings,
  createDevice,
  downloadReadings,
  joinValues,
  runBeforeNextCall,
  syncInOrder,
} from './testDevice';

const readings = buildReadings(2);

let directory;
let phone;

beforeEach(async () => {
  directory = new MemoryDirectory();
  phone = createDevice(directory);
  await phone.commitAndSync(readings);
});

async function switchToAccountWith(otherReadings) {
  directory.switchAccount();
  await createFileSyncStore(directory).push(otherReadings);
}

async function mergeAndSync(preview) {
  await phone.syncEngine.mergeWithCloud(preview ?? (await phone.syncEngine.previewCloud()));
  await syncInOrder(phone);
}

describe.each([
  ['accountChanged', 'switchAccount'],
  ['cloudErased', 'eraseFiles'],
])('status %s', (status, directoryMethod) => {
  beforeEach(async () => {
    directory[directoryMethod]();
    phone = createDevice(directory, { storage: phone.storage });
    await phone.commitAndSync([buildReading()]);
  });

  test('keeps local readings and sends nothing', () => {
    expect(phone.getSyncState().status).toBe(status);
    expect(phone.getTimeline()).toHaveLength(3);
    expect(directory.files.size).toBe(0);
  });

  test('uploads the whole logbook after mergeWithCloud', async () => {
    await mergeAndSync();
    expect(phone.getSyncState().status).toBe('upToDate');
    expect(await downloadReadings(directory)).toHaveLength(3);
  });
});

test('a preview counts the live readings of the other account and stores none', async () => {
  await switchToAccountWith([...buildReadings(5), buildReading({ deleted: true })]);
  expect(await phone.syncEngine.previewCloud()).toMatchObject({ readingCount: 5 });
  expect(phone.getTimeline()).toHaveLength(2);
});

test('a confirmed merge does not apply to a third account', async () => {
  await switchToAccountWith(buildReadings(5));
  const preview = await phone.syncEngine.previewCloud();
  await switchToAccountWith(buildReadings(7));
  await mergeAndSync(preview);
  expect(phone.getSyncState().status).toBe('accountChanged');
});

test('a merge sends no deletion to the other account', async () => {
  await phone.commands.deleteReading(readings[0].id);
  await phone.commands.purgeRecords([readings[1].id]);
  await switchToAccountWith(readings);
  await mergeAndSync();
  expect(await downloadReadings(directory)).toHaveLength(2);
});

test('an account change during a pull stores nothing of the other account', async () => {
  runBeforeNextCall(directory, 'listFiles', () => switchToAccountWith(buildReadings(50)));
  await syncInOrder(phone);
  expect(phone.getSyncState().status).toBe('accountChanged');
  expect(phone.getTimeline()).toHaveLength(2);
});

test('an account change during a push stops the remaining uploads', async () => {
  jest.spyOn(directory, 'createFile').mockImplementationOnce(async () => directory.switchAccount());
  await phone.commitAndSync(buildReadings(201));
  expect(joinValues(directory.files)).toBe('');
});

test('the bound account survives the loss of the primary storage', async () => {
  await phone.logbook.flushReplica();
  phone.storage.values.clear();
  await switchToAccountWith(buildReadings(5));
  phone = createDevice(directory, { storage: phone.storage });
  await syncInOrder(phone);
  expect(phone.getSyncState().status).toBe('accountChanged');
});
