import { range, sum } from 'd3-array';
import {
  allReadings,
  buildBackDatedReading,
  createLegacyStorage,
  createReplicatedStorage,
  loadTimeline,
  OLD_KEY,
  OLD_MONTH,
  oldReadings,
  RECENT_KEY,
  recentReading,
  rejectCall,
  serializeRecords,
} from '../../../test/logbook/fixtures';
import { buildReading } from '../../../test/support/buildReading';
import { createLogbook, openLogbook } from '../../../test/support/createLogbook';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { toPurgedRecord } from '../../domain/versioning';

test('a save writes only its own month', async () => {
  const storage = createMemoryStorage();
  const { commands } = await openLogbook(storage);
  const setItem = jest.spyOn(storage, 'setItem');
  await commands.addReading(recentReading);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([RECENT_KEY]);
});

test('a save that is reported as failed is not stored', async () => {
  const storage = createLegacyStorage();
  const setItem = (key, value) => storage.setItem(key, value).then(rejectCall);
  const { commands } = await openLogbook({ ...storage, setItem });
  await expect(commands.addReading(buildReading())).rejects.toThrow('I/O error');
  expect(await loadTimeline(storage)).toEqual(allReadings);
});

test('marking a reading as synced keeps the identity of the timeline', async () => {
  const { logbook, getState } = await openLogbook(createLegacyStorage());
  const { timeline } = getState();
  await logbook.commitRecords(() => [{ ...recentReading, syncState: 'synced' }]);
  expect(getState().timeline).toBe(timeline);
});

test('before any load, there are no readings and no failure', () => {
  expect(createLogbook(createLegacyStorage()).getState()).toMatchObject({
    timeline: [],
    loadFailure: undefined,
  });
});

