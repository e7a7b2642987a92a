import type { StorageAdapters } from '../adapters';
import { STORAGE_KEYS } from '../storage';

/** Tells sync that records it has already pulled may be gone. The caller serializes all calls. */
export class DataLossSignal {
  private hasUnpersistedLoss = false;

  constructor(private readonly adapters: StorageAdapters) {}

  raise(): void {
    this.hasUnpersistedLoss = true;
  }

  /** Must resolve before a repair, after which a restart could not detect the loss again. */
  async persist(): Promise<void> {
    if (!this.hasUnpersistedLoss) return;
    await this.adapters.storage.setItem(STORAGE_KEYS.dataLossSignal, 'true');
    this.hasUnpersistedLoss = false;
  }

  /** For deletions, which full storage must not prevent. The signal stays raised in memory. */
  async tryPersist(): Promise<void> {
    await this.persist().catch((error: unknown) =>
      this.adapters.reportError('logbook.persistDataLossSignal', error),
    );
  }

  /** Clears the signal only after `handleLoss` resolves. */
  async consume(handleLoss: () => Promise<void>): Promise<void> {
    const isPersisted = (await this.adapters.storage.getItem(STORAGE_KEYS.dataLossSignal)) !== null;
    if (!isPersisted && !this.hasUnpersistedLoss) return;
    await handleLoss();
    this.hasUnpersistedLoss = false;
    await this.adapters.storage.removeItem(STORAGE_KEYS.dataLossSignal);
  }
}
