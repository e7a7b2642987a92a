import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import version1 from '../fixtures/sync-v1.json';
import version2 from '../fixtures/sync-v2.json';
import { buildReading } from '../support/buildReading';
import { createMemoryStorage } from '../support/memoryStorage';
import { FakeCloudKit } from './fakeCloudKit';
import {
  createDevice,
  downloadReadings,
  joinValues,
  syncInOrder,
  waitForDeletion,
} from './testDevice';

let directory;

beforeEach(() => {
  directory = new MemoryDirectory();
  Object.entries(version1.cloudFiles).forEach(([id, content]) => directory.files.set(id, content));
});

function openDevice(storedValues) {
  const storage = createMemoryStorage(new Map(Object.entries(storedValues)));
  return createDevice(directory, { storage });
}

async function openAndSync(storedValues = {}) {
  const device = openDevice(storedValues);
  await syncInOrder(device);
  return device;
}

const getValues = (readings) => readings.map((reading) => reading.valueMgdl);
const getLastFile = () => JSON.parse([...directory.files.values()].at(-1));

describe('the upgrade from release 1.0', () => {
  test('reads the whole cloud once and uploads nothing', async () => {
    const readFile = jest.spyOn(directory, 'readFile');
    const { storage } = await openAndSync(version1.syncedDevice);
    await syncInOrder(createDevice(directory, { storage }));
    expect(readFile.mock.calls).toEqual([['v1-1'], ['v1-2'], ['v1-3']]);
  });

  test('restores the readings of a truncated download', async () => {
    const device = await openAndSync(version1.deviceAfterTruncatedRead);
    expect(getValues(device.getTimeline())).toEqual([101, 102, 103]);
  });

  test('uploads the readings that a compaction dropped', async () => {
    directory.files.delete('v1-1');
    await openAndSync(version1.syncedDevice);
    expect(getValues(await downloadReadings(directory))).toEqual([101, 102, 103]);
  });

  test.each([
    ['cloudErased', 'eraseFiles'],
    ['accountChanged', 'switchAccount'],
  ])('stays paused with status %s', async (status, directoryMethod) => {
    directory[directoryMethod]();
    expect((await openAndSync(version1.syncedDevice)).getSyncState().status).toBe(status);
  });
});

describe('purges that release 1.0 left queued', () => {
  let phone;

  beforeEach(async () => {
    phone = openDevice(version1.deviceWithQueuedPurges);
    await phone.syncEngine.setSyncEnabled(true);
    await phone.commitAndSync([
      buildReading({ id: 'new', valueMgdl: 90, takenAt: '2027-01-08T08:00:00Z' }),
    ]);
  });

  test('are held while new readings are uploaded', async () => {
    expect(phone.getSyncState()).toMatchObject({ status: 'purgesHeld', heldPurgeCount: 5 });
    expect(getValues(await downloadReadings(directory))).toEqual([90, 101, 102, 103]);
  });

  test('are sent once approved', async () => {
    await phone.syncEngine.sendHeldPurges();
    await syncInOrder(phone);
    expect(joinValues(directory.files).match(/"valueMgdl":\d+/g)).toEqual(['"valueMgdl":90']);
  });

  test('give way to the cloud copy once declined', async () => {
    await phone.syncEngine.discardHeldPurges();
    await syncInOrder(phone);
    expect(phone.getSyncState().status).toBe('upToDate');
    expect(getValues(phone.getTimeline())).toEqual([90, 101, 102, 103]);
  });

  test('are declared by a new deletion', async () => {
    await phone.dataDeletion.startDeletion();
    const { plan } = phone.dataDeletion.store.getState();
    expect(plan).toMatchObject({ readingCount: 1, heldPurgeCount: 5 });
  });
});

describe('beside a device on release 1.0', () => {
  test('uploads files in the frozen format', async () => {
    const frozenFile = JSON.parse(version1.cloudFiles['v1-3']);
    directory.eraseFiles();
    const phone = await openAndSync();
    await phone.commitAndSync(
      frozenFile.records.map((record) => ({ ...record, syncState: 'local' })),
    );
    expect(getLastFile()).toEqual(frozenFile);
  });

  test('keeps a field that its compaction stripped, and restores it to the cloud once', async () => {
    const reading = buildReading({ id: 'new' });
    const phone = await openAndSync();
    await phone.commitAndSync([{ ...reading, utcOffsetMinutes: 60 }]);
    directory.files.delete([...directory.files.keys()].at(-1));
    await directory.createFile(JSON.stringify({ version: 1, records: [reading] }));
    await syncInOrder(phone, phone, phone);
    expect(phone.logbook.getRecord(reading.id).utcOffsetMinutes).toBe(60);
    expect(joinValues(directory.files).match(/utcOffsetMinutes/g)).toHaveLength(1);
  });
});

describe('the frozen sync keys of release 1.1', () => {
  test('need no download or upload', async () => {
    const readFile = jest.spyOn(directory, 'readFile');
    await openAndSync({
      ...version1.syncedDevice,
      'tallydrop:sync:cursor': null,
      ...version2.syncKeys,
    });
    expect(readFile).not.toHaveBeenCalled();
    expect(Object.fromEntries(directory.files)).toEqual(version1.cloudFiles);
  });

  test('continue a CloudKit listing', async () => {
    const cloudKit = new FakeCloudKit();
    await cloudKit.createZone();
    await cloudKit.adapters.storage.setItem(...Object.entries(version2.cloudKitListing)[0]);
    expect(await cloudKit.createDirectory().listFiles()).toEqual([{ id: 'v1-1' }]);
  });

  test('resume a deletion', async () => {
    const phone = openDevice({ ...version1.syncedDevice, ...version2.deletionIntent });
    await phone.dataDeletion.resumeInterruptedDeletion();
    await waitForDeletion(phone);
    expect(getValues(await downloadReadings(directory))).toEqual([102]);
  });
});

describe('beside a device on a later release', () => {
  const reading = buildReading({ id: 'new', valueMgdl: 77 });

  test('an edit keeps an unknown field', async () => {
    await directory.createFile(
      JSON.stringify({ version: 1, records: [{ ...reading, ketones: 2 }] }),
    );
    const phone = await openAndSync();
    await phone.commands.editReading(reading, { note: 'edited' });
    await syncInOrder(phone);
    expect(getLastFile().records).toMatchObject([{ note: 'edited', ketones: 2 }]);
  });

  describe.each([
    ['file version', { version: 2, entries: [] }],
    ['enum value', { version: 1, records: [{ ...reading, timing: 'Exercise' }] }],
  ])('an unknown %s', (_, content) => {
    let phone;

    beforeEach(async () => {
      directory.files.set('newer', JSON.stringify(content));
      phone = await openAndSync();
    });

    test('keeps asking for an update', async () => {
      await syncInOrder(phone);
      expect(phone.getSyncState().status).toBe('updateRequired');
    });

    test('is read again at the next launch', async () => {
      // Stands for an update that can parse the same file.
      directory.files.set('newer', JSON.stringify({ version: 1, records: [reading] }));
      phone = createDevice(directory, { storage: phone.storage });
      await syncInOrder(phone);
      expect(phone.getSyncState().status).toBe('upToDate');
      expect(getValues(phone.getTimeline())).toContain(77);
    });
  });
});
