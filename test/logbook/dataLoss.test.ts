import { isRangeIncomplete } from '../../src/services/logbook/logbookState';
import { buildReading } from '../support/buildReading';
import { createLogbook, openLogbook } from '../support/createLogbook';
import {
  allReadings,
  buildBackDatedReading,
  createLegacyStorage,
  createReplicatedStorage,
  editValue,
  getQuarantinedTexts,
  hasDataLossSignal,
  loadTimeline,
  OLD_KEY,
  OLD_MONTH,
  oldReadings,
  recentReading,
  rejectCall,
  serializeRecords,
  truncateInside,
} from './fixtures';

const CORRUPT_OLD_MONTH = [{ ...OLD_MONTH, reason: 'corrupt' }];

/** Both copies lose the last two of the three old readings. */
async function createTruncatedStorage() {
  const { storage, replica } = await createReplicatedStorage();
  for (const copy of [storage, replica]) editValue(copy, OLD_KEY, truncateInside(oldReadings[1]));
  return storage;
}

function recoverRecords(logbook, records) {
  return logbook.commitRecords(() => records, { isRecoverySource: true });
}

test.each(['{"version":1,"rec', 'null', '[]', '{"version":1}', '{"records":[]}'])(
  'month %j is named, and quarantined byte for byte',
  async (json) => {
    const storage = createLegacyStorage(json);
    const { getState } = await openLogbook(storage);
    expect(getQuarantinedTexts(storage)).toEqual([json]);
    expect(getState()).toMatchObject({
      timeline: [recentReading],
      missingMonths: CORRUPT_OLD_MONTH,
    });
  },
);

test.each([
  { valueMgdl: '112' },
  { valueMgdl: 900 },
  { timing: 3 },
  { takenAt: 'May' },
  { id: '' },
])('a record with %j does not hide the rest of its month', async (corruption) => {
  const json = serializeRecords({ ...buildBackDatedReading(), ...corruption }, ...oldReadings);
  const { getState } = await openLogbook(createLegacyStorage(json));
  expect(getState()).toMatchObject({ timeline: allReadings, missingMonths: CORRUPT_OLD_MONTH });
});

test('a month that lost its last two bytes and has no replica keeps every reading', async () => {
  const storage = createLegacyStorage(serializeRecords(...oldReadings).slice(0, -2));
  expect(await loadTimeline(storage)).toEqual(allReadings);
});

test('a stale replica does not hide what a truncated month lost', async () => {
  const { storage, replica } = await createReplicatedStorage();
  editValue(storage, OLD_KEY, truncateInside(oldReadings[0]));
  replica.values.set(OLD_KEY, serializeRecords(oldReadings[0]));
  expect((await openLogbook(storage)).getState().missingMonths).toEqual(CORRUPT_OLD_MONTH);
});

test('a month that vanished without any text quarantines nothing', async () => {
  const storage = createLegacyStorage();
  storage.values.set('tallydrop:exists:2021-06', '{"version":1}');
  await openLogbook(storage);
  expect(getQuarantinedTexts(storage)).toEqual([]);
});

test('a month that is restored before its repair quarantines nothing', async () => {
  const storage = await createTruncatedStorage();
  await recoverRecords(createLogbook(storage).logbook, oldReadings);
  expect(getQuarantinedTexts(storage)).toEqual([]);
});

describe('on storage too full for a quarantine', () => {
  async function openOnFullStorage() {
    const storage = createLegacyStorage('corrupt');
    const setItem = (key, value) =>
      storage.values.has(key) ? storage.setItem(key, value) : rejectCall();
    return { storage, ...(await openLogbook({ ...storage, setItem })) };
  }

  test('the corrupt month is not overwritten', async () => {
    const { storage, commands } = await openOnFullStorage();
    await expect(commands.addReading(buildBackDatedReading())).rejects.toThrow('I/O error');
    expect(storage.values.get(OLD_KEY)).toBe('corrupt');
  });

  test('another month accepts a save', async () => {
    const { storage, commands } = await openOnFullStorage();
    await commands.addReading(buildReading());
    expect(await loadTimeline(storage)).toHaveLength(2);
  });

  test('the corrupt month can be discarded', async () => {
    const { storage, logbook } = await openOnFullStorage();
    await logbook.discardUnreadableData();
    expect(JSON.parse(storage.values.get(OLD_KEY)).records).toEqual([]);
  });

  test('the data loss signal is cleared once it is handled', async () => {
    const { logbook } = await openOnFullStorage();
    await logbook.consumeDataLoss(async () => undefined);
    expect(await hasDataLossSignal(logbook)).toBe(false);
  });

  test('the data loss signal is raised', async () => {
    expect(await hasDataLossSignal((await openOnFullStorage()).logbook)).toBe(true);
  });
});

