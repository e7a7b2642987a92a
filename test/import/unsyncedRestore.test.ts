import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { buildReading } from '../support/buildReading';
import { syncInOrder } from '../sync/testDevice';
import { buildCopy, createImportDevice } from './importDevice';
import { buildMeterFile } from './sampleFiles';

const NEWER = buildReading({ valueMgdl: 141, takenAt: '2027-01-07T07:30:00.000Z' });
const OLDER = buildReading({ valueMgdl: 102, takenAt: '2027-01-06T07:10:00.000Z' });
const IMPORT_TIME = '2027-01-09T12:00:00Z';
let copy, cloud, oldPhone, newPhone;

beforeEach(async () => {
  copy = await buildCopy([NEWER, OLDER]);
  cloud = new MemoryDirectory();
  oldPhone = createImportDevice(cloud);
  await oldPhone.commitAndSync([NEWER, OLDER]);
  newPhone = createImportDevice(cloud, { now: IMPORT_TIME });
});

async function importWithSyncOff(text) {
  await newPhone.syncEngine.setSyncEnabled(false);
  return newPhone.importFile(text);
}

async function enableSync() {
  await newPhone.syncEngine.setSyncEnabled(true);
  await syncInOrder(newPhone, oldPhone);
}

async function deleteAllOnOldPhone(purgedAtMs?) {
  await oldPhone.commands.purgeRecords([NEWER.id, OLDER.id], purgedAtMs);
  await syncInOrder(oldPhone);
}

describe('Undo of a copy that was imported before the first sync', () => {
  test('keeps what the cloud already held, after that sync', async () => {
    const outcome = await importWithSyncOff(copy);
    await enableSync();
    await newPhone.undoImport(outcome);
    await syncInOrder(newPhone, oldPhone);
    expect(oldPhone.getValues()).toEqual([141, 102]);
  });

  test('keeps a newer edit that the sync brought', async () => {
    await oldPhone.commands.editReading(NEWER, { valueMgdl: 95 });
    await syncInOrder(oldPhone);
    const outcome = await importWithSyncOff(copy);
    await enableSync();
    await newPhone.undoImport(outcome);
    expect(newPhone.getValues()).toContain(95);
  });

  test('removes from the cloud what only the copy held', async () => {
    const outcome = await importWithSyncOff(await buildCopy([buildReading({ valueMgdl: 77 })]));
    await enableSync();
    await newPhone.undoImport(outcome);
    await syncInOrder(newPhone, oldPhone);
    expect(oldPhone.getValues()).toEqual([141, 102]);
  });

  test('removes what the cloud held only as purges', async () => {
    await deleteAllOnOldPhone();
    const outcome = await importWithSyncOff(copy);
    await enableSync();
    await newPhone.undoImport(outcome);
    expect(newPhone.getValues()).toEqual([]);
  });

  test('does not delete the cloud version of a row that was edited in the file', async () => {
    await newPhone.undoImport(await importWithSyncOff(copy.replace(',141,mg', ',95,mg')));
    await enableSync();
    expect(oldPhone.getValues()).toEqual([141, 102]);
  });

  test('does not delete the cloud version of a reading that was edited after the import', async () => {
    const outcome = await importWithSyncOff(copy);
    await newPhone.commands.editReading(NEWER, { valueMgdl: 95 });
    await newPhone.undoImport(outcome);
    await enableSync();
    expect(oldPhone.getValues()).toEqual([141, 102]);
  });
});

describe('a copy that was imported before the first sync', () => {
  test('survives an earlier Delete all on every device, also after a restart', async () => {
    await deleteAllOnOldPhone();
    await importWithSyncOff(copy);
    newPhone = createImportDevice(cloud, { now: IMPORT_TIME, storage: newPhone.adapters.storage });
    await enableSync();
    expect(newPhone.getValues()).toEqual([141, 102]);
    expect(oldPhone.getValues()).toEqual([141, 102]);
  });

  test('survives an earlier Delete all when a row was added to it', async () => {
    await deleteAllOnOldPhone();
    await importWithSyncOff(`${copy}\r\n2027-01-05,22:15,130,mg/dL,Bedtime`);
    await enableSync();
    expect(newPhone.getValues()).toEqual([141, 102, 130]);
  });

  test('survives an earlier Delete all that the first download misses', async () => {
    await deleteAllOnOldPhone();
    await importWithSyncOff(copy);
    const readFile = jest.spyOn(cloud, 'readFile').mockRejectedValue(new Error('Offline'));
    await enableSync();
    readFile.mockRestore();
    await syncInOrder(newPhone);
    expect(newPhone.getValues()).toEqual([141, 102]);
  });

  test('does not delay a newer reading while a download fails', async () => {
    await importWithSyncOff(copy);
    const readFile = jest.spyOn(cloud, 'readFile').mockRejectedValue(new Error('Offline'));
    await newPhone.syncEngine.setSyncEnabled(true);
    await newPhone.commitAndSync([
      buildReading({ valueMgdl: 77, takenAt: '2027-01-09T12:01:00Z' }),
    ]);
    readFile.mockRestore();
    await syncInOrder(oldPhone);
    expect(oldPhone.getValues()).toEqual([77, 141, 102]);
  });

  test('yields to a later Delete all', async () => {
    await importWithSyncOff(copy);
    await deleteAllOnOldPhone(Date.parse('2027-01-10T12:00:00Z'));
    await enableSync();
    expect(newPhone.getValues()).toEqual([]);
  });

  test('yields to the deletion of a single reading', async () => {
    await oldPhone.commands.deleteReading(NEWER.id);
    await syncInOrder(oldPhone);
    await importWithSyncOff(copy);
    await enableSync();
    expect(newPhone.getValues()).toEqual([102]);
  });

  test('has no precedence after that sync', async () => {
    await importWithSyncOff(copy);
    await enableSync();
    await deleteAllOnOldPhone();
    await newPhone.commitAndSync([NEWER]);
    expect(newPhone.getValues()).toEqual([]);
  });
});

test('a meter file adds nothing that the first download is about to bring', async () => {
  await oldPhone.importFile(buildMeterFile(3));
  await syncInOrder(oldPhone);
  await newPhone.settings.loadSettings();
  expect(await newPhone.planFile(buildMeterFile(3))).toMatchObject({
    changes: [],
    existingCount: 3,
  });
});

test('Undo of a meter file does not protect a reading from an earlier Delete all', async () => {
  await deleteAllOnOldPhone();
  await newPhone.logbook.commitRecords(() => [NEWER]);
  await newPhone.undoImport(await importWithSyncOff(buildMeterFile(1)));
  await enableSync();
  expect(newPhone.getValues()).toEqual([]);
});
