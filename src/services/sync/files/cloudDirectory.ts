import pTimeout from 'p-timeout';
import { CloudError, type AccountStatus } from '../syncStore';

export const REQUEST_TIMEOUT_MS = 30_000;

/** A flat directory of write-once text files in the user's cloud account. */
export interface CloudDirectory {
  getAccountStatus(): Promise<AccountStatus>;
  listFileIds(): Promise<string[]>;
  /** Rejects if the file does not exist. */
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
    listFileIds: () => intercept(() => directory.listFileIds()),
    readFile: (fileId) => intercept(() => directory.readFile(fileId)),
    createFile: (content) => intercept(() => directory.createFile(content)),
    removeFile: (fileId) => intercept(() => directory.removeFile(fileId)),
  };
}

/** Applies the timeout and `signal` to each request, and converts every failure to CloudError. */
export function guardRequests(directory: CloudDirectory, signal?: AbortSignal): CloudDirectory {
  return interceptRequests(directory, async (sendRequest) => {
    if (signal?.aborted) throw new CloudError('unreachable', 'Request aborted before it was sent');
    try {
      return await pTimeout(sendRequest(), { milliseconds: REQUEST_TIMEOUT_MS, signal });
    } catch (error) {
      throw error instanceof CloudError ? error : new CloudError('unreachable', String(error));
    }
  });
}