describe('the notice', () => {
  test('returns after every restart until it is dismissed', async () => {
    const storage = await createTruncatedStorage();
    await openLogbook(storage);
    const { logbook, getState } = await openLogbook(storage);
    expect(getState().isCorruptionNoticePending).toBe(true);
    await logbook.dismissCorruptionNotice();
    expect((await openLogbook(storage)).getState().isCorruptionNoticePending).toBe(false);
  });

  test.each([
    ['2020-04-01T00:00Z', '2020-05-01T00:00Z', false],
    ['2020-04-01T00:00Z', '2020-05-01T00:01Z', true],
    ['2020-05-31T23:59Z', '2020-07-01T00:00Z', true],
    ['2020-06-01T00:00Z', '2020-07-01T00:00Z', false],
  ])('once dismissed, leaves %s to %s incomplete: %s', async (start, end, isIncomplete) => {
    const storage = await createTruncatedStorage();
    await (await openLogbook(storage)).logbook.dismissCorruptionNotice();
    const { getState } = await openLogbook(storage);
    const range = { startMs: Date.parse(start), endMs: Date.parse(end) };
    expect(isRangeIncomplete(getState(), range)).toBe(isIncomplete);
  });

  test('once dismissed, names no intact month', async () => {
    const { logbook, getState } = await openLogbook(await createTruncatedStorage());
    await logbook.dismissCorruptionNotice();
    expect(getState().missingMonths).toEqual(CORRUPT_OLD_MONTH);
  });

  test('stays while only some of the lost readings are back', async () => {
    const { logbook, getState } = await openLogbook(await createTruncatedStorage());
    await recoverRecords(logbook, oldReadings.slice(0, 2));
    expect(getState().missingMonths).toEqual(CORRUPT_OLD_MONTH);
  });

  test('goes with the quarantine once every lost reading is back', async () => {
    const storage = await createTruncatedStorage();
    await recoverRecords((await openLogbook(storage)).logbook, [oldReadings[1]]);
    await recoverRecords((await openLogbook(storage)).logbook, [oldReadings[2]]);
    expect(getQuarantinedTexts(storage)).toEqual([]);
    expect((await openLogbook(storage)).getState()).toMatchObject({
      missingMonths: [],
      isCorruptionNoticePending: false,
    });
  });

  test('of a loss of unknown size goes when the month is restored', async () => {
    const { logbook, getState } = await openLogbook(createLegacyStorage('corrupt'));
    await recoverRecords(logbook, oldReadings);
    expect(getState().missingMonths).toEqual([]);
  });

  test('stays when the user types a reading into that month', async () => {
    const { commands, getState } = await openLogbook(createLegacyStorage('corrupt'));
    await commands.addReading(buildBackDatedReading());
    expect(getState().missingMonths).toEqual(CORRUPT_OLD_MONTH);
  });
});

describe('the data loss signal', () => {
  test('survives a restart after the repair', async () => {
    const storage = await createTruncatedStorage();
    await openLogbook(storage);
    expect(await hasDataLossSignal((await openLogbook(storage)).logbook)).toBe(true);
  });

  test('stays raised when its handler fails', async () => {
    const { logbook } = await openLogbook(await createTruncatedStorage());
    await expect(logbook.consumeDataLoss(rejectCall)).rejects.toThrow('I/O error');
    expect(await hasDataLossSignal(logbook)).toBe(true);
  });

  test('is cleared once it is handled', async () => {
    const storage = await createTruncatedStorage();
    await (await openLogbook(storage)).logbook.consumeDataLoss(async () => undefined);
    expect(await hasDataLossSignal((await openLogbook(storage)).logbook)).toBe(false);
  });
});
