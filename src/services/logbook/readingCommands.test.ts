import {
  createLegacyStorage,
  oldReadings,
  recentReading,
  serializeRecords,
} from '../../../test/logbook/fixtures';
import { buildReading } from '../../../test/support/buildReading';
import { createLogbook, openLogbook } from '../../../test/support/createLogbook';
import { MAX_READING_COUNT, ReadingDeletedError } from './readingCommands';

const PURGED_AT = '2027-01-20T10:00:00.000Z';

test('a reading beyond the capacity is refused', async () => {
  const { logbook, commands } = await openLogbook(createLegacyStorage());
  logbook.store.setState({ timeline: new Array(MAX_READING_COUNT).fill(recentReading) });
  await expect(commands.addReading(buildReading())).rejects.toMatchObject({
    code: 'capacityExceeded',
  });
});

test('an edit does not revive a deleted reading', async () => {
  const { commands, getState } = await openLogbook(createLegacyStorage());
  await commands.deleteReading(recentReading.id);
  await expect(commands.editReading(recentReading, { valueMgdl: 95 })).rejects.toThrow(
    ReadingDeletedError,
  );
  expect(getState().timeline).toEqual(oldReadings);
});

test('a restore brings back the note and applies the changes', async () => {
  const { logbook, commands } = await openLogbook(createLegacyStorage());
  const deletedReading = await commands.deleteReading(oldReadings[2].id);
  await commands.restoreReading(deletedReading, { valueMgdl: 95 });
  expect(logbook.getLiveReading(deletedReading.id)).toMatchObject({ valueMgdl: 95, note: 'Cake' });
});

test('a purge removes exactly the given ids', async () => {
  const { commands, getState } = await openLogbook(createLegacyStorage());
  await commands.purgeRecords([recentReading.id, oldReadings[1].id]);
  expect(getState().timeline).toEqual([oldReadings[0], oldReadings[2]]);
});

test('a purge records an id that this device never held', async () => {
  const { logbook, commands } = await openLogbook(createLegacyStorage());
  await commands.purgeRecords(['unknown'], Date.parse(PURGED_AT));
  expect(logbook.getRecord('unknown')).toEqual({
    id: 'unknown',
    updatedAt: PURGED_AT,
    syncState: 'local',
    purged: true,
  });
});

test('a repeated purge keeps its first timestamp', async () => {
  const { logbook, commands } = await openLogbook(createLegacyStorage());
  await commands.purgeRecords([recentReading.id], Date.parse(PURGED_AT));
  await commands.purgeRecords([recentReading.id], Date.parse(PURGED_AT));
  expect(logbook.getRecord(recentReading.id).updatedAt).toBe(PURGED_AT);
});

test('a later purge renews the timestamp', async () => {
  const { logbook, commands } = await openLogbook(createLegacyStorage());
  await commands.purgeRecords([recentReading.id], Date.parse(PURGED_AT));
  await commands.purgeRecords([recentReading.id]);
  expect(logbook.getRecord(recentReading.id).updatedAt).toBe('2027-01-20T12:00:00.000Z');
});

test.each([
  ['2026-12-21T12:00:00.001Z', false],
  ['2026-12-21T12:00:00.000Z', true],
])('on January 20, a tombstone from %s is purged: %s', async (updatedAt, isPurged) => {
  const tombstone = { ...oldReadings[1], deleted: true, updatedAt };
  const { logbook, commands } = await openLogbook(createLegacyStorage(serializeRecords(tombstone)));
  await commands.purgeExpiredTombstones();
  const purgedRecord = { id: tombstone.id, updatedAt, syncState: 'local', purged: true };
  expect(logbook.getRecord(tombstone.id)).toEqual(isPurged ? purgedRecord : tombstone);
});

test('deleting an unknown id changes nothing', async () => {
  const { commands } = await openLogbook(createLegacyStorage());
  expect(await commands.deleteReading('unknown')).toBeUndefined();
});

test('a command before the first load finds a recent reading', async () => {
  const { commands } = createLogbook(createLegacyStorage());
  expect(await commands.deleteReading(recentReading.id)).toEqual(recentReading);
});

test.each([
  ['a restore', (commands) => commands.restoreReading(oldReadings[1])],
  ['a purge', (commands) => commands.purgeRecords([oldReadings[1].id])],
])('%s supersedes a tombstone from a faster clock', async (_name, runCommand) => {
  const tombstone = { ...oldReadings[1], deleted: true, updatedAt: '2028-01-01T00:00:00.000Z' };
  const { logbook, commands } = await openLogbook(createLegacyStorage(serializeRecords(tombstone)));
  await runCommand(commands);
  expect(logbook.getRecord(tombstone.id).updatedAt).toBe('2028-01-01T00:00:00.001Z');
});
