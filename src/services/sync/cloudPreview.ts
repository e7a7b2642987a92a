import { isLive, type LogRecord } from '../../domain/reading';
import { selectWinningVersions } from './merge';
import { pullPages, type TransferOptions } from './pullPages';
import { CloudError, requireAccountId, type SyncStore } from './syncStore';

export interface CloudPreview {
  accountId: string;
  readingCount: number;
}

/** Counts the readings of the signed-in account without storing any. */
export async function previewCloud(
  syncStore: SyncStore,
  options: TransferOptions,
): Promise<CloudPreview> {
  const accountId = requireAccountId(await syncStore.status(options));
  const cursor = new Map<string, string>();
  const records: LogRecord[] = [];
  const failedFileIds = await pullPages(syncStore, cursor, { ...options, accountId }, (page) => {
    for (const file of page.files) {
      cursor.set(file.id, file.cursorEntry);
      records.push(...file.records);
    }
  });
  if (failedFileIds.length > 0) {
    throw new CloudError('unreachable', `Download of ${failedFileIds.length} files failed`);
  }
  const readings = Array.from(selectWinningVersions(records).values()).filter(isLive);
  return { accountId, readingCount: readings.length };
}
