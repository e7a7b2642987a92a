import { millisecondsInDay } from 'date-fns/constants';
import { MemoryDirectory } from '../../../dev/cloud/memoryDirectory';
import { buildReading } from '../../../test/support/buildReading';
import {
  buildReadings,
  createDevice,
  joinValues,
  runBeforeNextCall,
  START_MS,
  syncInOrder,
} from '../../../test/sync/testDevice';
import { getReplicaStorage } from '../../../test/support/memoryStorage';
import { removeKeys, STORAGE_KEYS } from '../storage';

const reading = buildReading({ note: 'original' });

let nowMs;
let directory;
let phone;
let tablet;

beforeEach(async () => {
  nowMs = START_MS;
  directory = new MemoryDirectory();
  phone = createDevice(directory, { getNowMs: () => nowMs });
  tablet = createDevice(directory, { getNowMs: () => nowMs });
  await phone.commitAndSync([reading]);
  await tablet.syncEngine.syncNow();
});

test('a large sync yields to the event loop', async () => {
  await phone.logbook.commitRecords(() => buildReadings(1000));
  const onTimer = jest.fn();
  setTimeout(onTimer);
  await phone.syncEngine.syncNow();
  expect(onTimer).toHaveBeenCalled();
});

describe('after an import, while downloads fail', () => {
  beforeEach(async () => {
    await tablet.commitAndSync([buildReading()]);
    await phone.syncEngine.localState.metadata.updateTasks({ copyImportedAtMs: nowMs });
    jest.spyOn(directory, 'readFile').mockRejectedValue(new Error('Offline'));
  });

  test('a new reading is uploaded', async () => {
    await phone.commands.addReading(buildReading({ note: 'after the import' }));
    await syncInOrder(phone);
    expect(joinValues(directory.files)).toContain('after the import');
  });

  test('a deletion is uploaded', async () => {
    await phone.commands.deleteReading(reading.id);
    await syncInOrder(phone);
    expect(joinValues(directory.files)).toContain('"deleted":true');
  });
});

describe('merging', () => {
  test('delivers a reading that is uploaded after the other device last synced', async () => {
    await phone.commands.addReading(buildReading());
    nowMs += millisecondsInDay;
    await syncInOrder(tablet, phone, tablet);
    expect(tablet.getTimeline()).toHaveLength(2);
  });

  test('keeps the later of two concurrent edits on both devices', async () => {
    await phone.commands.editReading(reading, { note: 'earlier' });
    nowMs += 1;
    await tablet.commands.editReading(reading, { note: 'later' });
    await syncInOrder(phone, tablet, phone);
    expect(phone.getTimeline()).toMatchObject([{ note: 'later', syncState: 'synced' }]);
    expect(tablet.getTimeline()).toEqual(phone.getTimeline());
  });

  test('marks the local version as a conflict when a pulled version loses', async () => {
    const olderVersion = { ...reading, updatedAt: '2020-01-01T00:00:00.000Z' };
    await directory.createFile(JSON.stringify({ version: 1, records: [olderVersion] }));
    directory.isFull = true;
    await syncInOrder(phone);
    expect(phone.getTimeline()).toEqual([{ ...reading, syncState: 'conflict' }]);
  });

  test('keeps an edit made during a push queued', async () => {
    await phone.commands.editReading(reading, { note: 'sent' });
    runBeforeNextCall(directory, 'createFile', async () => {
      await phone.commands.editReading(reading, { note: 'unsent' });
      // The pull after the push would queue the edit again, as a conflict.
      jest.spyOn(directory, 'listFiles').mockRejectedValue(new Error('Offline'));
    });
    await syncInOrder(phone);
    expect(phone.getTimeline()).toMatchObject([{ note: 'unsent', syncState: 'local' }]);
  });
});

