import { buildReading } from '../../test/support/buildReading';
import { openLogbook } from '../../test/support/createLogbook';
import { createStorageAdapters } from '../../test/support/memoryStorage';
import { SettingsRepository } from './settings';
import { initializeTypedReadingFlag } from './typedReadingFlag';

test.each([
  ['a new install', null, [], false],
  ['an upgrade with readings', null, [buildReading()], true],
  ['a later launch with only synced readings', false, [buildReading()], false],
])('hasTypedReading after %s', async (_name, storedFlag, readings, expectedFlag) => {
  const adapters = createStorageAdapters();
  const settings = new SettingsRepository(adapters);
  await settings.updateSettings({ hasTypedReading: storedFlag });
  const { logbook } = await openLogbook(adapters.storage);
  await logbook.commitRecords(() => readings);

  await initializeTypedReadingFlag({ adapters, logbook, settings });
  expect(settings.store.getState().hasTypedReading).toBe(expectedFlag);
});
