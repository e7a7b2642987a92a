import * as v from 'valibot';
import { isPurged, type LogRecord } from '../../../domain/reading';
import { serializeVersionedJson } from '../../storage';
import type { Cursor } from '../syncStore';
import { isMergeable, type CloudFile } from './cloudFile';
import { getFingerprint } from './fingerprint';

const CURSOR_VERSION = 2;

const entrySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(CURSOR_VERSION),
    byteCount: v.optional(v.number()),
    isMergeable: v.boolean(),
    // Space-separated fingerprints: an everyday sync parses every entry but needs none of them.
    readings: v.string(),
    purges: v.string(),
  }),
);

export type CursorEntry = v.InferOutput<typeof entrySchema> & { id: string };

/** Omits entries that are corrupt or of another version, so that their files are read again. */
export function parseCursor(cursor: Cursor): CursorEntry[] {
  return Array.from(cursor).flatMap(([id, json]) => {
    const result = v.safeParse(entrySchema, json);
    return result.success ? { ...result.output, id } : [];
  });
}

function joinFingerprints(records: LogRecord[]): string {
  return records.map(getFingerprint).join(' ');
}

export function splitFingerprints(fingerprints: string): string[] {
  return fingerprints === '' ? [] : fingerprints.split(' ');
}

export function listFingerprints(entries: CursorEntry[]): string[] {
  return entries.flatMap((entry) => [entry.readings, entry.purges].flatMap(splitFingerprints));
}

export function serializeCursorEntry(file: CloudFile): string {
  const entry = {
    byteCount: file.byteCount,
    isMergeable: isMergeable(file),
    readings: joinFingerprints(file.records.filter((record) => !isPurged(record))),
    purges: joinFingerprints(file.records.filter(isPurged)),
  };
  return serializeVersionedJson(entry, CURSOR_VERSION);
}

export function createVersionLookup(cursor: Cursor): (record: LogRecord) => boolean {
  const fingerprints = new Set(listFingerprints(parseCursor(cursor)));
  return (record) => fingerprints.has(getFingerprint(record));
}
