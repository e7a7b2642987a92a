import { STORAGE_KEYS, type KeyValueStorage } from '../storage';

/** Tells sync that records it has already pulled may be gone. The caller serializes all calls. */
export class DataLossSignal {
  private hasUnpersistedLoss = false;

  constructor(private readonly storage: KeyValueStorage) {}

  raise(): void {
    this.hasUnpersistedLoss = true;
  }

  /** Must resolve before a repair, after which a restart could not detect the loss again. */
  async persist(): Promise<void> {
    if (!this.hasUnpersistedLoss) return;
    await this.storage.setItem(STORAGE_KEYS.dataLossSignal, 'true');
    this.hasUnpersistedLoss = false;
  }

  /** Clears the signal only after `handleLoss` resolves. */
  async consume(handleLoss: () => Promise<void>): Promise<void> {
    const isPersisted = (await this.storage.getItem(STORAGE_KEYS.dataLossSignal)) !== null;
    if (!isPersisted && !this.hasUnpersistedLoss) return;
    await handleLoss();
    this.hasUnpersistedLoss = false;
    await this.storage.removeItem(STORAGE_KEYS.dataLossSignal);
  }
}
