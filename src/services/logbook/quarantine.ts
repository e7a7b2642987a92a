import type { CoreAdapters } from '../adapters';
import { removeKeys, STORAGE_KEYS } from '../storage';

const { partitionPrefix, quarantinePrefix } = STORAGE_KEYS;

function getQuarantinePrefix(partitionKey: string): string {
  return `${partitionKey.replace(partitionPrefix, quarantinePrefix)}:`;
}

export function getQuarantinedPartitionKey(quarantineKey: string): string {
  const [month] = quarantineKey.slice(quarantinePrefix.length).split(':');
  return partitionPrefix + month;
}

/** Keeps the exact text of a partition that could not be repaired, before it is overwritten. */
export function quarantineText(
  { storage, createId }: CoreAdapters,
  partitionKey: string,
  text: string,
): Promise<void> {
  return storage.setItem(getQuarantinePrefix(partitionKey) + createId(), text);
}

export function removeQuarantinedTexts(
  { storage }: CoreAdapters,
  partitionKey: string,
): Promise<void> {
  return removeKeys(storage, getQuarantinePrefix(partitionKey));
}

export async function clearQuarantine({ storage }: CoreAdapters): Promise<void> {
  await removeKeys(storage, quarantinePrefix);
  await storage.removeItem(STORAGE_KEYS.legacyCorruptionNotice);
}
