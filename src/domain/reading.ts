import * as v from 'valibot';
import { isNoteWithinLimit } from './note';
import { isInValidRange } from './units';

export const TIMINGS = ['Fasting', 'BeforeMeal', 'AfterMeal', 'Bedtime'] as const;
export type Timing = (typeof TIMINGS)[number];

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

const versionEntries = {
  id: v.pipe(v.string(), v.nonEmpty()),
  updatedAt: timestampSchema,
  syncState: v.picklist(['local', 'synced', 'conflict']),
};

export const readingSchema = v.object({
  ...versionEntries,
  valueMgdl: v.pipe(v.number(), v.check(isInValidRange)),
  takenAt: timestampSchema,
  /** The zone offset where the reading was taken, positive east of UTC. */
  utcOffsetMinutes: v.optional(
    v.pipe(v.number(), v.integer(), v.minValue(-1440), v.maxValue(1440)),
  ),
  timing: v.picklist(TIMINGS),
  note: v.optional(v.pipe(v.string(), v.check(isNoteWithinLimit))),
  source: v.picklist(['phone', 'tablet', 'watch']),
  createdAt: timestampSchema,
  deleted: v.boolean(),
});

const purgedRecordSchema = v.object({ ...versionEntries, purged: v.literal(true) });

/** Keeps unknown fields, which a later release may have added. */
export const logRecordSchema: v.GenericSchema<unknown, LogRecord> = v.union([
  v.looseObject({ ...readingSchema.entries, purged: v.optional(v.literal(false)) }),
  v.looseObject({ ...purgedRecordSchema.entries, valueMgdl: v.optional(v.never()) }),
]);

/** Also accepts enum values that a later release may have added. */
export const newerEntrySchema = v.looseObject({
  ...readingSchema.entries,
  timing: v.string(),
  source: v.string(),
  syncState: v.string(),
});

/** A live reading, or its tombstone when `deleted` is true. */
export type Reading = v.InferOutput<typeof readingSchema>;
/** The id and timestamp of a deleted reading. It stops a stale device from restoring the reading. */
export type PurgedRecord = v.InferOutput<typeof purgedRecordSchema>;
export type LogRecord = Reading | PurgedRecord;
/** A reading with an unknown enum value. It is preserved, but cannot be shown. */
export type NewerEntry = v.InferOutput<typeof newerEntrySchema>;
/** The fields that the user enters. */
export type ReadingFields = Pick<
  Reading,
  'valueMgdl' | 'takenAt' | 'utcOffsetMinutes' | 'timing' | 'note'
>;

export function isPurged(record: LogRecord): record is PurgedRecord {
  return 'purged' in record && record.purged;
}

export function isLive(record: LogRecord): record is Reading & { deleted: false } {
  return !isPurged(record) && !record.deleted;
}

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function getTakenAtMs(reading: Pick<Reading, 'takenAt'>): number {
  return Date.parse(reading.takenAt);
}

export function createReading(
  fields: ReadingFields & Pick<Reading, 'id' | 'source'>,
  nowMs: number,
): Reading {
  const createdAt = toTimestamp(nowMs);
  return { ...fields, createdAt, updatedAt: createdAt, deleted: false, syncState: 'local' };
}
