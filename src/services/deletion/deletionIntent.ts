import { difference } from 'd3-array';
import * as v from 'valibot';
import { isPurged, logRecordSchema, type LogRecord } from '../../domain/reading';
import { getNextTimestamp, toPurgedRecord } from '../../domain/versioning';
import { serializeVersionedJson, type KeyValueStorage } from '../storage';
import { DELETION_SCOPES, type DeletionPlan } from './deletionPlan';

const STORAGE_KEY = 'tallydrop:deletion';
const INTENT_VERSION = 1;

const intentSchema = v.object({
  scope: v.picklist(DELETION_SCOPES),
  confirmedAtMs: v.number(),
  /** Records that arrived after the count. Listing the erased ones might not fit in storage. */
  keptIds: v.array(v.string()),
  /** Purges of cloud versions that the logbook could not store. */
  cloudPurges: v.array(logRecordSchema),
  unreadableFileIds: v.array(v.string()),
  watchMessageKeys: v.array(v.string()),
});
const intentJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ ...intentSchema.entries, version: v.literal(INTENT_VERSION) }),
);

/** A confirmed deletion. It is stored until it has finished, so that a restart can resume it. */
export type DeletionIntent = v.InferOutput<typeof intentSchema>;

export function createIntent(
  plan: DeletionPlan,
  records: readonly LogRecord[],
  confirmedAtMs: number,
): DeletionIntent {
  const { scope, unreadableFileIds, watchMessageKeys } = plan;
  const currentIds = records.map((record) => record.id);
  const keptIds = Array.from(difference(currentIds, plan.recordIds));
  const cloudPurges = plan.unstoredRecords.map((record) =>
    toPurgedRecord(record.id, getNextTimestamp(record, confirmedAtMs)),
  );
  return { scope, confirmedAtMs, keptIds, cloudPurges, unreadableFileIds, watchMessageKeys };
}

/** Reconstructs `DeletionPlan.recordIds` after a restart. */
export function selectPlannedIds(
  intent: DeletionIntent,
  records: readonly LogRecord[],
  nowMs: number,
): string[] {
  const keptIds = new Set(intent.keptIds);
  // A launch that could not read the intent lets the user log new readings.
  const wasCreatedSinceConfirmation = (record: LogRecord): boolean => {
    if (isPurged(record)) return false;
    const createdAtMs = Date.parse(record.createdAt);
    return createdAtMs > intent.confirmedAtMs && createdAtMs <= nowMs;
  };
  return records
    .filter((record) => !keptIds.has(record.id) && !wasCreatedSinceConfirmation(record))
    .map((record) => record.id);
}

export async function readIntent(storage: KeyValueStorage): Promise<DeletionIntent | undefined> {
  const result = v.safeParse(intentJsonSchema, await storage.getItem(STORAGE_KEY));
  return result.success ? result.output : undefined;
}

export function writeIntent(storage: KeyValueStorage, intent: DeletionIntent): Promise<void> {
  return storage.setItem(STORAGE_KEY, serializeVersionedJson(intent, INTENT_VERSION));
}

export function removeIntent(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
