import { FakeWatch } from '../../dev/watch/fakeWatch';
import { Logbook } from '../../src/services/logbook/logbook';
import { ReadingCommands } from '../../src/services/logbook/readingCommands';
import { SettingsRepository } from '../../src/services/settings';
import { WatchInbox } from '../../src/services/watch/watchInbox';
import { createMemoryStorage, createStorageAdapters } from '../support/memoryStorage';

export const WATCH_ENTRY = {
  id: 'watch-1',
  valueMgdl: 130,
  timing: 'Bedtime',
  takenAt: '2027-01-07T21:30:00.000Z',
};

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Builds a phone with a paired watch. Pass an earlier `storage` and `watch` to restart the app. */
export function createWatchFixture(persisted = {}) {
  const clock = { nowMs: Date.parse('2027-01-07T22:00:00.000Z') };
  const getNowMs = () => clock.nowMs;
  const { storage = createMemoryStorage(), watch = new FakeWatch(getNowMs) } = persisted;
  const region = { regionCode: 'US', decimalSeparator: '.' };
  const foregroundListeners = new Set();
  const adapters = {
    ...createStorageAdapters(storage),
    getNowMs,
    createId: () => crypto.randomUUID(),
    getRegionSettings: () => region,
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
  };
  const logbook = new Logbook(adapters);
  const settings = new SettingsRepository(adapters);
  const inbox = new WatchInbox({ watchLink: watch, logbook, settings, adapters });

  return {
    clock,
    region,
    storage,
    watch,
    logbook,
    settings,
    inbox,
    commands: new ReadingCommands(logbook, getNowMs),
    getTimeline: () => logbook.store.getState().timeline,
    getContext: () => watch.store.getState().context,
    getOutbox: () => watch.store.getState().outbox,
    async launchApp() {
      const stopInbox = inbox.start();
      await logbook.loadRecords();
      await flushPromises();
      return stopInbox;
    },
    async enterForeground() {
      foregroundListeners.forEach((listener) => listener());
      await flushPromises();
    },
  };
}
