import { MemoryDirectory } from '../../../dev/cloud/memoryDirectory';
import { buildCopy, createImportDevice } from '../../../test/import/importDevice';
import { buildReading } from '../../../test/support/buildReading';
import { createLegacyStorage, serializeRecords } from '../../../test/logbook/fixtures';
import { toPurgedRecord } from '../../domain/versioning';

const METER_FILE = 'Date;Fasting\n2020-05-09;143\n2020-05-08;97';

test('an import of a lost month ends its notice', async () => {
  const phone = createImportDevice(undefined, { storage: createLegacyStorage('corrupt') });
  await phone.importFile(METER_FILE);
  expect(phone.logbook.store.getState().missingMonths).toEqual([]);
});

describe('Undo', () => {
  let phone;

  beforeEach(() => {
    phone = createImportDevice();
  });

  test('removes a reading that was edited since the import', async () => {
    const outcome = await phone.importFile(METER_FILE);
    await phone.commands.editReading(phone.getTimeline()[0], { valueMgdl: 134 });
    await phone.undoImport(outcome);
    expect(phone.getValues()).toEqual([]);
  });

  test('skips a reading that was deleted since the import', async () => {
    const outcome = await phone.importFile(METER_FILE);
    await phone.commands.deleteReading(phone.getTimeline()[0].id);
    expect(await phone.undoImport(outcome)).toMatchObject({
      operation: 'undo',
      storedCount: 1,
      failure: undefined,
    });
  });

  test('of a restore makes the next import ask again', async () => {
    const reading = buildReading();
    const copy = await buildCopy([reading]);
    await phone.commands.purgeRecords([reading.id]);
    await phone.undoImport(await phone.importFile(copy, { restoreDeleted: 0 }));
    await expect(phone.planFile(copy)).rejects.toMatchObject({
      question: { kind: 'restoreDeleted' },
    });
  });

  test('of a restore removes a reading that came from the cloud', async () => {
    const cloud = new MemoryDirectory();
    const reading = buildReading();
    await cloud.createFile(serializeRecords(reading));
    phone = createImportDevice(cloud);
    await phone.syncEngine.syncNow();
    await phone.commands.deleteReading(reading.id);
    await phone.undoImport(
      await phone.importFile(await buildCopy([reading]), { restoreDeleted: 0 }),
    );
    expect(phone.getValues()).toEqual([]);
  });

  test('of a restore counts as a deletion for a copy that was saved in between', async () => {
    const reading = buildReading();
    await phone.commands.purgeRecords([reading.id]);
    const outcome = await phone.importFile(await buildCopy([reading]), { restoreDeleted: 0 });
    const laterCopy = await buildCopy(phone.getTimeline());
    await phone.undoImport(outcome);
    await expect(phone.planFile(laterCopy)).rejects.toMatchObject({
      question: { kind: 'restoreDeleted' },
    });
  });

  test('of an edited reading counts as a deletion for a copy that was saved in between', async () => {
    const outcome = await phone.importFile(METER_FILE);
    await phone.commands.editReading(phone.getTimeline()[0], { valueMgdl: 134 });
    const laterCopy = await buildCopy(phone.getTimeline());
    await phone.undoImport(outcome);
    await expect(phone.planFile(laterCopy)).rejects.toMatchObject({
      question: { kind: 'restoreDeleted', count: 1 },
    });
  });

  test('of an edited copy that was uploaded lets it be imported again without a question', async () => {
    const copy = (await buildCopy([buildReading()])).replace(',112,mg', ',95,mg');
    const outcome = await phone.importFile(copy);
    await phone.syncEngine.syncNow();
    await phone.undoImport(outcome);
    expect((await phone.planFile(copy)).changes).toMatchObject([{ kind: 'add' }]);
  });

  test('of an edited copy lets it be imported again without a question', async () => {
    const copy = (await buildCopy([buildReading()])).replace(',112,mg', ',95,mg');
    await phone.undoImport(await phone.importFile(copy));
    expect((await phone.planFile(copy)).changes).toMatchObject([{ kind: 'add' }]);
  });
});

test('Undo removes a saved reading that was already purged in the cloud', async () => {
  const cloud = new MemoryDirectory();
  const reading = buildReading();
  const copy = await buildCopy([reading]);
  await cloud.createFile(serializeRecords(reading, toPurgedRecord(reading.id, reading.updatedAt)));
  const phone = createImportDevice(cloud);
  await phone.undoImport(await phone.importFile(copy));
  expect(phone.getValues()).toEqual([]);
});

test('a failed write stops the later batches', async () => {
  const phone = createImportDevice();
  const changes = Array.from({ length: 1001 }, () => ({ kind: 'add', reading: buildReading() }));
  jest.spyOn(phone.logbook, 'commitRecords').mockRejectedValueOnce(new Error('ENOSPC'));
  expect((await phone.commitPlan({ changes })).storedCount).toBe(0);
});

test('Undo of an import that was never uploaded supersedes the imported version', async () => {
  const phone = createImportDevice();
  const outcome = await phone.importFile(METER_FILE);
  await phone.undoImport(outcome);
  expect(phone.logbook.getRecord(outcome.storedChanges[0].reading.id)).toMatchObject({
    purged: true,
    updatedAt: '2027-01-08T12:00:00.000Z',
  });
});

test('the first progress of a copy has its total', async () => {
  const phone = createImportDevice();
  const onProgress = jest.fn();
  await phone.commitPlan(await phone.planFile(await buildCopy([buildReading()])), onProgress);
  expect(onProgress).toHaveBeenNthCalledWith(1, {
    operation: 'import',
    totalCount: 1,
    storedCount: 0,
  });
});
