import { MemoryDirectory } from '../../../dev/cloud/memoryDirectory';
import { OLD_KEY, oldReadings, rejectCall, serializeRecords } from '../../../test/logbook/fixtures';
import { buildReading } from '../../../test/support/buildReading';
import { getReplicaStorage } from '../../../test/support/memoryStorage';
import {
  breakMonth,
  createDevice,
  downloadReadings,
  joinValues,
  runBeforeNextCall,
  syncInOrder,
} from '../../../test/sync/testDevice';

const reading = buildReading({ note: 'private' });

let directory;
let phone;

beforeEach(async () => {
  directory = new MemoryDirectory();
  phone = createDevice(directory);
  await phone.commitAndSync([reading, ...oldReadings]);
  await phone.logbook.flushReplica();
});

function restartPhone() {
  phone = createDevice(directory, { storage: phone.storage });
}

async function mergeWithCloud() {
  await phone.syncEngine.mergeWithCloud(await phone.syncEngine.previewCloud());
  await syncInOrder(phone);
}

describe('a merge', () => {
  test('has no preview while a download fails', async () => {
    jest.spyOn(directory, 'readFile').mockImplementation(rejectCall);
    await expect(phone.syncEngine.previewCloud()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('has no preview when the account changes during the download', async () => {
    runBeforeNextCall(directory, 'listFiles', () => {
      directory.switchAccount();
      return directory.createFile(serializeRecords(buildReading()));
    });
    await expect(phone.syncEngine.previewCloud()).rejects.toMatchObject({ code: 'accountChanged' });
  });

  test('with the erased cloud of the same account uploads the deletions', async () => {
    await phone.commands.deleteReading(reading.id);
    directory.eraseFiles();
    await mergeWithCloud();
    expect(joinValues(directory.files)).toContain('"deleted":true');
  });

  test('with another account is refused while a month is unreadable', async () => {
    breakMonth(phone.storage, '2020-05');
    restartPhone();
    directory.switchAccount();
    await expect(mergeWithCloud()).rejects.toMatchObject({ code: 'unreadable' });
  });

  test('with an erased cloud uploads an unreadable month once it loads', async () => {
    const restoreReads = breakMonth(phone.storage, '2020-05');
    restartPhone();
    directory.eraseFiles();
    await mergeWithCloud();
    restoreReads();
    await syncInOrder(phone);
    expect(await downloadReadings(directory)).toHaveLength(4);
  });
});

test('a lost month that the cloud restores is no longer missing', async () => {
  for (const copy of [phone.storage, getReplicaStorage(phone.storage)])
    copy.values.set(OLD_KEY, '{');
  restartPhone();
  await syncInOrder(phone);
  expect(phone.logbook.store.getState().missingMonths).toEqual([]);
});

test('a file of which one month was not stored is read again after a restart', async () => {
  phone = createDevice(directory);
  const restoreReads = breakMonth(phone.storage, '2020-05');
  await syncInOrder(phone);
  restoreReads();
  restartPhone();
  await syncInOrder(phone);
  expect(phone.getTimeline()).toHaveLength(4);
});

test('a synced reading gains the offset that only its cloud copy has', async () => {
  await directory.createFile(serializeRecords({ ...reading, utcOffsetMinutes: 330 }));
  await syncInOrder(phone);
  expect(phone.logbook.getRecord(reading.id).utcOffsetMinutes).toBe(330);
});

test('a removed reading is no longer counted as pending', async () => {
  await phone.commands.editReading(reading, { note: 'edited' });
  await phone.syncEngine.localState.removeRecords([reading.id]);
  expect(phone.getSyncState().pendingCount).toBe(0);
});

test('a cursor of release 1.0 without files does not make an empty cloud look erased', async () => {
  phone = createDevice(new MemoryDirectory());
  await phone.storage.setItem('tallydrop:sync:cursor', '{"version":1,"files":[]}');
  await syncInOrder(phone);
  expect(phone.getSyncState().status).toBe('upToDate');
});

test('an upload of which only a part is read back is completed by the next run', async () => {
  jest
    .spyOn(directory, 'createFile')
    .mockImplementationOnce((content) =>
      directory.createFile(serializeRecords(JSON.parse(content).records[0])),
    );
  await phone.commitAndSync([buildReading(), buildReading()]);
  await syncInOrder(phone);
  expect(await downloadReadings(directory)).toHaveLength(6);
});

describe('a purge', () => {
  beforeEach(() => phone.commands.purgeRecords([reading.id]));

  test('that is held is not counted as pending', async () => {
    await phone.syncEngine.localState.metadata.updateTasks({ arePurgesHeld: true });
    await syncInOrder(phone);
    expect(phone.getSyncState()).toMatchObject({ pendingCount: 0, heldPurgeCount: 1 });
  });

  test('that is not held is not discarded', async () => {
    await phone.syncEngine.discardHeldPurges();
    expect(phone.logbook.getRecord(reading.id)).toMatchObject({ purged: true });
  });

  test('that is uploaded with a new reading erases only its own content', async () => {
    await phone.commitAndSync([buildReading()]);
    expect(joinValues(directory.files)).not.toContain('private');
    expect(await downloadReadings(directory)).toHaveLength(4);
  });

  test('is no failure when another device erases the content first', async () => {
    const [contentFileId] = directory.files.keys();
    jest.spyOn(directory, 'readFile').mockImplementation(async (id) => {
      if (id !== contentFileId) return directory.files.get(id);
      await directory.createFile(serializeRecords(...oldReadings));
      await directory.removeFile(id);
      return rejectCall();
    });
    await syncInOrder(phone);
    expect(phone.getSyncState().status).toBe('upToDate');
  });

  test('that was uploaded without its erasure is completed by a new device', async () => {
    await directory.createFile(serializeRecords(phone.logbook.getRecord(reading.id)));
    await syncInOrder(createDevice(directory));
    expect(joinValues(directory.files)).not.toContain('private');
  });

  test('leaves no erasure due after one run', async () => {
    await syncInOrder(phone);
    expect(phone.syncEngine.localState.metadata.getTasks().isErasureDue).toBe(false);
  });
  //BLANK
  test('erases content that a stale device uploads later', async () => {
    await syncInOrder(phone, phone);
    await directory.createFile(serializeRecords(reading, buildReading()));
    await syncInOrder(phone);
    expect(joinValues(directory.files)).not.toContain('private');
  });

  describe.each([
    ['a file that was read before', () => [...directory.files.keys()][0]],
    ['a new file', () => 'new'],
  ])('whose content is in %s that cannot be downloaded', (_name, getFileId) => {
    beforeEach(async () => {
      const failingId = getFileId();
      directory.files.set(failingId, serializeRecords(reading, ...oldReadings));
      jest
        .spyOn(directory, 'readFile')
        .mockImplementation(async (id) =>
          id === failingId ? rejectCall() : directory.files.get(id),
        );
      await syncInOrder(phone);
    });

    test('is not reported as finished', () => {
      expect(phone.getSyncState().status).toBe('cloudUnreadable');
      expect(phone.syncEngine.localState.metadata.getTasks().isErasureDue).toBe(true);
    });

    test('finishes once the download succeeds', async () => {
      directory.readFile.mockRestore();
      await syncInOrder(phone);
      expect(joinValues(directory.files)).not.toContain('private');
    });
  });
});