describe('the first load', () => {
  test('skips old months', async () => {
    const { logbook, getState } = createLogbook(createLegacyStorage());
    await logbook.loadRecentRecords();
    expect(getState()).toMatchObject({ loadPhase: 'recent', timeline: [recentReading] });
  });

  test('does not read the replica', async () => {
    const { storage, replica } = await createReplicatedStorage();
    const spies = [jest.spyOn(replica, 'getAllKeys'), jest.spyOn(replica, 'getItem')];
    await createLogbook(storage).logbook.loadRecentRecords();
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('shows the replica when the primary storage is empty', async () => {
    const { storage } = await createReplicatedStorage();
    storage.values.clear();
    const { logbook, getState } = createLogbook(storage);
    await logbook.loadRecentRecords();
    expect(getState().timeline).toEqual([recentReading]);
  });

  test('goes back until it finds the last live reading', async () => {
    const storage = createLegacyStorage();
    storage.values.set(RECENT_KEY, serializeRecords({ ...recentReading, deleted: true }));
    const { logbook, getState } = createLogbook(storage);
    await logbook.loadRecentRecords();
    expect(getState().timeline).toEqual(oldReadings);
  });

  test('does not take a month that it skipped for a failure', async () => {
    const { logbook, commands, getState } = createLogbook(createLegacyStorage());
    await logbook.loadRecentRecords();
    await commands.addReading(buildReading());
    expect(getState()).toMatchObject({ loadFailure: undefined, missingMonths: [] });
  });

  test('that follows a save does not hide the next save', async () => {
    const { logbook, commands } = createLogbook(createLegacyStorage());
    await commands.addReading(buildReading());
    await logbook.loadRecentRecords();
    await commands.addReading(buildReading({ id: 'next', valueMgdl: 134 }));
    expect(logbook.getLiveReading('next')).toMatchObject({ valueMgdl: 134 });
  });

  test('does not make a save overwrite a month that is not loaded yet', async () => {
    const storage = createLegacyStorage();
    const { logbook, commands } = createLogbook(storage);
    await logbook.loadRecentRecords();
    await commands.addReading(buildBackDatedReading());
    expect(await loadTimeline(storage)).toHaveLength(5);
  });
});

describe('a month whose only copy cannot be read', () => {
  async function openWithUnreadableMonth(readOldMonth = rejectCall) {
    const storage = createLegacyStorage();
    const getItem = jest.fn((key) => (key === OLD_KEY ? readOldMonth() : storage.getItem(key)));
    const restoreReads = () => getItem.mockImplementation(storage.getItem);
    return { storage, restoreReads, ...(await openLogbook({ ...storage, getItem })) };
  }

  test('is named in the state', async () => {
    const { getState } = await openWithUnreadableMonth();
    expect(getState().missingMonths).toEqual([{ ...OLD_MONTH, reason: 'unreadable' }]);
  });

  test.each([
    ['rejects', rejectCall],
    ['returns null', async () => null],
  ])('is not overwritten when the read %s', async (_name, readOldMonth) => {
    const { storage, commands } = await openWithUnreadableMonth(readOldMonth);
    await expect(commands.addReading(buildBackDatedReading())).rejects.toMatchObject({
      code: 'unreadable',
    });
    expect(storage.values).toEqual(createLegacyStorage().values);
  });

  test('does not block the other months of a commit', async () => {
    const { logbook } = await openWithUnreadableMonth();
    const [blockedReading, storedReading] = [buildBackDatedReading(), buildReading()];
    const listener = jest.fn();
    logbook.subscribeToCommits(listener);
    const failures = await logbook.tryCommitRecords(() => [blockedReading, storedReading]);
    expect(failures).toMatchObject([{ records: [blockedReading], error: { code: 'unreadable' } }]);
    expect(listener.mock.calls).toEqual([[[storedReading]]]);
  });

  test('announces its records once it loads', async () => {
    const { logbook, restoreReads } = await openWithUnreadableMonth();
    const listener = jest.fn();
    logbook.subscribeToCommits(listener);
    restoreReads();
    await logbook.loadRecords();
    expect(listener.mock.calls).toEqual([[oldReadings]]);
  });

  test('keeps its newer version when an older one is delivered again', async () => {
    const { storage, logbook, restoreReads } = await openWithUnreadableMonth();
    restoreReads();
    await logbook.commitRecords(() => [
      { ...oldReadings[0], valueMgdl: 55, updatedAt: '2020-05-09T07:00:00Z' },
    ]);
    expect(await loadTimeline(storage)).toEqual(allReadings);
  });
});

test('a failed key listing is reported until a retry succeeds', async () => {
  const storage = createLegacyStorage();
  jest.spyOn(storage, 'getAllKeys').mockImplementationOnce(rejectCall);
  const { logbook, getState } = await openLogbook(storage);
  expect(getState()).toMatchObject({ loadFailure: 'unreadable', hasKeyListingFailed: true });
  await logbook.loadRecords();
  expect(getState()).toMatchObject({ loadFailure: undefined, timeline: allReadings });
});

test('a save starts a new month while the key listing fails', async () => {
  const storage = createMemoryStorage();
  const { commands } = await openLogbook({ ...storage, getAllKeys: rejectCall });
  await commands.addReading(recentReading);
  expect(storage.values.get(RECENT_KEY)).toContain(recentReading.id);
});

describe('a full month', () => {
  // 1,410 records of 1,361 bytes each make 1.92 MB.
  const readings = range(1410).map(() =>
    buildReading({ takenAt: '2020-05-02T08:00:00Z', note: '😀'.repeat(280) }),
  );
  const openFullMonth = () => openLogbook(createLegacyStorage(serializeRecords(...readings)));

  test('refuses a new reading', async () => {
    const { commands } = await openFullMonth();
    await expect(commands.addReading(buildBackDatedReading())).rejects.toMatchObject({
      code: 'capacityExceeded',
    });
  });

  test('refuses an update that takes it past 2 MB', async () => {
    const { logbook } = await openFullMonth();
    const update = { ...readings[0], laterField: 'x'.repeat(100_000) };
    await expect(logbook.commitRecords(() => [update])).rejects.toMatchObject({
      code: 'capacityExceeded',
    });
  });

  test('stores the updates of a commit that also has a new reading', async () => {
    const { logbook } = await openFullMonth();
    const newReading = buildBackDatedReading();
    const failures = await logbook.tryCommitRecords(() => [
      newReading,
      { ...readings[0], syncState: 'synced' },
    ]);
    expect(failures).toMatchObject([{ records: [newReading] }]);
    expect(logbook.getRecord(readings[0].id).syncState).toBe('synced');
  });
});

test('purged records that arrive in batches are written less than twice over', async () => {
  const storage = createMemoryStorage();
  const { logbook } = await openLogbook(storage);
  const setItem = jest.spyOn(storage, 'setItem');
  for (const firstIndex of range(0, 15_000, 200)) {
    await logbook.commitRecords(() =>
      range(firstIndex, firstIndex + 200).map((index) =>
        toPurgedRecord(`id-${index}`, '2027-01-01T00:00:00.000Z'),
      ),
    );
  }
  const writtenLength = sum(setItem.mock.calls, ([, json]) => json.length);
  const storedLength = sum(storage.values.values(), (json) => json.length);
  expect(writtenLength).toBeLessThan(2 * storedLength);
  expect((await openLogbook(storage)).logbook.getAllRecords()).toHaveLength(15_000);
});

test('an offset that a reading gains reaches the timeline', async () => {
  const { logbook, getState } = await openLogbook(createLegacyStorage());
  await logbook.commitRecords(() => [{ ...recentReading, utcOffsetMinutes: 330 }]);
  expect(getState().timeline[0].utcOffsetMinutes).toBe(330);
});

test('missing months are listed oldest first', async () => {
  const storage = createLegacyStorage('corrupt');
  storage.values.set(RECENT_KEY, '{"version":2}');
  const { missingMonths } = (await openLogbook(storage)).getState();
  expect(missingMonths.map(({ reason }) => reason)).toEqual(['corrupt', 'newerVersion']);
});
