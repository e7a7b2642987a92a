import pTimeout from 'p-timeout';
import {
  CloudError,
  requireAccountId,
  type AccountStatus,
  type RequestOptions,
} from '../syncStore';

export const REQUEST_TIMEOUT_MS = 30_000;
const STALL_THRESHOLD_MS = 10_000;

export interface ListedFile {
  id: string;
  /** Defined where the cloud lists sizes. */
  byteCount?: number;
}

/** A flat directory of write-once text files in the user's cloud account. */
export interface CloudDirectory {
  getAccountStatus(): Promise<AccountStatus>;
  listFiles(): Promise<ListedFile[]>;
  /** Rejects if the file does not exist. The result may be truncated. */
  readFile(fileId: string): Promise<string>;
  /** Stores `content` under a new unique id. */
  createFile(content: string): Promise<void>;
  /** Resolves if the file does not exist. */
  removeFile(fileId: string): Promise<void>;
}

type RequestInterceptor = <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;

export function interceptRequests(
  directory: CloudDirectory,
  intercept: RequestInterceptor,
): CloudDirectory {
  return {
    getAccountStatus: () => intercept(() => directory.getAccountStatus()),
    listFiles: () => intercept(() => directory.listFiles()),
    readFile: (fileId) => intercept(() => directory.readFile(fileId)),
    createFile: (content) => intercept(() => directory.createFile(content)),
    removeFile: (fileId) => intercept(() => directory.removeFile(fileId)),
  };
}

/** Rejects unless `accountId` is signed in. Without `accountId` it makes no request. */
export async function verifyAccount(directory: CloudDirectory, accountId?: string): Promise<void> {
  if (accountId === undefined) return;
  if (requireAccountId(await directory.getAccountStatus()) !== accountId) {
    throw new CloudError('accountChanged', 'Signed-in account differs from accountId');
  }
}

/** Applies `options` and the timeout to each request, and converts every failure to CloudError. */
export function guardRequests(
  directory: CloudDirectory,
  { signal, accountId, onStall }: RequestOptions = {},
): CloudDirectory {
  const guardedDirectory = interceptRequests(directory, async (sendRequest) => {
    if (signal?.aborted) throw new CloudError('unreachable', 'Request aborted before it was sent');
    const stallTimer = onStall && setTimeout(onStall, STALL_THRESHOLD_MS);
    try {
      return await pTimeout(sendRequest(), { milliseconds: REQUEST_TIMEOUT_MS, signal });
    } catch (error) {
      throw error instanceof CloudError ? error : new CloudError('unreachable', String(error));
    } finally {
      clearTimeout(stallTimer);
    }
  });
  return {
    ...guardedDirectory,
    createFile: async (content) => {
      await verifyAccount(guardedDirectory, accountId);
      await guardedDirectory.createFile(content);
    },
  };
}
