import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { buildReading } from '../support/buildReading';
import {
  buildCopy,
  createImportDevice,
  listExclusions,
  listReadings,
  planOnEmptyDevice,
} from './importDevice';

const NEWER = buildReading({ valueMgdl: 141, takenAt: '2027-01-07T07:30:00.000Z', note: 'toast' });
const OLDER = buildReading({ valueMgdl: 102, takenAt: '2027-01-06T07:10:00.000Z' });
const YES = { restoreDeleted: 0 };
const NO = { restoreDeleted: 1 };
let copy, cloud, phone;

beforeEach(async () => {
  copy = await buildCopy([NEWER, OLDER]);
  cloud = new MemoryDirectory();
  phone = createImportDevice(cloud);
  await phone.commitAndSync([NEWER, OLDER]);
});

async function syncDevices(...devices) {
  for (const device of devices) await device.syncEngine.syncNow();
}

async function deleteAllOnPhone() {
  await phone.commands.purgeRecords([NEWER.id, OLDER.id]);
  await syncDevices(phone);
}

describe('a copy that was edited in a spreadsheet', () => {
  test.each([
    ['value', ',141,mg', ',95,mg', '2027-01-07 07:30 95 Fasting toast'],
    ['unit', ',141,mg/dL', ',5.5,mmol/L', '2027-01-07 07:30 99 Fasting toast'],
    ['date', '2027-01-07,', '2027-01-08,', '2027-01-08 07:30 141 Fasting toast'],
    ['time', ',07:30,', ',08:30,', '2027-01-07 08:30 141 Fasting toast'],
    ['timing', ',Fasting,', ',after meal,', '2027-01-07 07:30 141 AfterMeal toast'],
    ['note', 'toast', 'eggs', '2027-01-07 07:30 141 Fasting eggs'],
  ])('updates the logbook with its visible %s', async (_name, before, after, expected) => {
    const plan = await phone.planFile(copy.replace(before, after));
    expect(listReadings(plan)).toEqual([expected]);
    expect(plan.changes[0]).toMatchObject({ kind: 'update', reading: { id: NEWER.id } });
  });

  test('keeps an edited time on the clock of the zone that saved it', async () => {
    setTimeZone('Asia/Tokyo');
    const { changes } = await planOnEmptyDevice(copy.replace(',07:30,', ',07:45,'));
    expect(changes[0].reading.takenAt).toBe('2027-01-07T07:45:00.000Z');
  });

  test('leaves out a row whose visible value was erased', async () => {
    expect(listExclusions(await planOnEmptyDevice(copy.replace(',141,mg', ',,mg')))).toEqual([
      '2 missingValue',
    ]);
  });

  test('leaves out a row whose visible timing means nothing', async () => {
    expect(listExclusions(await planOnEmptyDevice(copy.replace(',Fasting,', ',Gym,')))).toEqual([
      '2 unclearTiming',
    ]);
  });

  test('reports a row whose technical cells were broken', async () => {
    const { changes } = await planOnEmptyDevice(
      copy.replace(',141,Fasting,phone', ',#REF!,Fasting,phone'),
    );
    expect(changes[0]).toMatchObject({ adjustments: ['editedRow'], reading: { valueMgdl: 141 } });
  });

  test('adds a duplicated and changed row as a reading of its own', async () => {
    const [header, firstRow, ...otherRows] = copy.split('\r\n');
    const addedRow = firstRow.replace('07:30,141', '09:00,155');
    await phone.importFile([header, addedRow, firstRow, ...otherRows].join('\r\n'));
    expect(phone.getValues()).toEqual([155, 141, 102]);
  });

  test('wins over the unedited version on another device', async () => {
    const tablet = createImportDevice(cloud);
    await tablet.importFile(copy.replace(',141,mg', ',100,mg'));
    await syncDevices(tablet, phone);
    expect(phone.getValues()).toEqual([100, 102]);
  });

  test('is left out where the logbook has a newer edit', async () => {
    await phone.commands.editReading(NEWER, { valueMgdl: 150 });
    expect(listExclusions(await phone.planFile(copy.replace(',141,mg', ',95,mg')))).toEqual([
      '2 newerEdit',
    ]);
  });

  test('is reverted by Undo', async () => {
    await phone.undoImport(await phone.importFile(copy.replace(',141,mg', ',95,mg')));
    expect(phone.getValues()).toEqual([141, 102]);
  });

  test('applies again after Undo', async () => {
    const editedCopy = copy.replace(',141,mg', ',95,mg');
    await phone.undoImport(await phone.importFile(editedCopy));
    await phone.importFile(editedCopy);
    expect(phone.getValues()).toEqual([95, 102]);
  });
});

test('a copy never reverts a newer edit', async () => {
  await phone.commands.editReading(NEWER, { valueMgdl: 95 });
  expect(await phone.planFile(copy)).toMatchObject({
    changes: [],
    existingCount: 2,
    newerCount: 1,
  });
});

test('an edit that arrives after the preview is kept', async () => {
  const plan = await phone.planFile(copy.replace(',141,mg', ',95,mg'));
  await phone.commands.editReading(NEWER, { valueMgdl: 150 });
  await phone.commitPlan(plan);
  expect(phone.getValues()).toEqual([150, 102]);
});

test.each([
  ['stays deleted on No', NO, [102]],
  ['comes back on Yes', YES, [141, 102]],
])('a deleted reading %s', async (_name, choices, values) => {
  await phone.commands.deleteReading(NEWER.id);
  await phone.importFile(copy, choices);
  expect(phone.getValues()).toEqual(values);
});

test('readings restored after Delete all survive sync on every device', async () => {
  const tablet = createImportDevice(cloud);
  await deleteAllOnPhone();
  await syncDevices(tablet);
  await phone.importFile(copy, YES);
  await syncDevices(phone, tablet, phone);
  expect([phone.getValues(), tablet.getValues()]).toEqual([
    [141, 102],
    [141, 102],
  ]);
});

test('a new device with a slow clock restores over a Delete all that it has not pulled', async () => {
  await deleteAllOnPhone();
  const tablet = createImportDevice(cloud, { now: '2027-01-07T12:00:00Z' });
  await tablet.importFile(copy, YES);
  await syncDevices(tablet, phone);
  expect(phone.getValues()).toEqual([141, 102]);
});

test('Undo with sync off does not delete what the cloud already held', async () => {
  const tablet = createImportDevice(cloud);
  await tablet.syncEngine.setSyncEnabled(false);
  await tablet.undoImport(await tablet.importFile(copy));
  expect(tablet.getValues()).toEqual([]);
  await tablet.syncEngine.setSyncEnabled(true);
  await syncDevices(tablet, phone);
  expect(phone.getValues()).toEqual([141, 102]);
});
