import { openLogbook } from '../support/createLogbook';
import { joinStoredValues } from '../support/memoryStorage';
import {
  buildBackDatedReading,
  createLegacyStorage,
  getQuarantinedTexts,
  OLD_KEY,
  OLD_MONTH,
  oldReadings,
  serializeRecords,
} from './fixtures';

const readOldMonth = (storage) => JSON.parse(storage.values.get(OLD_KEY));

describe('an unknown field', () => {
  const reading = { ...oldReadings[1], meal: { carbGrams: 45 } };

  test('of a reading survives an edit, a deletion and an undo', async () => {
    const storage = createLegacyStorage(serializeRecords(reading));
    const { commands } = await openLogbook(storage);
    await commands.editReading(reading, { valueMgdl: 95 });
    await commands.restoreReading(await commands.deleteReading(reading.id));
    expect(readOldMonth(storage).records).toMatchObject([
      { valueMgdl: 95, deleted: false, meal: { carbGrams: 45 } },
    ]);
  });

  test('of a reading does not survive a purge', async () => {
    const storage = createLegacyStorage(serializeRecords(reading));
    await (await openLogbook(storage)).commands.purgeRecords([reading.id]);
    expect(joinStoredValues(storage)).not.toContain('carbGrams');
  });

  test('of a month survives a save and a repair from the replica', async () => {
    const storage = createLegacyStorage(
      JSON.stringify({ version: 1, label: 'Trip', records: oldReadings }),
    );
    const { logbook, commands } = await openLogbook(storage);
    await commands.addReading(buildBackDatedReading());
    await logbook.flushReplica();
    storage.values.clear();
    await openLogbook(storage);
    expect(readOldMonth(storage)).toMatchObject({ label: 'Trip', readingCount: 4 });
  });
});

describe.each([{ timing: 'Snack' }, { source: 'meter' }])('a reading with %j', (newerValue) => {
  const newerEntry = { ...oldReadings[0], ...newerValue };
  const createStorage = () => createLegacyStorage(serializeRecords(newerEntry, oldReadings[1]));

  test('asks for an update instead of being quarantined', async () => {
    const storage = createStorage();
    const { getState } = await openLogbook(storage);
    expect(getState().missingMonths).toEqual([{ ...OLD_MONTH, reason: 'newerVersion' }]);
    expect(getQuarantinedTexts(storage)).toEqual([]);
  });

  test('stays among the records of its month after a save', async () => {
    const storage = createStorage();
    await (await openLogbook(storage)).commands.addReading(buildBackDatedReading());
    expect(readOldMonth(storage).records).toContainEqual(newerEntry);
  });

  test('is erased by a later purge of its id', async () => {
    const storage = createStorage();
    const { commands, getState } = await openLogbook(storage);
    await commands.purgeRecords([newerEntry.id]);
    expect(joinStoredValues(storage)).not.toContain('Pasta');
    expect(getState().missingMonths).toEqual([]);
  });
});

test('a month of a newer version refuses writes', async () => {
  const storage = createLegacyStorage('{"version":2}');
  const { commands } = await openLogbook(storage);
  await expect(commands.addReading(buildBackDatedReading())).rejects.toMatchObject({
    code: 'newerVersion',
  });
  expect(storage.values.get(OLD_KEY)).toBe('{"version":2}');
});
