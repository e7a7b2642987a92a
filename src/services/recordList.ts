import * as v from 'valibot';
import {
  logRecordSchema,
  newerEntrySchema,
  type LogRecord,
  type NewerEntry,
} from '../domain/reading';
import { parseVersionedJson, type VersionedDocument } from './storage';

interface ClassifiedEntries {
  records: LogRecord[];
  /** Readings that only a later release can show. */
  newerEntries: NewerEntry[];
  /** Corrupt entries. */
  invalidEntries: unknown[];
}

export interface RecordList extends ClassifiedEntries {
  /** Everything else is empty unless the status is `current`. */
  status: VersionedDocument['status'];
  /** The top-level fields other than `version` and `records`. */
  otherFields: Record<string, unknown>;
}

export function classifyEntries(entries: readonly unknown[]): ClassifiedEntries {
  const classified: ClassifiedEntries = { records: [], newerEntries: [], invalidEntries: [] };
  for (const entry of entries) {
    const result = v.safeParse(logRecordSchema, entry);
    if (result.success) classified.records.push(result.output);
    else if (v.is(newerEntrySchema, entry)) classified.newerEntries.push(entry);
    else classified.invalidEntries.push(entry);
  }
  return classified;
}

function createEmptyList(status: RecordList['status']): RecordList {
  return { status, otherFields: {}, ...classifyEntries([]) };
}

/** Parses `{ version, records }`, the format of a stored partition and of a cloud file. */
export function parseRecordList(json: string, supportedVersion: number): RecordList {
  const document = parseVersionedJson(json, supportedVersion);
  if (document.status !== 'current') return createEmptyList(document.status);
  const { records: entries, ...otherFields } = document.content;
  if (!Array.isArray(entries)) return createEmptyList('malformed');
  return { status: 'current', otherFields, ...classifyEntries(entries) };
}
