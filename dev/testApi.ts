import type { Reading } from '../src/domain/reading';
import type { Timeline } from '../src/domain/timeline';
import { Logbook } from '../src/services/logbook/logbook';
import type { KeyValueStorage } from '../src/services/storage';
import { cloud, services, watch } from './devServices';

function toReadOnlyStorage(storage: KeyValueStorage): KeyValueStorage {
  const rejectWrite = (): Promise<void> => Promise.reject(new Error('Storage is read-only'));
  return { ...storage, setItem: rejectWrite, removeItem: rejectWrite };
}

/** A second logbook reads what is really stored. It must not repair anything, so it cannot write. */
async function readStoredReadings(): Promise<Timeline> {
  await services.logbook.flushReplica();
  const logbook = new Logbook({
    ...services.adapters,
    storage: toReadOnlyStorage(services.adapters.storage),
    replicaStorage: toReadOnlyStorage(services.adapters.replicaStorage),
  });
  await logbook.loadRecords();
  return logbook.store.getState().timeline;
}

/** Stores `readings` as if they had been typed on this device. */
async function seedReadings(readings: Reading[]): Promise<void> {
  await services.logbook.commitRecords(() => readings);
  if (readings.length > 0) await services.settings.updateSettings({ hasTypedReading: true });
  await Promise.all([services.logbook.flushReplica(), services.settings.flushReplica()]);
}

/** Exposed as `globalThis.tallydropDev`. External test runs rely on these names. */
export const testApi = {
  seed: seedReadings,
  readings: readStoredReadings,
  cloud,
  watch,
};
