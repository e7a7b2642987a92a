import * as v from 'valibot';
import { isLive, type LogRecord } from '../../domain/reading';
import type { CoreAdapters } from '../adapters';
import type { Logbook } from '../logbook/logbook';
import { parseVersionedJson, serializeVersionedJson } from '../storage';

const JOURNAL_VERSION = 1;
const PROGRESS_KEY = 'tallydrop:import:progress';
const UNDO_KEY = 'tallydrop:import:undo';

const progressSchema = v.object({
  operation: v.picklist(['import', 'undo']),
  totalCount: v.number(),
  storedCount: v.number(),
  /** The batch being written, of which a kill may have left any part. */
  pendingVersions: v.array(v.tuple([v.string(), v.string()])),
});
const undoSchema = v.object({ timestamps: v.array(v.tuple([v.string(), v.string()])) });

export type ImportProgress = Omit<v.InferOutput<typeof progressSchema>, 'pendingVersions'>;

function getVersionTag(record: LogRecord | undefined): string {
  return record ? `${record.updatedAt} ${isLive(record) ? 'live' : 'deleted'}` : '';
}

/** The journal only informs, so a failure here never stops an import or its Undo. */
async function writeEntry(
  adapters: CoreAdapters,
  key: string,
  entry: object | undefined,
): Promise<void> {
  try {
    if (entry) await adapters.storage.setItem(key, serializeVersionedJson(entry, JOURNAL_VERSION));
    else await adapters.storage.removeItem(key);
  } catch (error) {
    adapters.reportError('import.writeJournal', error);
  }
}

async function readEntry<Entry>(
  adapters: CoreAdapters,
  key: string,
  schema: v.GenericSchema<Entry>,
): Promise<Entry | undefined> {
  try {
    const document = parseVersionedJson(
      (await adapters.storage.getItem(key)) ?? '',
      JOURNAL_VERSION,
    );
    return document.status === 'current' ? v.parse(schema, document.content) : undefined;
  } catch (error) {
    adapters.reportError('import.readJournal', error);
    return undefined;
  }
}

export function saveProgress(
  adapters: CoreAdapters,
  progress: ImportProgress,
  pendingRecords: readonly LogRecord[],
): Promise<void> {
  const pendingVersions = pendingRecords.map((record) => [record.id, getVersionTag(record)]);
  return writeEntry(adapters, PROGRESS_KEY, { ...progress, pendingVersions });
}

export function clearProgress(adapters: CoreAdapters): Promise<void> {
  return writeEntry(adapters, PROGRESS_KEY, undefined);
}

/** Resolves to how far an import or Undo got before the app was killed. */
export async function loadInterruptedProgress(
  adapters: CoreAdapters,
  logbook: Logbook,
): Promise<ImportProgress | undefined> {
  const entry = await readEntry(adapters, PROGRESS_KEY, progressSchema);
  if (!entry) return undefined;
  await logbook.loadRecords();
  const { pendingVersions, ...progress } = entry;
  const storedVersions = pendingVersions.filter(
    ([id, tag]) => getVersionTag(logbook.getRecord(id)) === tag,
  );
  return { ...progress, storedCount: progress.storedCount + storedVersions.length };
}

/** Remembers the versions that Undo wrote, so that the next import does not take them for edits. */
export function saveUndoTimestamps(
  adapters: CoreAdapters,
  records: readonly LogRecord[],
): Promise<void> {
  const timestamps = records.map(({ id, updatedAt }) => [id, updatedAt]);
  return writeEntry(adapters, UNDO_KEY, records.length > 0 ? { timestamps } : undefined);
}

export async function loadUndoTimestamps(adapters: CoreAdapters): Promise<Map<string, string>> {
  return new Map((await readEntry(adapters, UNDO_KEY, undoSchema))?.timestamps);
}
