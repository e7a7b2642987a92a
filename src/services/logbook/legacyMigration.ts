import { isLive } from '../../domain/reading';
import type { CoreAdapters } from '../adapters';
import { STORAGE_KEYS } from '../storage';
import { createMonthLoss } from './monthLoss';
import { parsePartition } from './partitionFormat';
import { getMonthRange } from './partitionKeys';
import type { PartitionRepository } from './partitionRepository';
import { getQuarantinedPartitionKey } from './quarantine';
import type { RecordIndex } from './recordIndex';
import { salvageEntries } from './salvage';

const { legacyCorruptionNotice, legacyMarkerPrefix, quarantinePrefix } = STORAGE_KEYS;

/** Release 1.0 kept its quarantine even after the cloud had restored the month. */
function isRestored(index: RecordIndex, partitionKey: string, text: string): boolean {
  const entries = salvageEntries(text);
  if (entries.length > 0) return entries.every(({ id }) => index.getRecord(id));
  return index
    .getPartitionRecords(partitionKey)
    .some((record) => isLive(record) && record.syncState === 'synced');
}

/** Salvages the readings that release 1.0 hid, and marks the month as incomplete. */
async function migrateQuarantinedText(
  adapters: CoreAdapters,
  { table, loader, writer }: PartitionRepository,
  quarantineKey: string,
  isNoticePending: boolean,
): Promise<void> {
  const partition = table.getPartition(getQuarantinedPartitionKey(quarantineKey));
  const text = (await adapters.storage.getItem(quarantineKey)) ?? '';
  if (!getMonthRange(partition.key) || isRestored(table.index, partition.key, text)) {
    return adapters.storage.removeItem(quarantineKey);
  }
  await loader.loadPartition(partition.key);
  // A known id was stored after the quarantine, so that version is at least as recent.
  const hiddenRecords = parsePartition(partition.key, text).records.filter(
    ({ id }) => !table.index.getRecord(id),
  );
  const loss = { ...createMonthLoss(null, adapters.getNowMs()), isNoticePending };
  const { metadata } = partition;
  partition.metadata = { ...metadata, loss };
  try {
    await writer.writeRecords(
      partition.key,
      hiddenRecords.map((record) => ({ ...record, syncState: 'local' })),
      {},
    );
  } catch (error) {
    // A stored loss would mark this text as migrated.
    partition.metadata = metadata;
    partition.isDirty = true;
    await writer.tryFlushPartition(partition);
    throw error;
  }
}

/**
 * Converts and removes the keys that only release 1.0 wrote. Every partition must be loaded and
 * repaired, because a marker is the only evidence of a lost month until then.
 */
export async function migrateLegacyKeys(
  adapters: CoreAdapters,
  repository: PartitionRepository,
  storedKeys: readonly string[],
): Promise<void> {
  const isNoticePending = storedKeys.includes(legacyCorruptionNotice);
  // Since release 1.1, a month with quarantined text always has a `loss`.
  const legacyQuarantineKeys = storedKeys
    .filter((key) => key.startsWith(quarantinePrefix))
    .filter((key) => !repository.table.getPartition(getQuarantinedPartitionKey(key)).metadata.loss);
  for (const key of legacyQuarantineKeys) {
    await migrateQuarantinedText(adapters, repository, key, isNoticePending);
  }
  if (isNoticePending) await adapters.storage.removeItem(legacyCorruptionNotice);
  for (const markerKey of storedKeys.filter((key) => key.startsWith(legacyMarkerPrefix))) {
    await adapters.storage.removeItem(markerKey);
  }
}
