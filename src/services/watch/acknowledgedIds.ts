import * as v from 'valibot';
import { serializeVersionedJson, type KeyValueStorage } from '../storage';

const STORAGE_KEY = 'tallydrop:watch:acknowledged-ids';
const FORMAT_VERSION = 1;
// Keeps the context near 20 kB. The watch resends an evicted id, which is then acknowledged again.
const MAX_ID_COUNT = 500;

const storedJsonSchema = v.pipe(v.string(), v.parseJson(), v.object({ ids: v.array(v.string()) }));

/** A missing or corrupt list reads as empty, which only causes redeliveries. */
export async function readAcknowledgedIds(storage: KeyValueStorage): Promise<string[]> {
  const result = v.safeParse(storedJsonSchema, await storage.getItem(STORAGE_KEY));
  return result.success ? result.output.ids : [];
}

/** The caller serializes all calls. */
export async function addAcknowledgedIds(
  storage: KeyValueStorage,
  newIds: readonly string[],
): Promise<void> {
  if (newIds.length === 0) return;
  const newestFirstIds = new Set([...newIds, ...(await readAcknowledgedIds(storage))]);
  const ids = Array.from(newestFirstIds).slice(0, MAX_ID_COUNT);
  await storage.setItem(STORAGE_KEY, serializeVersionedJson({ ids }, FORMAT_VERSION));
}