describe('cursor', () => {
  describe('when pulled records cannot be stored', () => {
    beforeEach(async () => {
      await phone.commitAndSync([buildReading()]);
      jest.spyOn(tablet.storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
      await syncInOrder(tablet);
    });

    test('has status storageFailed', () => {
      expect(tablet.getSyncState().status).toBe('storageFailed');
    });

    test('stores them in the next run without a download', async () => {
      const readFile = jest.spyOn(directory, 'readFile');
      await syncInOrder(tablet);
      expect(tablet.getTimeline()).toHaveLength(2);
      expect(readFile).not.toHaveBeenCalled();
    });

    test('is up to date after the next run', async () => {
      await syncInOrder(tablet);
      expect(tablet.getSyncState().status).toBe('upToDate');
    });

    test('downloads them again after a restart', async () => {
      const restartedTablet = createDevice(directory, { storage: tablet.storage });
      await syncInOrder(restartedTablet);
      expect(restartedTablet.getTimeline()).toHaveLength(2);
    });
  });

  test('lets the cloud restore a month that is corrupt in both copies', async () => {
    await phone.logbook.flushReplica();
    for (const copy of [phone.storage, getReplicaStorage(phone.storage)]) {
      await copy.setItem(`${STORAGE_KEYS.partitionPrefix}2027-01`, '{');
    }
    const restartedPhone = createDevice(directory, { storage: phone.storage });
    await syncInOrder(restartedPhone);
    expect(restartedPhone.getTimeline()).toMatchObject([{ id: reading.id }]);
  });
});

describe('full pull', () => {
  test('uploads what an erased and refilled cloud lacks', async () => {
    directory.eraseFiles();
    await createDevice(directory).commitAndSync([buildReading()]);
    await syncInOrder(phone);
    expect(joinValues(directory.files)).toContain(reading.id);
  });

  test('keeps the conflict state of a reading that an erased cloud lacks', async () => {
    await phone.logbook.commitRecords(() => [{ ...reading, syncState: 'conflict' }]);
    directory.eraseFiles();
    await createDevice(directory).commitAndSync([buildReading()]);
    directory.isFull = true;
    await syncInOrder(phone);
    expect(phone.logbook.getRecord(reading.id).syncState).toBe('conflict');
  });

  test('uploads nothing when later pages hold the remaining records', async () => {
    await phone.commitAndSync(buildReadings(4400));
    await removeKeys(phone.storage, 'tallydrop:sync:');
    phone = createDevice(directory, { storage: phone.storage });
    const createFile = jest.spyOn(directory, 'createFile');
    await syncInOrder(phone);
    expect(phone.getSyncState()).toMatchObject({ status: 'upToDate', pendingCount: 0 });
    expect(createFile).not.toHaveBeenCalled();
  });
});

describe('tombstones', () => {
  beforeEach(async () => {
    await phone.commands.deleteReading(reading.id);
    await syncInOrder(phone);
    nowMs += 30 * millisecondsInDay;
  });

  test('leave no value on the device or in the cloud after 30 days', async () => {
    await syncInOrder(phone);
    expect(joinValues(phone.storage.values)).not.toContain('valueMgdl');
    expect(joinValues(directory.files)).not.toMatch(/valueMgdl|original/);
  });

  test('are erased from the cloud after a restart that follows a failed compaction', async () => {
    jest.spyOn(directory, 'removeFile').mockRejectedValueOnce(new Error('Connection reset'));
    await syncInOrder(phone);
    expect(joinValues(directory.files)).toContain('valueMgdl');
    await syncInOrder(createDevice(directory, { storage: phone.storage }));
    expect(joinValues(directory.files)).not.toContain('valueMgdl');
  });

  test('are purged by the next sync when they arrive already expired', async () => {
    const records = [buildReading({ deleted: true })];
    await directory.createFile(JSON.stringify({ version: 1, records }));
    await syncInOrder(phone, phone);
    expect(joinValues(directory.files)).not.toContain('valueMgdl');
  });

  test('are purged when they arrive expired beside a live reading', async () => {
    const tombstone = buildReading({ deleted: true });
    await directory.createFile(
      JSON.stringify({ version: 1, records: [tombstone, buildReading()] }),
    );
    await syncInOrder(phone, phone);
    expect(phone.logbook.getRecord(tombstone.id)).toMatchObject({ purged: true });
  });

  test('are purged although storage refuses to write the sync state', async () => {
    const { setItem } = phone.storage;
    phone.storage.setItem = (key, value) =>
      key.startsWith('tallydrop:sync:') ? Promise.reject(new Error('ENOSPC')) : setItem(key, value);
    await syncInOrder(phone);
    expect(phone.logbook.getRecord(reading.id)).toMatchObject({ purged: true });
  });

  test('are erased without rewriting unrelated files', async () => {
    await directory.createFile(JSON.stringify({ version: 1, records: buildReadings(200) }));
    const unrelatedFileId = [...directory.files.keys()].at(-1);
    await syncInOrder(phone);
    expect(directory.files.has(unrelatedFileId)).toBe(true);
  });

  test('still delete the reading on a device that returns after the purge', async () => {
    await syncInOrder(phone, tablet, phone);
    expect([...phone.getTimeline(), ...tablet.getTimeline()]).toEqual([]);
  });
});
