import type { CloudDirectory, ListedFile } from '../../src/services/sync/files/cloudDirectory';
import { CloudError, type AccountStatus } from '../../src/services/sync/syncStore';

/** The server side of the stand-in cloud. Several connections can share one instance. */
export class MemoryDirectory implements CloudDirectory {
  /** Distinguishes this instance from the one that a page reload discarded. */
  readonly instanceId = Math.random().toString(36).slice(2);
  readonly files = new Map<string, string>();
  isFull = false;
  private readonly byteCountsById = new Map<string, number>();
  private accountNumber = 1;
  private createdFileCount = 0;

  /** Simulates the user deleting the app's data in the cloud's own settings. */
  eraseFiles(): void {
    this.files.clear();
  }

  /** Signs every connection in to a different, empty account. */
  switchAccount(): void {
    this.accountNumber += 1;
    this.eraseFiles();
  }

  async getAccountStatus(): Promise<AccountStatus> {
    return { state: 'signedIn', accountId: `account-${this.accountNumber}` };
  }

  async listFiles(): Promise<ListedFile[]> {
    return Array.from(this.files.keys(), (id) => ({ id, byteCount: this.byteCountsById.get(id) }));
  }

  async readFile(fileId: string): Promise<string> {
    const content = this.files.get(fileId);
    if (content === undefined) throw new Error(`File ${fileId} does not exist`);
    return content;
  }

  async createFile(content: string): Promise<void> {
    if (this.isFull) throw new CloudError('cloudFull', 'MemoryDirectory.isFull is true');
    this.createdFileCount += 1;
    const fileId = `${this.instanceId}-${this.createdFileCount}`;
    this.files.set(fileId, content);
    this.byteCountsById.set(fileId, new TextEncoder().encode(content).length);
  }

  async removeFile(fileId: string): Promise<void> {
    this.files.delete(fileId);
  }
}
