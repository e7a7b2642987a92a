import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { loadInterruptedProgress } from '../../src/services/import/importJournal';
import { buildReading } from '../support/buildReading';
import { createMemoryStorage } from '../support/memoryStorage';
import { createImportDevice, readFixture } from './importDevice';
import { buildMeterFile } from './sampleFiles';

const OWN_READING = buildReading({
  valueMgdl: 80.4,
  takenAt: '2024-12-31T18:00:30.000Z',
  timing: 'Bedtime',
});

/** Hands the write of November to `interceptWrite`. December has 247 of a meter file's rows. */
function createFaultyDevice(interceptWrite) {
  const storage = createMemoryStorage();
  const setItem = (key, value) =>
    key.endsWith('readings:2024-11') ? interceptWrite() : storage.setItem(key, value);
  return createImportDevice(undefined, { storage: { ...storage, setItem } });
}

async function restartDevice({ adapters: { storage } }) {
  const device = createImportDevice(undefined, { storage: createMemoryStorage(storage.values) });
  await device.logbook.loadRecords();
  return device;
}

test('an imported reading has the source of this device', async () => {
  const device = createImportDevice();
  await device.importFile(buildMeterFile(1));
  expect(device.getTimeline()).toMatchObject([{ source: 'tablet' }]);
});

test('a reading with the same minute and whole value is a duplicate, whatever its timing', async () => {
  const device = createImportDevice();
  await device.commitAndSync([OWN_READING]);
  await device.importFile(buildMeterFile(3));
  expect(device.getValues()).toEqual([80.4, 81, 82]);
});

test('progress is reported before each batch', async () => {
  const device = createImportDevice();
  const counts = [];
  await device.commitPlan(await device.planFile(buildMeterFile(2100)), ({ storedCount }) =>
    counts.push(storedCount),
  );
  expect(counts).toEqual([0, 1000, 2000]);
});

describe.each([
  ['a meter file', buildMeterFile(4)],
  ['a saved copy', readFixture('copy-v1')],
])('Undo of %s', (_name, text) => {
  test('removes exactly what was added, on every device', async () => {
    const cloud = new MemoryDirectory();
    const [phone, tablet] = [createImportDevice(cloud), createImportDevice(cloud)];
    await phone.commitAndSync([OWN_READING]);
    const outcome = await phone.importFile(text);
    for (const device of [phone, tablet]) await device.syncEngine.syncNow();
    expect(tablet.getValues()).toHaveLength(4);
    await phone.undoImport(outcome);
    for (const device of [phone, tablet]) await device.syncEngine.syncNow();
    expect([phone.getValues(), tablet.getValues()]).toEqual([[80.4], [80.4]]);
  });

  test('lasts through a restart with sync off', async () => {
    const device = createImportDevice();
    await device.syncEngine.setSyncEnabled(false);
    await device.undoImport(await device.importFile(text));
    await device.logbook.flushReplica();
    expect((await restartDevice(device)).getValues()).toEqual([]);
  });

  test('lets the file be imported again without a question', async () => {
    const device = createImportDevice();
    const { storedCount } = await device.undoImport(await device.importFile(text));
    await device.undoImport(await device.importFile(text));
    await device.importFile(text);
    expect(device.getValues()).toHaveLength(storedCount);
  });
});

describe('after a full disk', () => {
  const text = buildMeterFile(300);
  const failWrite = () => Promise.reject(new Error('ENOSPC'));

  test('the outcome counts what was stored', async () => {
    expect(await createFaultyDevice(failWrite).importFile(text)).toMatchObject({
      storedCount: 247,
      totalCount: 300,
      failure: { error: expect.any(Error) },
    });
  });

  test('importing again adds the rest', async () => {
    const device = createFaultyDevice(failWrite);
    await device.importFile(text);
    expect((await (await restartDevice(device)).importFile(text)).storedCount).toBe(53);
  });
});

test('after a kill, the next launch knows how many were stored', async () => {
  const killedDevice = await new Promise((resolve) => {
    const device = createFaultyDevice(() => new Promise(() => resolve(device)));
    void device.importFile(buildMeterFile(300));
  });
  const { adapters, logbook } = await restartDevice(killedDevice);
  expect(await loadInterruptedProgress(adapters, logbook)).toEqual({
    operation: 'import',
    storedCount: 247,
    totalCount: 300,
  });
});

test.each([
  ['live', false],
  ['deleted', true],
])('a journal of format version 1 counts a stored %s reading', async (tag, deleted) => {
  const device = createImportDevice();
  await device.logbook.commitRecords(() => [{ ...OWN_READING, deleted }]);
  const journal = {
    version: 1,
    operation: 'undo',
    totalCount: 9,
    storedCount: 4,
    pendingVersions: [[OWN_READING.id, `${OWN_READING.updatedAt} ${tag}`]],
  };
  await device.adapters.storage.setItem('tallydrop:import:progress', JSON.stringify(journal));
  expect((await loadInterruptedProgress(device.adapters, device.logbook)).storedCount).toBe(5);
});

test('a finished import leaves no interruption to report', async () => {
  const { adapters, logbook, importFile } = createImportDevice();
  await importFile(buildMeterFile(3));
  expect(await loadInterruptedProgress(adapters, logbook)).toBeUndefined();
});
