import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';
import { createReading, readingSchema, toTimestamp, type Reading } from '../../domain/reading';
import { toMgdl, UNITS } from '../../domain/units';
import type { InboxMessage } from './watchLink';

export const WATCH_PROTOCOL_VERSION = 1;
const MAX_CLOCK_SKEW_MS = millisecondsInDay;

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

/** A small lead is a fast watch. A large one may be the phone's fault, so the time is kept. */
function correctClockSkew(takenAtMs: number, receivedAtMs: number): number {
  const leadMs = takenAtMs - receivedAtMs;
  return leadMs > 0 && leadMs <= MAX_CLOCK_SKEW_MS ? receivedAtMs : takenAtMs;
}

/** Returns undefined when `message` is malformed, out of range or of another protocol version. */
export function parseWatchReading(message: InboxMessage): Reading | undefined {
  const result = v.safeParse(messageJsonSchema, message.json);
  if (!result.success) return undefined;
  const { id, value, unit, timing } = result.output;
  const takenAtMs = correctClockSkew(Date.parse(result.output.takenAt), message.receivedAtMs);
  const takenAt = toTimestamp(takenAtMs);
  // Timestamped with `takenAtMs`, so that an edit or deletion that is not pulled yet still wins.
  const reading = createReading(
    { id, valueMgdl: toMgdl(value, unit), timing, takenAt, source: 'watch' },
    takenAtMs,
  );
  return v.is(readingSchema, reading) ? reading : undefined;
}

export function parseMessageId(message: InboxMessage): string | undefined {
  const result = v.safeParse(idJsonSchema, message.json);
  return result.success ? result.output.id : undefined;
}
