import type { LogRecord } from '../../domain/reading';

export type AccountStatus =
  { state: 'signedIn'; accountId: string } | { state: 'signedOut' | 'needsAccount' };

export type AccountChoice = 'chosen' | 'cancelled' | 'consentRefused';

/**
 * One opaque entry for each cloud file that the device has read, by file id. A file whose entry
 * the store cannot parse is read again.
 */
export type Cursor = ReadonlyMap<string, string>;

/** Why a completely downloaded file holds more than its `records`. */
export type FileProblem = 'newerData' | 'corruptData';

export interface PulledFile {
  id: string;
  cursorEntry: string;
  /** Schema-valid records. One id can appear in several versions. */
  records: LogRecord[];
  problem: FileProblem | undefined;
}

export interface ReadFailure {
  fileId: string;
  error: unknown;
}

export interface PullPage {
  files: PulledFile[];
  failures: ReadFailure[];
  /** The files of the cursor that no longer exist. */
  removedFileIds: string[];
  /** False when `files` hold every version that the removed files held. */
  mayLackVersions: boolean;
  /** The requested `skippedFileIds` that still exist. */
  skippedFileIds: string[];
  remainingFileCount: number;
}

export interface RequestOptions {
  signal?: AbortSignal;
  /** If another account is signed in, the call rejects with `accountChanged`. */
  accountId?: string;
  /** Called when a request is overdue but has not timed out yet. */
  onStall?: () => void;
}

export interface PullOptions extends RequestOptions {
  skippedFileIds?: readonly string[];
}

export type CloudErrorCode =
  'unreachable' | 'signedOut' | 'needsAccount' | 'accountChanged' | 'cloudFull' | 'cloudErased';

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

/** An ordinary state of a device, not a fault. */
export class AccountMissingError extends CloudError {}

export function requireAccountId(account: AccountStatus): string {
  if (account.state === 'signedIn') return account.accountId;
  throw new AccountMissingError(account.state, `Account state is ${account.state}`);
}

/**
 * The user's private cloud. A method that takes options times out its own requests, rejects only
 * with CloudError, and on abort rejects immediately and starts no further request.
 */
export interface SyncStore {
  status(options?: RequestOptions): Promise<AccountStatus>;
  pull(since: Cursor, options?: PullOptions): Promise<PullPage>;
  /** Adds versions without replacing any, so a repeated push is harmless. */
  push(changes: readonly LogRecord[], options?: RequestOptions): Promise<void>;
  /** Returns a test of whether the files of `cursor` hold a given version. It makes no request. */
  createVersionLookup(cursor: Cursor): (record: LogRecord) => boolean;
  /** Resolves to the files that it left alone because it could not read them. */
  mergeSmallFiles(cursor: Cursor, options?: RequestOptions): Promise<ReadFailure[]>;
  /**
   * Erases the content of purged readings, and whatever cannot be parsed in `unreadableFileIds`.
   * Resolves like `mergeSmallFiles`.
   */
  erasePurgedData(
    cursor: Cursor,
    unreadableFileIds: readonly string[],
    options?: RequestOptions,
  ): Promise<ReadFailure[]>;
  /** Defined where the user picks the account. */
  accountPicker?: {
    chooseAccount(): Promise<AccountChoice>;
    getAccountName(): Promise<string | null>;
  };
}
