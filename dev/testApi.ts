import type { Reading } from '../src/domain/reading';
import type { Timeline } from '../src/domain/timeline';
import { Logbook } from '../src/services/logbook/logbook';
import { cloud, services, watch } from './devServices';

/** A second logbook reads what is really stored. It must not repair anything, so it cannot write. */
async function readStoredReadings(): Promise<Timeline> {
  const rejectWrite = (): Promise<void> => Promise.reject(new Error('Storage is read-only'));
  const storage = { ...services.adapters.storage, setItem: rejectWrite, removeItem: rejectWrite };
  const logbook = new Logbook({ ...services.adapters, storage });
  await logbook.loadRecords();
  return logbook.store.getState().timeline;
}

/** Exposed as `globalThis.tallydropDev`. External test runs rely on these names. */
export const testApi = {
  seed: (readings: Reading[]) => services.logbook.commitRecords(() => readings),
  readings: readStoredReadings,
  cloud,
  watch,
};
