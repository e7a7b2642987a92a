import { createStorageAdapters } from '../../test/support/memoryStorage';
import { TARGETS } from '../../test/support/periodFixtures';
import { SettingsRepository } from './settings';

const KEY = 'tallydrop:settings';
const CHOICES = { unitMode: 'mmol', largeText: true, syncEnabled: true };

function createAdapters(json) {
  const adapters = createStorageAdapters();
  adapters.storage.values.set(KEY, json);
  return adapters;
}

async function loadSettings(adapters) {
  const repository = new SettingsRepository(adapters);
  await repository.loadSettings();
  await repository.flushReplica();
  return repository.store.getState();
}

async function updateSettings(adapters, changes) {
  const repository = new SettingsRepository(adapters);
  await repository.updateSettings(changes);
  await repository.flushReplica();
  return JSON.parse(adapters.storage.values.get(KEY));
}

test('a first launch has automatic units and sync on', async () => {
  expect(await loadSettings(createStorageAdapters())).toEqual({
    unitMode: 'auto',
    largeText: false,
    lastTiming: 'BeforeMeal',
    syncEnabled: true,
    lastSyncAt: null,
    hasTypedReading: null,
    targets: null,
    reportPreferences: {},
    isResetNoticePending: false,
  });
});

describe.each([
  ['storage', 'replicaStorage'],
  ['replicaStorage', 'storage'],
])('settings in %s', (corruptName, intactName) => {
  test.each([
    ['lost', () => null],
    ['truncated', (json) => json.slice(0, -2)],
    ['corrupt in one value', (json) => json.replace('mmol', 'mmxl')],
    ['corrupt in one name', (json) => json.replace('syncEnabled', 'syncEnxbled')],
  ])('are repaired when %s', async (_name, corruptJson) => {
    const adapters = createStorageAdapters();
    await updateSettings(adapters, CHOICES);
    const { values } = adapters[corruptName];
    values.set(KEY, corruptJson(values.get(KEY)));
    expect(await loadSettings(adapters)).toMatchObject(CHOICES);
    adapters[intactName].values.clear();
    expect(await loadSettings(adapters)).toMatchObject({ ...CHOICES, isResetNoticePending: false });
  });
});

test('sync stays off after the primary storage is erased', async () => {
  const adapters = createStorageAdapters();
  await updateSettings(adapters, { syncEnabled: false });
  adapters.storage.values.clear();
  expect((await loadSettings(adapters)).syncEnabled).toBe(false);
});

test('settings without a valid copy switch sync off, with a notice that survives a restart', async () => {
  const adapters = createAdapters('{"version":1,"syncEn');
  await loadSettings(adapters);
  expect(await loadSettings(adapters)).toMatchObject({
    syncEnabled: false,
    isResetNoticePending: true,
  });
});

test('a new sync choice ends the reset notice', async () => {
  const document = await updateSettings(createAdapters('corrupt'), { syncEnabled: true });
  expect(document.isResetNoticePending).toBe(false);
});

test('an update after a failed read keeps the other stored settings', async () => {
  const adapters = createAdapters('{"version":1,"unitMode":"mmol"}');
  jest.spyOn(adapters.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  const repository = new SettingsRepository(adapters);
  await expect(repository.loadSettings()).rejects.toMatchObject({ code: 'unreadable' });
  await repository.updateSettings({ largeText: true });
  expect(await loadSettings(adapters)).toMatchObject({ unitMode: 'mmol', largeText: true });
});

test('an update keeps unknown fields and values', async () => {
  const laterFields = { reminderHour: 7, lastTiming: 'Snack' };
  const adapters = createAdapters(JSON.stringify({ version: 1, ...CHOICES, ...laterFields }));
  expect(await updateSettings(adapters, { largeText: false })).toMatchObject(laterFields);
});

test('an update of a nested setting keeps only its unknown fields', async () => {
  const reportPreferences = { patientName: 'Ann', clinic: 'North' };
  const adapters = createAdapters(JSON.stringify({ version: 1, ...CHOICES, reportPreferences }));
  const document = await updateSettings(adapters, { reportPreferences: {} });
  expect(document.reportPreferences).toEqual({ clinic: 'North' });
});

test('settings of a newer version are never overwritten', async () => {
  const adapters = createAdapters('{"version":2}');
  await expect(updateSettings(adapters, { largeText: true })).rejects.toMatchObject({
    code: 'newerVersion',
  });
  expect(adapters.storage.values.get(KEY)).toBe('{"version":2}');
});

test.each([
  ['storage', 'replicaStorage'],
  ['replicaStorage', 'storage'],
])('settings in %s are not overwritten after a failed read', async (unreadName, otherName) => {
  const adapters = createStorageAdapters();
  await updateSettings(adapters, CHOICES);
  adapters[otherName].values.set(KEY, '{"version":1,"syncEnabled":false}');
  jest.spyOn(adapters[unreadName], 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await loadSettings(adapters);
  expect(JSON.parse(adapters[unreadName].values.get(KEY))).toMatchObject(CHOICES);
});

test('removed targets are stored as null', async () => {
  const adapters = createStorageAdapters();
  await updateSettings(adapters, { targets: TARGETS });
  expect((await updateSettings(adapters, { targets: null })).targets).toBeNull();
});

test('complete settings load without waiting for a read of the replica', async () => {
  const adapters = createStorageAdapters();
  await updateSettings(adapters, CHOICES);
  const getItem = jest.spyOn(adapters.replicaStorage, 'getItem');
  await loadSettings(adapters);
  expect(getItem).not.toHaveBeenCalled();
});
