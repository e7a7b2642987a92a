import { SettingsRepository } from '../../src/services/settings';
// Frozen: every later release must open this file as it is.
import fixture from '../fixtures/storage-v1.json';
import { openLogbook } from '../support/createLogbook';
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
