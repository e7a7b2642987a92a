import {
  createLegacyStorage,
  createReplicatedStorage,
  editValue,
  RECENT_KEY,
  recentReading,
  serializeRecords,
} from '../../../test/logbook/fixtures';
import { buildReading } from '../../../test/support/buildReading';
import { createLogbook, openLogbook } from '../../../test/support/createLogbook';

const DECEMBER_KEY = 'tallydrop:readings:2026-12';

async function loadRecentState(storage, now = '2027-01-20T12:00Z') {
  const { logbook, getState } = createLogbook(storage, () => Date.parse(now));
  await logbook.loadRecentRecords();
  return getState();
}

test('includes the first of the last 7 local days when it is in the previous month', async () => {
  // In Berlin, these are 23:59 on January 7 and 00:00 on January 1.
  const newest = buildReading({ takenAt: '2027-01-07T22:59:00Z' });
  const oldest = buildReading({ takenAt: '2026-12-31T23:00:00Z' });
  const storage = createLegacyStorage();
  storage.values.set(RECENT_KEY, serializeRecords(newest));
  storage.values.set(DECEMBER_KEY, serializeRecords(oldest));
  expect((await loadRecentState(storage, newest.takenAt)).timeline).toEqual([newest, oldest]);
});

test.each([
  ['2027-01-05T08:00:00Z', 95],
  ['2027-01-01T08:00:00Z', 130],
])(
  'of a reading in two months, with December updated at %s, shows %d',
  async (updatedAt, valueMgdl) => {
    const january = buildReading({ takenAt: '2027-01-02T08:00:00Z', valueMgdl: 130 });
    const december = { ...january, takenAt: '2026-12-31T08:00:00Z', valueMgdl: 95, updatedAt };
    const storage = createLegacyStorage();
    storage.values.set(RECENT_KEY, serializeRecords(january));
    storage.values.set(DECEMBER_KEY, serializeRecords(december));
    expect((await loadRecentState(storage, '2027-01-05T12:00Z')).timeline).toMatchObject([
      { valueMgdl },
    ]);
  },
);

test.each([
  ['corrupt', () => '{'],
  ['unreadable', () => null],
])('uses the replica when the recent month is %s', async (_name, transform) => {
  const { storage } = await createReplicatedStorage();
  editValue(storage, RECENT_KEY, transform);
  expect((await loadRecentState(storage)).timeline).toEqual([recentReading]);
});

test('reports a recent reading that only a later release can show', async () => {
  const storage = createLegacyStorage();
  storage.values.set(RECENT_KEY, serializeRecords({ ...recentReading, timing: 'Snack' }));
  expect((await loadRecentState(storage)).loadFailure).toBe('newerVersion');
});

test('reports a loss that an earlier launch found in the recent month', async () => {
  const storage = createLegacyStorage();
  storage.values.set(RECENT_KEY, '{');
  await openLogbook(storage);
  expect(await loadRecentState(storage)).toMatchObject({
    loadPhase: 'recent',
    isCorruptionNoticePending: true,
  });
});

test('does not undo a complete load', async () => {
  const { logbook, getState } = await openLogbook(createLegacyStorage());
  await logbook.loadRecentRecords();
  expect(getState().loadPhase).toBe('complete');
});
