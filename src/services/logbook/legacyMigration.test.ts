import {
  createLegacyStorage,
  OLD_KEY,
  OLD_MONTH,
  oldReadings,
  rejectCall,
  serializeRecords,
} from '../../../test/logbook/fixtures';
import { openLogbook } from '../../../test/support/createLogbook';
import { createMemoryStorage } from '../../../test/support/memoryStorage';

const QUARANTINE_KEY = 'tallydrop:quarantine:2020-05:1';

test.each([
  [{ syncState: 'synced' }, false],
  [{ syncState: 'local' }, true],
  [{ syncState: 'synced', deleted: true }, true],
])(
  'unsalvageable text of a month that gained a record with %j is a loss: %s',
  async (fields, isExpected) => {
    const storage = createLegacyStorage(
      serializeRecords(oldReadings[0], { ...oldReadings[1], ...fields }),
    );
    storage.values.set(QUARANTINE_KEY, '{');
    expect((await openLogbook(storage)).getState().hasCorruptData).toBe(isExpected);
  },
);

test('the marker of a lost month stays until its loss is stored', async () => {
  const storage = createMemoryStorage(new Map([['tallydrop:exists:2020-05', '{"version":1}']]));
  await openLogbook({ ...storage, setItem: rejectCall });
  expect((await openLogbook(storage)).getState().missingMonths).toMatchObject([OLD_MONTH]);
});

test('text that this release quarantined keeps its count of missing readings', async () => {
  const storage = createLegacyStorage(serializeRecords(oldReadings[0], { id: 'invalid' }));
  await openLogbook(storage);
  await openLogbook(storage);
  expect(JSON.parse(storage.values.get(OLD_KEY)).loss).toMatchObject({
    missingCount: 1,
    isNoticePending: true,
  });
});
