import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { createFileSyncStore } from '../../src/services/sync/files/fileSyncStore';
import { buildReading } from '../support/buildReading';
import {
  breakMonth,
  buildReadings,
  createDevice,
  downloadReadings,
  joinValues,
  runBeforeNextCall,
  syncInOrder,
} from './testDevice';

let directory;
let phone;
let tablet;
let firstFileId;

beforeEach(async () => {
  directory = new MemoryDirectory();
  [phone, tablet] = [createDevice(directory), createDevice(directory)];
  await phone.commitAndSync(buildReadings(2));
  await phone.commitAndSync(buildReadings(3));
  [firstFileId] = directory.files.keys();
});

const truncateContent = (content) => content.slice(0, -2);
const rejectRead = () => Promise.reject(new Error('HTTP 500'));

function breakFirstFile(applyFault) {
  return jest.spyOn(directory, 'readFile').mockImplementation(async (fileId) => {
    const content = directory.files.get(fileId);
    return fileId === firstFileId ? applyFault(content) : content;
  });
}

test('repeats a truncated download in the same run', async () => {
  jest.spyOn(directory, 'readFile').mockResolvedValueOnce('{"version":1,"rec');
  await syncInOrder(tablet);
  expect(tablet.getTimeline()).toHaveLength(5);
});

describe.each([
  ['is always truncated', truncateContent],
  ['is always empty', () => ''],
  ['always fails', rejectRead],
])('a download that %s', (_, applyFault) => {
  let readFile;

  beforeEach(() => {
    readFile = breakFirstFile(applyFault);
  });

  test('is not reported as up to date', async () => {
    await syncInOrder(tablet);
    expect(tablet.getSyncState()).toMatchObject({ status: 'cloudUnreadable', lastSyncAt: null });
  });

  test('blocks neither other downloads nor uploads', async () => {
    await tablet.commitAndSync([buildReading({ note: 'uploaded' })]);
    expect(tablet.getTimeline()).toHaveLength(4);
    expect(joinValues(directory.files)).toContain('uploaded');
  });

  test('is completed once the fault ends', async () => {
    await syncInOrder(tablet);
    readFile.mockRestore();
    await syncInOrder(tablet);
    expect(tablet.getTimeline()).toHaveLength(5);
  });

  test('keeps its file out of a merge', async () => {
    for (const reading of buildReadings(18)) await phone.commitAndSync([reading]);
    expect([...directory.files.keys()]).toEqual([firstFileId, expect.any(String)]);
  });

  test('keeps its file out of an erasure of unreadable data', async () => {
    const cursor = phone.syncEngine.localState.cursorStorage.getCursor();
    await createFileSyncStore(directory).erasePurgedData(cursor, [firstFileId]);
    expect(directory.files.has(firstFileId)).toBe(true);
  });
});

test('uploads a reading at most twice while every download fails', async () => {
  jest.spyOn(directory, 'readFile').mockImplementation(rejectRead);
  await phone.commitAndSync([buildReading({ note: 'uploaded' })]);
  await syncInOrder(...Array(6).fill(phone));
  expect(joinValues(directory.files).match(/uploaded/g)).toHaveLength(2);
});

describe('a removed cloud file', () => {
  test('has exactly its readings sent again', async () => {
    directory.files.delete(firstFileId);
    await syncInOrder(phone);
    expect(await downloadReadings(directory)).toHaveLength(5);
    expect(joinValues(directory.files).match(/valueMgdl/g)).toHaveLength(5);
  });

  test('has its readings sent again when it vanished during a push', async () => {
    runBeforeNextCall(directory, 'createFile', () => directory.files.delete(firstFileId));
    await phone.commitAndSync([buildReading()]);
    await syncInOrder(phone);
    expect(await downloadReadings(directory)).toHaveLength(6);
  });

  test('has its edit sent again although the cloud holds an older version', async () => {
    await phone.commands.editReading(phone.getTimeline()[0], { note: 'corrected' });
    await syncInOrder(phone);
    directory.files.delete([...directory.files.keys()].at(-1));
    await syncInOrder(phone);
    expect(joinValues(directory.files)).toContain('corrected');
  });

  test('is replaced although it was never listed', async () => {
    jest.spyOn(directory, 'createFile').mockResolvedValueOnce(undefined);
    await phone.commitAndSync([buildReading()]);
    await syncInOrder(createDevice(directory, { storage: phone.storage }));
    expect(await downloadReadings(directory)).toHaveLength(6);
  });

  test('causes no upload when another device merged it', async () => {
    for (const reading of buildReadings(18)) await tablet.commitAndSync([reading]);
    const createFile = jest.spyOn(directory, 'createFile');
    await syncInOrder(phone);
    expect(directory.files.has(firstFileId)).toBe(false);
    expect(createFile).not.toHaveBeenCalled();
  });

  test('is no failure when it was replaced after the listing', async () => {
    runBeforeNextCall(directory, 'readFile', async () => {
      await directory.createFile(directory.files.get(firstFileId));
      directory.files.delete(firstFileId);
    });
    await syncInOrder(tablet);
    expect(tablet.getSyncState().status).toBe('upToDate');
    expect(tablet.getTimeline()).toHaveLength(5);
  });
});

describe('an unreadable old month', () => {
  const takenAt = '2020-03-01T08:00:00.000Z';
  let repairMonth;

  beforeEach(async () => {
    await phone.commitAndSync([buildReading({ takenAt })]);
    await tablet.commitAndSync([buildReading({ takenAt }), buildReading()]);
    repairMonth = breakMonth(phone.storage, '2020-03');
    phone = createDevice(directory, { storage: phone.storage });
    await phone.commitAndSync([buildReading({ note: 'uploaded' })]);
  });

  test('blocks neither uploads nor downloads into other months', () => {
    expect(joinValues(directory.files)).toContain('uploaded');
    expect(phone.getTimeline()).toHaveLength(7);
  });

  test('is not reported as up to date', () => {
    expect(phone.getSyncState().status).toBe('storageFailed');
  });

  test('receives its pulled readings once it loads', async () => {
    repairMonth();
    await syncInOrder(phone);
    expect(phone.getTimeline()).toHaveLength(9);
  });
});

test('a full month blocks neither uploads nor downloads into other months', async () => {
  // Each character is stored as a six-byte escape, so 1,200 readings overfill the month.
  const fields = { takenAt: '2020-03-01T08:00:00.000Z', note: '\u0001'.repeat(280) };
  const readings = Array.from({ length: 1200 }, () => buildReading(fields));
  await createFileSyncStore(directory).push([...readings, buildReading({ id: 'downloaded' })]);
  await phone.commitAndSync([buildReading({ note: 'uploaded' })]);
  expect(phone.getSyncState()).toMatchObject({ status: 'storageFailed', pendingCount: 0 });
  expect(phone.logbook.getLiveReading('downloaded')).toBeDefined();
});

test('storage that is too full for the cursor does not block uploads', async () => {
  jest.spyOn(tablet.storage, 'setItem').mockImplementation(async (key, value) => {
    if (key.startsWith('tallydrop:sync:file:')) throw new Error('ENOSPC');
    tablet.storage.values.set(key, value);
  });
  await tablet.commitAndSync([buildReading({ note: 'uploaded' })]);
  expect(joinValues(directory.files)).toContain('uploaded');
});
