import { createWatchFixture, flushPromises, WATCH_ENTRY } from '../../../test/native/watchFixture';
import { buildReading } from '../../../test/support/buildReading';
import { breakMonth } from '../../../test/sync/testDevice';

let phone;

beforeEach(async () => {
  phone = createWatchFixture();
  await phone.launchApp();
});

async function saveReading(overrides) {
  await phone.logbook.commitRecords(() => [buildReading(overrides)]);
  await flushPromises();
}

function restartApp() {
  return createWatchFixture({ storage: phone.storage, watch: phone.watch }).launchApp();
}

test('sends the newest reading as the last reading and the initial value', async () => {
  await saveReading({ valueMgdl: 112, timing: 'Fasting' });
  expect(phone.getContext()).toMatchObject({
    initialValue: 112,
    lastReading: { value: 112, timing: 'Fasting', category: 'PreDiabetic', isLow: false },
  });
});

test('marks a low last reading', async () => {
  await saveReading({ valueMgdl: 69 });
  expect(phone.getContext().lastReading.isLow).toBe(true);
});

test('sends a low although another reading is dated a year ahead', async () => {
  await saveReading({ valueMgdl: 112, takenAt: '2028-01-07T12:00:00.000Z' });
  await saveReading({ valueMgdl: 54 });
  expect(phone.getContext().lastReading).toMatchObject({ value: 54, isLow: true });
});

test('normalizes takenAt to UTC with milliseconds', async () => {
  await saveReading({ takenAt: '2027-01-07T08:00:00+01:00' });
  expect(phone.getContext().lastReading.takenAt).toBe('2027-01-07T07:00:00.000Z');
});

test('converts limits and values when the unit setting changes', async () => {
  await saveReading({ valueMgdl: 112 });
  await phone.settings.updateSettings({ unitMode: 'mmol' });
  await flushPromises();
  expect(phone.getContext()).toMatchObject({
    scale: { unit: 'mmol', fractionDigits: 1, minValue: 1.1, maxValue: 33.3, lowLimit: 3.9 },
    lastReading: { value: 6.2 },
  });
});

test('applies a region change on foreground', async () => {
  Object.assign(phone.region, { regionCode: 'NL', decimalSeparator: ',' });
  await phone.enterForeground();
  expect(phone.getContext().scale).toMatchObject({ unit: 'mmol', decimalSeparator: ',' });
});

test('uses the last meal timing for daytime hours', async () => {
  await phone.settings.updateSettings({ lastTiming: 'AfterMeal' });
  await flushPromises();
  const timings = [9, 10, 20, 21].map((hour) => phone.getContext().timingByHour[hour]);
  expect(timings).toEqual(['Fasting', 'AfterMeal', 'AfterMeal', 'Bedtime']);
});

test('sends nothing for a back-dated reading or an unrelated setting', async () => {
  await saveReading({ takenAt: '2027-01-07T12:00:00.000Z' });
  const updateContext = jest.spyOn(phone.watch, 'updateContext');
  await saveReading({ takenAt: '2027-01-02T12:00:00.000Z' });
  await phone.settings.updateSettings({ largeText: true });
  await flushPromises();
  expect(updateContext).not.toHaveBeenCalled();
});

test('keeps an undelivered acknowledgement across a restart', async () => {
  phone.watch.log(WATCH_ENTRY);
  phone.watch.setReachable(false);
  await flushPromises();
  await restartApp();
  phone.watch.setReachable(true);
  expect(phone.getOutbox()).toEqual([]);
});

test('does not report an unreadable logbook as empty', async () => {
  await saveReading({ valueMgdl: 112 });
  breakMonth(phone.storage, '2027-01');
  await restartApp();
  expect(phone.getContext().lastReading.value).toBe(112);
});

test('resends on foreground after the link failed', async () => {
  jest.spyOn(phone.watch, 'updateContext').mockRejectedValueOnce(new Error('Link failure'));
  await saveReading({ valueMgdl: 112 });
  expect(phone.getContext().lastReading).toBeNull();

  await phone.enterForeground();
  expect(phone.getContext().lastReading.value).toBe(112);
});

test('does not report a logbook that is not loaded yet as empty', async () => {
  await saveReading({ valueMgdl: 112 });
  await createWatchFixture({ storage: phone.storage, watch: phone.watch }).inbox.drainMessages();
  expect(phone.getContext().lastReading.value).toBe(112);
});

test('sends a new reading although an old month is unreadable', async () => {
  await saveReading({ valueMgdl: 112, takenAt: '2020-03-01T08:00:00.000Z' });
  breakMonth(phone.storage, '2020-03');
  phone = createWatchFixture({ storage: phone.storage, watch: phone.watch });
  await phone.launchApp();
  await saveReading({ valueMgdl: 98 });
  expect(phone.getContext().lastReading.value).toBe(98);
});

test('sends the first context once an empty logbook has loaded', async () => {
  phone = createWatchFixture();
  phone.inbox.start();
  await flushPromises();
  await phone.logbook.loadRecords();
  await flushPromises();
  expect(phone.getContext()).toMatchObject({ lastReading: null, initialValue: 100 });
});
