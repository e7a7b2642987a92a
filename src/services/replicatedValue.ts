import type { StorageAdapters } from './adapters';

/** One string in both copies. A failure of the replica is only reported. */
export class ReplicatedValue {
  /** Undefined until storage has been read. */
  private value: string | null | undefined;

  constructor(
    private readonly adapters: StorageAdapters,
    private readonly key: string,
  ) {}

  /** Reads storage once, and repairs the copy that lacks the value. */
  async readValue(): Promise<string | null> {
    if (this.value !== undefined) return this.value;
    const primaryValue = await this.adapters.storage.getItem(this.key);
    const replicaValue = await this.readReplica();
    const value = primaryValue ?? replicaValue;
    if (value !== null && primaryValue !== replicaValue) await this.writeValue(value);
    this.value = value;
    return value;
  }

  async writeValue(value: string): Promise<void> {
    const { storage, replicaStorage, reportError } = this.adapters;
    await storage.setItem(this.key, value);
    this.value = value;
    await replicaStorage
      .setItem(this.key, value)
      .catch((error: unknown) => reportError('replica.writeValue', error));
  }

  private async readReplica(): Promise<string | null> {
    try {
      return await this.adapters.replicaStorage.getItem(this.key);
    } catch (error) {
      this.adapters.reportError('replica.readValue', error);
      return null;
    }
  }
}
