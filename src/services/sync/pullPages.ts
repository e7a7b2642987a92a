import type { Cursor, PullPage, RequestOptions, SyncStore } from './syncStore';

export interface TransferOptions extends RequestOptions {
  /** Called between the steps of a long transfer, with the finished fraction. */
  onProgress?: (fraction: number) => void;
}

/**
 * Pulls until every file is read or has failed, and resolves to the ids of the failed files.
 * `handlePage` must add the files of the page to `cursor`.
 */
export async function pullPages(
  syncStore: SyncStore,
  cursor: Cursor,
  options: TransferOptions,
  handlePage: (page: PullPage) => void | Promise<void>,
): Promise<string[]> {
  let skippedFileIds: string[] = [];
  let finishedCount = 0;
  for (;;) {
    const page = await syncStore.pull(cursor, { ...options, skippedFileIds });
    await handlePage(page);
    // After a failure the next listing shows whether another device has replaced the file.
    if (page.remainingFileCount === 0 && page.failures.length === 0) return page.skippedFileIds;
    skippedFileIds = [...page.skippedFileIds, ...page.failures.map((failure) => failure.fileId)];
    finishedCount += page.files.length;
    if (page.files.length > 0) {
      options.onProgress?.(finishedCount / (finishedCount + page.remainingFileCount));
    }
  }
}
