import { randomUUID } from 'node:crypto';
import { createFileSyncStore } from '../../src/services/sync/files/fileSyncStore';
import { DataDeletion } from '../../src/services/deletion/dataDeletion';
import { Logbook } from '../../src/services/logbook/logbook';
import { ReadingCommands } from '../../src/services/logbook/readingCommands';
import { SettingsRepository } from '../../src/services/settings';
import { SyncEngine } from '../../src/services/sync/syncEngine';
import { WatchInbox } from '../../src/services/watch/watchInbox';
import { buildReading } from '../support/buildReading';
import {
  createMemoryStorage,
  createStorageAdapters,
  getReplicaStorage,
} from '../support/memoryStorage';

export const START_MS = Date.parse('2027-01-08T12:00:00.000Z');
const READING_INTERVAL_MS = 6 * 3_600_000;

function createEmitter() {
  const listeners = new Set();
  return {
    emit: () => listeners.forEach((listener) => listener()),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The real services of one device. Pass an earlier device's `storage` to simulate a restart. */
export function createDevice(directory, options = {}) {
  const {
    storage = createMemoryStorage(),
    replicaStorage = getReplicaStorage(storage),
    getNowMs = () => START_MS,
    syncStore = createFileSyncStore(directory),
    watchLink = null,
  } = options;
  const foreground = createEmitter();
  const reconnect = createEmitter();
  const adapters = {
    ...createStorageAdapters(storage),
    replicaStorage,
    getNowMs,
    createId: randomUUID,
    reportExporter: { removeReportFiles: () => undefined },
    isInForeground: () => true,
    subscribeToForeground: foreground.subscribe,
    subscribeToReconnect: reconnect.subscribe,
    getRegionSettings: () => ({ regionCode: 'US', decimalSeparator: '.' }),
  };
  const logbook = new Logbook(adapters);
  const commands = new ReadingCommands(logbook, getNowMs);
  const settings = new SettingsRepository(adapters);
  const syncEngine = new SyncEngine({ syncStore, logbook, commands, settings, adapters });
  const watchInbox = new WatchInbox({ watchLink, logbook, settings, adapters });
  const services = { adapters, logbook, commands, settings, syncEngine, watchInbox };
  return {
    ...services,
    dataDeletion: new DataDeletion(services),
    storage,
    foreground,
    reconnect,
    getTimeline: () => logbook.store.getState().timeline.map(({ id }) => logbook.getRecord(id)),
    getSyncState: () => syncEngine.store.getState(),
    async commitAndSync(records) {
      await logbook.commitRecords(() => records);
      await syncEngine.syncNow();
    },
  };
}

/** Four readings a day, ending at START_MS. */
export function buildReadings(count) {
  return Array.from({ length: count }, (_, index) =>
    buildReading({ takenAt: new Date(START_MS - index * READING_INTERVAL_MS).toISOString() }),
  );
}

/** Concatenates the raw values of a storage or directory map. */
export function joinValues(map) {
  return [...map.values()].join('\n');
}

export function createPendingPromise() {
  return new Promise(() => undefined);
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncEngine.syncNow();
}

/** Resolves to the live readings that a new device gets from `directory`. */
export async function downloadReadings(directory) {
  const device = createDevice(directory);
  await device.syncEngine.pullWholeCloud({});
  return device.getTimeline();
}

export function runBeforeNextCall(target, method, action) {
  jest.spyOn(target, method).mockImplementationOnce(async (...args) => {
    await action();
    return target[method](...args);
  });
}

/** Makes reads of `month` fail in both copies, until the returned function is called. */
export function breakMonth(storage, month) {
  const spies = [storage, getReplicaStorage(storage)].map((copy) =>
    jest.spyOn(copy, 'getItem').mockImplementation(async (key) => {
      if (key.endsWith(`readings:${month}`)) throw new Error('EIO');
      return copy.values.get(key) ?? null;
    }),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}

export function confirmDeletion({ dataDeletion }) {
  dataDeletion.continueDeletion();
  return dataDeletion.confirmDeletion();
}

export async function waitForDeletion({ dataDeletion: { store } }) {
  if (store.getState().phase === 'deleting')
    await new Promise((resolve) => store.subscribe(resolve));
}
