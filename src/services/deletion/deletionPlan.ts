import { isLive, type LogRecord } from '../../domain/reading';
import type { CoreAdapters } from '../adapters';
import type { Logbook } from '../logbook/logbook';
import type { ReadingCommands } from '../logbook/readingCommands';
import type { ReportExporter } from '../reportExporter';
import type { SettingsRepository } from '../settings';
import { selectWinningVersions } from '../sync/merge';
import type { TransferOptions } from '../sync/pullPages';
import type { SyncEngine } from '../sync/syncEngine';
import { AccountMissingError } from '../sync/syncStore';
import type { WatchInbox } from '../watch/watchInbox';

export interface DeletionDependencies {
  adapters: CoreAdapters & { reportExporter: ReportExporter };
  logbook: Logbook;
  commands: ReadingCommands;
  settings: SettingsRepository;
  syncEngine: SyncEngine;
  watchInbox: WatchInbox;
}

/** `deviceExceptCloud` leaves a cloud copy that may exist; with `device` there is none. */
export const DELETION_SCOPES = ['everywhere', 'deviceExceptCloud', 'device'] as const;
export type DeletionScope = (typeof DELETION_SCOPES)[number];

/** What the confirmation dialogs describe, and all that a confirmed deletion erases. */
export interface DeletionPlan {
  scope: DeletionScope;
  readingCount: number;
  /** True when data that `readingCount` could not include is erased as well. */
  hasUnreadableData: boolean;
  /** Unsent purges from an earlier deletion, which this one sends too. */
  heldPurgeCount: number;
  recordIds: string[];
  /** Cloud versions that the logbook could not store. */
  unstoredRecords: LogRecord[];
  unreadableFileIds: string[];
  watchMessageKeys: string[];
}

async function pullAndChooseScope(
  { syncEngine, adapters }: DeletionDependencies,
  options: TransferOptions,
): Promise<DeletionScope> {
  let isAccountMissing: boolean;
  try {
    if (await syncEngine.pullWholeCloud(options)) return 'everywhere';
    isAccountMissing = ['off', 'unavailable'].includes(syncEngine.store.getState().status);
  } catch (error) {
    if (options.signal?.aborted) throw error;
    adapters.reportError('deletion.pullWholeCloud', error);
    isAccountMissing = error instanceof AccountMissingError;
  }
  const hasNeverSynced = syncEngine.localState.metadata.getAccountId() === null;
  return isAccountMissing && hasNeverSynced ? 'device' : 'deviceExceptCloud';
}

/** Sync and the watch inbox must be suspended. Nothing is erased yet. */
export async function planDeletion(
  dependencies: DeletionDependencies,
  options: TransferOptions,
): Promise<DeletionPlan> {
  const { logbook, syncEngine, watchInbox } = dependencies;
  const { localState } = syncEngine;
  await logbook.loadRecords();
  const scope = await pullAndChooseScope(dependencies, options);
  const watchMessageKeys = await watchInbox.importMessages();

  const reachesCloud = scope === 'everywhere';
  const records = logbook.getAllRecords();
  const unstoredRecords = reachesCloud ? Array.from(localState.unstoredRecords.values()) : [];
  const unreadableFileIds = reachesCloud ? Array.from(localState.problemsByFileId.keys()) : [];
  const winners = Array.from(selectWinningVersions([...records, ...unstoredRecords]).values());
  const { loadFailure, hasCorruptData } = logbook.store.getState();
  const unreadableItemCount = unreadableFileIds.length + watchMessageKeys.length;
  return {
    scope,
    readingCount: winners.filter(isLive).length,
    hasUnreadableData: loadFailure !== undefined || hasCorruptData || unreadableItemCount > 0,
    heldPurgeCount: reachesCloud ? localState.getHeldPurgeCount() : 0,
    recordIds: records.map((record) => record.id),
    unstoredRecords,
    unreadableFileIds,
    watchMessageKeys,
  };
}
