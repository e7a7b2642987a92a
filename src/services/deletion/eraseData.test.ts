import { buildReading } from '../../../test/support/buildReading';
import { createDevice, START_MS } from '../../../test/sync/testDevice';
import { toPurgedRecord } from '../../domain/versioning';
import { saveProgress, saveUndoTimestamps } from '../import/importJournal';
import { eraseData } from './eraseData';

const INTENT = {
  scope: 'everywhere',
  confirmedAtMs: START_MS,
  cloudPurges: [],
  unreadableFileIds: [],
  watchMessageKeys: [],
};

let phone;

beforeEach(() => {
  phone = createDevice(null, { syncStore: null });
});

test.each([
  ['2027-01-06T12:00:00.000Z', 1],
  ['2027-01-08T12:00:00.000Z', 0],
])('a cloud purge from %s leaves %d readings of January 7', async (purgedAt, count) => {
  const reading = buildReading();
  await phone.logbook.commitRecords(() => [reading]);
  await eraseData(phone, { ...INTENT, cloudPurges: [toPurgedRecord(reading.id, purgedAt)] }, []);
  expect(phone.getTimeline()).toHaveLength(count);
});

test('a purge that was already sent is not queued again', async () => {
  const purge = { ...toPurgedRecord('sent', '2026-01-01T00:00:00.000Z'), syncState: 'synced' };
  await phone.logbook.commitRecords(() => [purge]);
  await eraseData(phone, INTENT, ['sent']);
  expect(phone.getSyncState().pendingCount).toBe(0);
});

test('the journal of an import is erased', async () => {
  const records = [buildReading()];
  await saveProgress(
    phone.adapters,
    { operation: 'import', totalCount: 1, storedCount: 0 },
    records,
  );
  await saveUndoTimestamps(phone.adapters, records);
  await eraseData(phone, INTENT, []);
  expect((await phone.storage.getAllKeys()).filter((key) => key.includes('import'))).toEqual([]);
});

test('a resumed deletion does not queue a cloud purge that was already sent', async () => {
  const purge = toPurgedRecord('sent', '2026-01-01T00:00:00.000Z');
  await phone.logbook.commitRecords(() => [{ ...purge, syncState: 'synced' }]);
  await eraseData(phone, { ...INTENT, cloudPurges: [purge] }, []);
  expect(phone.getSyncState().pendingCount).toBe(0);
});
