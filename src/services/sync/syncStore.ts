import type { LogRecord } from '../../domain/reading';

export type AccountStatus =
  { state: 'signedIn'; accountId: string } | { state: 'signedOut' | 'needsAccount' };

export interface PullPage {
  /** Schema-valid records. One id can appear in several versions. */
  records: LogRecord[];
  cursor: string;
  /** True when `since` was null or lost, so this page starts a pull of the whole cloud. */
  startsFullPull: boolean;
  hasMore: boolean;
}

/**
 * What a compaction removes. `smallFiles` only merges, `supersededVersions` erases old content
 * from the whole cloud, and `unreadableData` also erases whatever cannot be parsed.
 */
export const COMPACTION_SCOPES = ['smallFiles', 'supersededVersions', 'unreadableData'] as const;
export type CompactionScope = (typeof COMPACTION_SCOPES)[number];

export type CloudErrorCode = 'unreachable' | 'signedOut' | 'cloudFull' | 'cloudErased';

export class CloudError extends Error {
  constructor(
    readonly code: CloudErrorCode,
    message: string,
    /** The minimum delay that the server requested before the next attempt. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

/**
 * The user's private cloud. A method that takes `signal` times out its own requests, rejects only
 * with CloudError, and on abort rejects immediately and starts no further request.
 */
export interface SyncStore {
  status(signal?: AbortSignal): Promise<AccountStatus>;
  /** `since` is the opaque cursor of an earlier page, never a time. */
  pull(since: string | null, signal?: AbortSignal): Promise<PullPage>;
  /** Adds versions without replacing any, so a repeated push is harmless. */
  push(changes: readonly LogRecord[], signal?: AbortSignal): Promise<void>;
  /** Compacts the data that `cursor` covers. The winning version of each id always remains. */
  compactData(cursor: string, scope: CompactionScope, signal?: AbortSignal): Promise<void>;
  /** Defined where the user picks the account. Resolves to false if the user cancels. */
  chooseAccount?(): Promise<boolean>;
}
