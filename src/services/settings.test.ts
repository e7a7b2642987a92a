import { createMemoryStorage } from '../../test/support/memoryStorage';
import { SettingsRepository } from './settings';
import { STORAGE_KEYS } from './storage';

function createRepository(json) {
  const storage = createMemoryStorage(new Map([[STORAGE_KEYS.settings, json]]));
  return { storage, repository: new SettingsRepository(storage) };
}

test('a first launch has automatic units and sync on', async () => {
  const { repository } = createRepository(null);
  await repository.loadSettings();
  expect(repository.store.getState()).toEqual({
    unitMode: 'auto',
    largeText: false,
    lastTiming: 'BeforeMeal',
    syncEnabled: true,
    lastSyncAt: null,
    hasTypedReading: null,
    targets: null,
    reportPreferences: {},
  });
});

test('corrupt settings leave sync off', async () => {
  const { repository } = createRepository('{"version":1,"syncEn');
  await repository.loadSettings();
  expect(repository.store.getState().syncEnabled).toBe(false);
});

test('an update after a failed read keeps the other stored settings', async () => {
  const { storage, repository } = createRepository('{"version":1,"unitMode":"mmol"}');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await expect(repository.loadSettings()).rejects.toThrow('I/O error');
  await repository.updateSettings({ largeText: true });
  expect(JSON.parse(storage.values.get(STORAGE_KEYS.settings))).toMatchObject({
    unitMode: 'mmol',
    largeText: true,
  });
});

test('settings of a newer version are never overwritten', async () => {
  const { storage, repository } = createRepository('{"version":2}');
  await expect(repository.updateSettings({ largeText: true })).rejects.toMatchObject({
    code: 'newerVersion',
  });
  expect(storage.values.get(STORAGE_KEYS.settings)).toBe('{"version":2}');
});
