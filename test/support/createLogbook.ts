import { Logbook } from '../../src/services/logbook/logbook';
import { ReadingCommands } from '../../src/services/logbook/readingCommands';
import { createStorageAdapters } from './memoryStorage';

export function createLogbook(storage, getNowMs = () => Date.parse('2027-01-20T12:00:00Z')) {
  const logbook = new Logbook({
    ...createStorageAdapters(storage),
    getNowMs,
    createId: () => crypto.randomUUID(),
  });
  return {
    logbook,
    commands: new ReadingCommands(logbook, getNowMs),
    getState: logbook.store.getState,
  };
}

export async function openLogbook(storage, getNowMs?) {
  const instance = createLogbook(storage, getNowMs);
  await instance.logbook.loadRecords();
  return instance;
}
