import { Logbook } from '../../src/services/logbook/logbook';
import { ReadingCommands } from '../../src/services/logbook/readingCommands';
import { createStorageAdapters } from './memoryStorage';

const getDefaultNowMs = () => Date.parse('2027-01-20T12:00:00Z');

export function createLogbookWithAdapters(storageAdapters, getNowMs = getDefaultNowMs) {
  const logbook = new Logbook({
    getNowMs,
    createId: () => crypto.randomUUID(),
    reportError: () => undefined,
    ...storageAdapters,
  });
  return {
    logbook,
    commands: new ReadingCommands(logbook, getNowMs),
    getState: logbook.store.getState,
  };
}

export function createLogbook(storage, getNowMs?) {
  return createLogbookWithAdapters(createStorageAdapters(storage), getNowMs);
}

/** Resolves once the logbook is loaded and both copies are repaired. */
export async function openLogbook(storage, getNowMs?) {
  const instance = createLogbook(storage, getNowMs);
  await instance.logbook.loadRecords();
  await instance.logbook.flushReplica();
  return instance;
}
