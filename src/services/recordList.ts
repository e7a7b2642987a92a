import * as v from 'valibot';
import { logRecordSchema, type LogRecord } from '../domain/reading';
import { parseVersionedJson, type VersionedDocument } from './storage';

export interface RecordList {
  /** Both lists are empty unless the status is `current`. */
  status: VersionedDocument['status'];
  records: LogRecord[];
  /** Entries that fail the record schema. */
  invalidEntries: unknown[];
}

/** Parses `{ version, records }`, the format of a stored partition and of a cloud file. */
export function parseRecordList(json: string): RecordList {
  const document = parseVersionedJson(json);
  const list: RecordList = { status: document.status, records: [], invalidEntries: [] };
  if (document.status !== 'current') return list;
  const entries = document.content.records;
  if (!Array.isArray(entries)) return { ...list, status: 'malformed' };

  for (const entry of entries) {
    const result = v.safeParse(logRecordSchema, entry);
    if (result.success) list.records.push(result.output);
    else list.invalidEntries.push(entry);
  }
  return list;
}
