import { buildReading } from '../support/buildReading';
import { openLogbook } from '../support/createLogbook';
import { createMemoryStorage, getReplicaStorage } from '../support/memoryStorage';

export const RECENT_KEY = 'tallydrop:readings:2027-01';
export const OLD_KEY = 'tallydrop:readings:2020-05';
export const OLD_MONTH = {
  startMs: Date.parse('2020-05-01T00:00Z'),
  endMs: Date.parse('2020-06-01T00:00Z'),
};

export const recentReading = buildReading({ takenAt: '2027-01-19T08:00:00Z', valueMgdl: 101 });
export const oldReadings = [
  buildReading({ takenAt: '2020-05-09T08:00:00Z', valueMgdl: 143, note: 'Pasta {"id":"x"} \\' }),
  buildReading({ takenAt: '2020-05-08T08:00:00Z', valueMgdl: 97 }),
  buildReading({ takenAt: '2020-05-07T08:00:00Z', valueMgdl: 188, note: 'Cake' }),
];
/** Newest first, like the timeline. */
export const allReadings = [recentReading, ...oldReadings];

export function buildBackDatedReading() {
  return buildReading({ takenAt: '2020-05-02T08:00:00Z' });
}

export function serializeRecords(...records) {
  return JSON.stringify({ version: 1, records });
}

export function rejectCall() {
  return Promise.reject(new Error('I/O error'));
}

/** Storage as release 1.0 left it: no replica and no declared counts. */
export function createLegacyStorage(oldJson = serializeRecords(...oldReadings)) {
  return createMemoryStorage(
    new Map([
      [RECENT_KEY, serializeRecords(recentReading)],
      [OLD_KEY, oldJson],
    ]),
  );
}

/** Both copies hold `allReadings`. */
export async function createReplicatedStorage() {
  const storage = createMemoryStorage();
  const { logbook } = await openLogbook(storage);
  await logbook.commitRecords(() => allReadings);
  await logbook.flushReplica();
  return { storage, replica: getReplicaStorage(storage) };
}

export function editValue({ values }, key, transform) {
  values.set(key, transform(values.get(key)));
}

/** Returns a transform that cuts JSON inside the record of `reading`. */
export function truncateInside(reading) {
  return (json) => json.slice(0, json.indexOf(reading.id) + 60);
}

export function getQuarantinedTexts({ values }) {
  return [...values].filter(([key]) => key.includes('quarantine')).map(([, text]) => text);
}

export async function loadTimeline(storage) {
  return (await openLogbook(storage)).getState().timeline;
}

export async function hasDataLossSignal(logbook) {
  let isRaised = false;
  await logbook.consumeDataLoss(async () => void (isRaised = true));
  return isRaised;
}
