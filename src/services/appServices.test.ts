import { FakeWatch } from '../../dev/watch/fakeWatch';
import { allReadings, createLegacyStorage, recentReading } from '../../test/logbook/fixtures';
import { buildReading } from '../../test/support/buildReading';
import { createDevice } from '../../test/sync/testDevice';
import { createAppServices, loadInitialData, startBackgroundWork } from './appServices';

const LAUNCH_MS = Date.parse('2027-01-20T12:00:00Z');

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: LAUNCH_MS });
  const options = { syncStore: null, storage: createLegacyStorage(), getNowMs: () => Date.now() };
  services = createAppServices(createDevice(null, options).adapters, null, null);
  await loadInitialData(services);
});
afterEach(() => jest.useRealTimers());

test('the initial load has the recent readings', () => {
  expect(services.logbook.store.getState().timeline).toEqual([recentReading]);
});

describe('with background work started', () => {
  beforeEach(async () => {
    startBackgroundWork(services);
    await jest.advanceTimersByTimeAsync(500);
  });

  test('the older readings are loaded', () => {
    expect(services.logbook.store.getState().timeline).toEqual(allReadings);
  });

  test('a save refreshes the published time', async () => {
    await services.commands.addReading(buildReading());
    expect(services.environment.store.getState().nowMs).toBe(LAUNCH_MS + 500);
  });
});

test('stopped background work leaves no timer', async () => {
  const stopBackgroundWork = startBackgroundWork(services);
  await jest.advanceTimersByTimeAsync(500);
  stopBackgroundWork();
  expect(jest.getTimerCount()).toBe(0);
});

test('a reading from the watch link reaches the logbook', async () => {
  const watch = new FakeWatch();
  const { watchInbox, logbook } = createAppServices(services.adapters, null, watch);
  watch.log(buildReading({ valueMgdl: 134 }));
  await Promise.all([watchInbox.drainMessages(), jest.advanceTimersByTimeAsync(500)]);
  expect(logbook.store.getState().timeline).toContainEqual(
    expect.objectContaining({ valueMgdl: 134, source: 'watch' }),
  );
});
