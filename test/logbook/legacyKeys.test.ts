import { toPurgedRecord } from '../../src/domain/versioning';
import { openLogbook } from '../support/createLogbook';
import {
  allReadings,
  createLegacyStorage,
  loadTimeline,
  OLD_KEY,
  OLD_MONTH,
  oldReadings,
  RECENT_KEY,
  recentReading,
  serializeRecords,
  truncateInside,
} from './fixtures';

const MARKER_KEY = 'tallydrop:exists:2020-05';
const NOTICE_KEY = 'tallydrop:damage-notice';

/** Release 1.0 quarantined the truncated old month, which has since gained `records`. */
function createQuarantinedStorage(...records) {
  const storage = createLegacyStorage(serializeRecords(...records).padEnd(1025));
  const truncatedJson = truncateInside(oldReadings[2])(serializeRecords(...oldReadings));
  storage.values.set('tallydrop:quarantine:2020-05:1', truncatedJson);
  storage.values.set(NOTICE_KEY, '{"version":1}');
  storage.values.set(MARKER_KEY, '{"version":1}');
  return storage;
}

test('a month of which only the marker is left stays named after the marker is removed', async () => {
  const storage = createLegacyStorage();
  storage.values.delete(OLD_KEY);
  storage.values.set(MARKER_KEY, '{"version":1}');
  await openLogbook(storage);
  expect(storage.values.has(MARKER_KEY)).toBe(false);
  expect((await openLogbook(storage)).getState().missingMonths).toEqual([
    { ...OLD_MONTH, reason: 'corrupt' },
  ]);
});

test('the readings in a quarantined month are salvaged', async () => {
  const { getState } = await openLogbook(createQuarantinedStorage());
  expect(getState()).toMatchObject({
    timeline: allReadings.slice(0, 3),
    isCorruptionNoticePending: true,
  });
});

test('a salvage whose write fails is repeated at the next launch', async () => {
  const storage = createQuarantinedStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await openLogbook(storage);
  expect(await loadTimeline(storage)).toEqual(allReadings.slice(0, 3));
});

test('a quarantined reading that was deleted since stays deleted', async () => {
  const storage = createQuarantinedStorage(
    toPurgedRecord(oldReadings[0].id, '2026-01-01T00:00:00Z'),
  );
  expect(await loadTimeline(storage)).toEqual([recentReading, oldReadings[1]]);
});

test('a dismissed notice stays dismissed, and its month stays incomplete', async () => {
  const storage = createQuarantinedStorage();
  storage.values.delete(NOTICE_KEY);
  expect((await openLogbook(storage)).getState()).toMatchObject({
    isCorruptionNoticePending: false,
    hasCorruptData: true,
  });
});

test('a quarantined month that the cloud restored leaves no notice and no legacy key', async () => {
  const storage = createQuarantinedStorage(...oldReadings);
  const { getState } = await openLogbook(storage);
  expect(getState().missingMonths).toEqual([]);
  expect([...storage.values.keys()]).toEqual([RECENT_KEY, OLD_KEY]);
});
