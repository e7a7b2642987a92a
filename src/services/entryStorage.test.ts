import { buildReading } from '../../test/support/buildReading';
import { createDevice } from '../../test/sync/testDevice';
import { storeEntry } from './entryStorage';

const FIELDS = { valueMgdl: 143, timing: 'AfterMeal', takenAt: '2027-01-07T13:00:00.000Z' };

let device;

beforeEach(async () => {
  device = createDevice(null, { syncStore: null });
  device.adapters.getScreenSize = () => ({ width: 390, height: 844 });
  await device.settings.loadSettings();
});

/** Also waits for the settings, which are stored in the background. */
async function storeAndSettle(overrides = {}) {
  await storeEntry(device, { id: 'new', fields: FIELDS, ...overrides });
  await new Promise((resolve) => setImmediate(resolve));
}

const getSettings = () => device.settings.store.getState();

test.each([
  [599, 1000, 'phone'],
  [1000, 599, 'phone'],
  [600, 1000, 'tablet'],
])('a new reading on a screen of %d by %d has the source %s', async (width, height, source) => {
  device.adapters.getScreenSize = () => ({ width, height });
  await storeAndSettle();
  expect(device.getTimeline()).toMatchObject([{ ...FIELDS, id: 'new', source }]);
});

test('a new reading sets hasTypedReading', async () => {
  await storeAndSettle();
  expect(getSettings().hasTypedReading).toBe(true);
});

test.each([
  ['AfterMeal', 'AfterMeal'],
  ['Bedtime', 'BeforeMeal'],
])('after a new %s reading, lastTiming is %s', async (timing, expectedTiming) => {
  await storeAndSettle({ fields: { ...FIELDS, timing } });
  expect(getSettings().lastTiming).toBe(expectedTiming);
});

test.each([
  ['mmol', 'mmol'],
  [undefined, 'auto'],
])('with meterUnit %s, unitMode is %s', async (meterUnit, expectedMode) => {
  await storeAndSettle({ meterUnit });
  expect(getSettings().unitMode).toBe(expectedMode);
});

test('a failed write of the settings does not fail the save', async () => {
  jest.spyOn(device.settings, 'updateSettings').mockRejectedValue(new Error('ENOSPC'));
  await storeAndSettle({ meterUnit: 'mmol' });
  expect(device.getTimeline()).toMatchObject([FIELDS]);
});

describe('an edit', () => {
  const original = buildReading(FIELDS);
  beforeEach(() => device.logbook.commitRecords(() => [original]));

  test('keeps a concurrent change to another field', async () => {
    await device.commands.editReading(original, { note: 'Cake' });
    await storeAndSettle({ original, fields: { ...FIELDS, valueMgdl: 134 } });
    expect(device.getTimeline()).toMatchObject([{ id: original.id, valueMgdl: 134, note: 'Cake' }]);
  });

  test('without changes stores no new version', async () => {
    await storeAndSettle({ original });
    expect(device.getTimeline()).toEqual([original]);
  });
});
