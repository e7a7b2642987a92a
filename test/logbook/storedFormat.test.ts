import { SettingsRepository } from '../../src/services/settings';
// Frozen: every later release must open these two files as they are.
import release11Fixture from '../fixtures/storage-release-1.1.json';
import fixture from '../fixtures/storage-v1.json';
import { createLogbookWithAdapters, openLogbook } from '../support/createLogbook';
import { createMemoryStorage, createStorageAdapters } from '../support/memoryStorage';

function createVersion1Storage() {
  return createMemoryStorage(new Map(Object.entries(fixture)));
}

test('every version 1 record opens with all of its fields', async () => {
  const { logbook } = await openLogbook(createVersion1Storage());
  const expectedRecords = ['2026-12', '2027-01'].flatMap(
    (month) => JSON.parse(fixture[`tallydrop:readings:${month}`]).records,
  );
  expect(expectedRecords.map(({ id }) => logbook.getRecord(id))).toMatchObject(expectedRecords);
});

test('version 1 readings are shown with no notice', async () => {
  const { getState } = await openLogbook(createVersion1Storage());
  expect(getState()).toMatchObject({
    timeline: [{ valueMgdl: 600 }, { valueMgdl: 199.8 }, { valueMgdl: 19.8 }],
    loadFailure: undefined,
    hasCorruptData: false,
  });
});

test('version 1 settings open whole', async () => {
  const settings = new SettingsRepository(createStorageAdapters(createVersion1Storage()));
  await settings.loadSettings();
  expect(settings.store.getState()).toMatchObject({
    unitMode: 'mmol',
    largeText: true,
    lastTiming: 'AfterMeal',
    syncEnabled: true,
    lastSyncAt: '2027-01-07T12:00:00.000Z',
  });
});

describe.each([
  ['both copies', release11Fixture],
  ['the primary copy', { ...release11Fixture, replica: {} }],
  ['the replica', { ...release11Fixture, primary: {} }],
])('from %s of release 1.1', (_name, { primary, replica }) => {
  const createAdapters = () => ({
    storage: createMemoryStorage(new Map(Object.entries(primary))),
    replicaStorage: createMemoryStorage(new Map(Object.entries(replica))),
  });

  test('every record opens with all of its fields', async () => {
    const { logbook } = createLogbookWithAdapters(createAdapters());
    await logbook.loadRecords();
    const expectedRecords = ['2026-12', '2027-01', '0000-purged-0'].flatMap(
      (partition) =>
        JSON.parse(release11Fixture.primary[`tallydrop:readings:${partition}`]).records,
    );
    expect(expectedRecords.map(({ id }) => logbook.getRecord(id))).toEqual(expectedRecords);
  });

  test('November stays marked as incomplete', async () => {
    const { logbook, getState } = createLogbookWithAdapters(createAdapters());
    await logbook.loadRecords();
    expect(getState().missingMonths).toMatchObject([
      { startMs: Date.parse('2026-11-01T00:00Z'), reason: 'corrupt' },
    ]);
  });

  test('the settings open whole', async () => {
    const settings = new SettingsRepository(createAdapters());
    await settings.loadSettings();
    expect(settings.store.getState()).toMatchObject({
      unitMode: 'mmol',
      syncEnabled: false,
      hasTypedReading: true,
      targets: { lowerMgdl: 80, preprandialUpperMgdl: 130, postprandialUpperMgdl: 180 },
      reportPreferences: { patientName: 'Zoë Example' },
      isResetNoticePending: false,
    });
  });
});
