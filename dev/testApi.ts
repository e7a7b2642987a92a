import type { Reading } from '../src/domain/reading';
import type { Timeline } from '../src/domain/timeline';
import { Logbook } from '../src/services/logbook/logbook';
import { cloud, services, watch } from './devServices';

/** A second logbook reads what is really stored. It must not repair anything, so it cannot write. */
async function readStoredReadings(): Promise<Timeline> {
  const rejectWrite = (): Promise<void> => Promise.reject(new Error('Storage is read-only'));
  const storage = { ...services.adapters.storage, setItem: rejectWrite, removeItem: rejectWrite };
  const replicaStorage = {
    ...services.adapters.replicaStorage,
    setItem: rejectWrite,
    removeItem: rejectWrite,
  };
  const logbook = new Logbook({ ...services.adapters, storage, replicaStorage });
  await logbook.loadRecords();
  return logbook.store.getState().timeline;
}

/** Stores `readings` as if they had been typed on this device. */
async function seedReadings(readings: Reading[]): Promise<void> {
  await services.logbook.commitRecords(() => readings);
  if (readings.length > 0) await services.settings.updateSettings({ hasTypedReading: true });
}

/** Exposed as `globalThis.tallydropDev`. External test runs rely on these names. */
export const testApi = {
  seed: seedReadings,
  readings: readStoredReadings,
  cloud,
  watch,
};
