import { buildCopy, createImportDevice, listReadings } from '../../../test/import/importDevice';
import { buildReading } from '../../../test/support/buildReading';

const READING = buildReading({
  valueMgdl: 141,
  takenAt: '2026-11-07T07:30:00.000Z',
  note: 'toast',
});
const METER_FILE = 'Date;Fasting\n2026-11-07 07:30;141\n2026-11-07 07:29;142';

let copy;
let phone;

beforeEach(async () => {
  copy = await buildCopy([READING]);
  phone = createImportDevice();
});

test.each([
  [0, { changes: [{ kind: 'restore' }, { kind: 'add' }], stillDeletedCount: 0 }],
  [1, { changes: [{ kind: 'add' }], stillDeletedCount: 1 }],
])('a meter file with a deleted reading follows answer %d', async (restoreDeleted, plan) => {
  await phone.logbook.commitRecords(() => [{ ...READING, deleted: true }]);
  expect(await phone.planFile(METER_FILE, { restoreDeleted })).toMatchObject(plan);
});

test('a copy does not add a reading that was typed again under another id', async () => {
  await phone.logbook.commitRecords(() => [{ ...READING, id: 'retyped' }]);
  expect(await phone.planFile(copy)).toMatchObject({ changes: [], existingCount: 1 });
});

test('a copy adds the second of two equal readings that it holds', async () => {
  await phone.logbook.commitRecords(() => [READING]);
  const { changes } = await phone.planFile(
    await buildCopy([READING, { ...READING, id: 'second' }]),
  );
  expect(changes).toMatchObject([{ kind: 'add', reading: { id: 'second' } }]);
});

test.each([
  ['2026-11-07,', '2025-11-07,', '2025-11-07 07:30 141 Fasting toast'],
  ['2026-11-07,', '2026-10-07,', '2026-10-07 07:30 141 Fasting toast'],
  [',07:30,', ',,', '2026-11-07 07:00 141 Fasting toast'],
  [',Fasting,', ',Bedtime,', '2026-11-07 07:30 141 Bedtime toast'],
])('replacing %s with %s in a copy is a disclosed edit', async (before, after, expected) => {
  const plan = await phone.planFile(copy.replace(before, after));
  expect(listReadings(plan)).toEqual([expected]);
  expect(plan.changes[0].adjustments).toContain('editedRow');
});

test('an edited row is one millisecond newer than its saved version', async () => {
  const { changes } = await phone.planFile(copy.replace(',141,mg', ',95,mg'));
  expect(changes[0].reading.updatedAt).toBe('2026-11-07T07:30:00.001Z');
});

test('a date that is edited across a clock change keeps its local time', async () => {
  setTimeZone('America/New_York');
  const editedCopy = (await buildCopy([READING])).replace('2026-11-07,', '2026-10-07,');
  expect(listReadings(await phone.planFile(editedCopy))).toEqual([
    '2026-10-07 06:30 141 Fasting toast',
  ]);
});

test.each([
  ["'tis fine", "'tis fine"],
  ['B12 ', 'B12'],
])('the note %j that is typed into a copy is stored as %j', async (text, note) => {
  const { changes } = await phone.planFile(copy.replace('toast', text));
  expect(changes[0].reading.note).toBe(note);
});

test('a row without technical cells is added', async () => {
  const plan = await phone.planFile(`${copy}\r\n2026-11-08,22:15,130,mg/dL,Bedtime`);
  expect(listReadings(plan)[0]).toBe('2026-11-08 22:15 130 Bedtime');
});

test('a copy with headings in an unknown language is read by position', async () => {
  const foreignCopy = copy.replace(
    'Date,Time,Value,Unit,Timing,Category,Note',
    '日付,時刻,値,単位,時期,区分,備考',
  );
  expect((await phone.planFile(foreignCopy)).changes).toMatchObject([{ reading: READING }]);
});

test('a copy does not add the second of two equal readings that was typed again', async () => {
  await phone.logbook.commitRecords(() => [READING, { ...READING, id: 'retyped' }]);
  const plan = await phone.planFile(await buildCopy([READING, { ...READING, id: 'second' }]));
  expect(plan).toMatchObject({ changes: [], existingCount: 2 });
});

test('an edited time without its leading zero stays on the 24-hour clock', async () => {
  const editedCopy = copy.replace(',07:30,', ',9:15,').replace(',Fasting,', ',Bedtime,');
  expect(listReadings(await phone.planFile(editedCopy))).toEqual([
    '2026-11-07 09:15 141 Bedtime toast',
  ]);
});

test('the unit is asked when most rows of a copy contradict it', async () => {
  const addedRows = '2026-11-08,07:15,6.5,mg/dL,Fasting\r\n2026-11-09,07:15,7.2,mg/dL,Fasting';
  await expect(phone.planFile(`${copy}\r\n${addedRows}`)).rejects.toMatchObject({
    question: { kind: 'unit' },
  });
});

test.each([
  ['source', ',phone,', ',fax,'],
  ['shown_offset_minutes', ',0,141,', ',,141,'],
])('a row with an invalid %s is added under a new id', async (_name, before, after) => {
  const { changes } = await phone.planFile(copy.replace(before, after));
  expect(changes).toMatchObject([{ hasSavedId: false, reading: { valueMgdl: 141 } }]);
});

test.each([
  [
    'timings in an unknown language',
    (text) => text.replace('Timing,Category', '時期,区分').replace(',Fasting,', ',空腹時,'),
  ],
  ['a row of group names', (text) => text.replace('Date,', ',,,,,,,Technical details\r\nDate,')],
  [
    'the note moved before the date',
    (text) => text.replace(/(Date.*),Note/, 'Note,$1').replace(/(2026-11-07,.*),toast/, 'toast,$1'),
  ],
])('a copy with %s restores its reading', async (_name, editCopy) => {
  expect((await phone.planFile(editCopy(copy))).changes).toMatchObject([{ reading: READING }]);
});

test('an edited date that fits one order overrides the heading', async () => {
  const editedCopy = copy.replace('Date,', 'Date (mm/dd),').replace('2026-11-07,', '13/11/2026,');
  expect(listReadings(await phone.planFile(editedCopy))).toEqual([
    '2026-11-13 07:30 141 Fasting toast',
  ]);
});
