import * as v from 'valibot';
import {
  createReading,
  readingSchema,
  toTimestamp,
  type PurgedRecord,
  type Reading,
} from '../../domain/reading';
import { toMgdl, UNITS } from '../../domain/units';
import { toPurgedRecord } from '../../domain/versioning';
import type { InboxMessage } from './watchLink';

export const WATCH_PROTOCOL_VERSION = 1;

export const watchMessageSchema = v.object({
  version: v.literal(WATCH_PROTOCOL_VERSION),
  id: readingSchema.entries.id,
  value: v.number(),
  unit: v.picklist(UNITS),
  timing: readingSchema.entries.timing,
  takenAt: readingSchema.entries.takenAt,
});

export type WatchMessage = v.InferOutput<typeof watchMessageSchema>;

const messageJsonSchema = v.pipe(v.string(), v.parseJson(), watchMessageSchema);
// Every protocol version keeps the `id` field.
const idJsonSchema = v.pipe(v.string(), v.parseJson(), v.pick(watchMessageSchema, ['id']));

/** Returns undefined when `message` is malformed, out of range or of another protocol version. */
export function parseWatchReading(message: InboxMessage, nowMs: number): Reading | undefined {
  const result = v.safeParse(messageJsonSchema, message.json);
  if (!result.success) return undefined;
  const { id, value, unit, timing } = result.output;
  const takenAtMs = Math.min(Date.parse(result.output.takenAt), message.receivedAtMs, nowMs);
  const takenAt = toTimestamp(takenAtMs);
  // Timestamped with `takenAtMs`, so that an edit or deletion that is not pulled yet still wins.
  const reading = createReading(
    { id, valueMgdl: toMgdl(value, unit), timing, takenAt, source: 'watch' },
    takenAtMs,
  );
  return v.is(readingSchema, reading) ? reading : undefined;
}

/** Returns the record that marks the id of `message` as deleted, or undefined if it has no id. */
export function parsePurgedRecord(message: InboxMessage, nowMs: number): PurgedRecord | undefined {
  const result = v.safeParse(idJsonSchema, message.json);
  return result.success ? toPurgedRecord(result.output.id, toTimestamp(nowMs)) : undefined;
}
