import { STORAGE_KEYS, type KeyValueStorage } from '../storage';
import { COMPACTION_SCOPES, type CompactionScope } from './syncStore';

const ACCOUNT_KEY = 'tallydrop:sync:account';
const COMPACTION_KEY = 'tallydrop:sync:compaction';

/** The sync state that survives a restart. Nothing is cached: the logbook removes the cursor. */
export class SyncMetadata {
  constructor(private readonly storage: KeyValueStorage) {}

  getCursor(): Promise<string | null> {
    return this.storage.getItem(STORAGE_KEYS.syncCursor);
  }

  /** Resolves to false, without writing, if `expectedCursor` was removed during the pull. */
  async replaceCursor(expectedCursor: string | null, cursor: string): Promise<boolean> {
    if ((await this.getCursor()) !== expectedCursor) return false;
    if (cursor !== expectedCursor) await this.storage.setItem(STORAGE_KEYS.syncCursor, cursor);
    return true;
  }

  /** Stores the first account that it receives, and resolves to false for any other. */
  async bindAccount(accountId: string): Promise<boolean> {
    const boundAccountId = await this.storage.getItem(ACCOUNT_KEY);
    if (boundAccountId !== null) return boundAccountId === accountId;
    await this.storage.setItem(ACCOUNT_KEY, accountId);
    return true;
  }

  /** The account key goes last, so that an interruption cannot pair a new account and old state. */
  async unbindAccount(): Promise<void> {
    for (const key of [STORAGE_KEYS.syncCursor, COMPACTION_KEY, ACCOUNT_KEY]) {
      await this.storage.removeItem(key);
    }
  }

  async getCompactionScope(): Promise<CompactionScope> {
    const storedScope = await this.storage.getItem(COMPACTION_KEY);
    return COMPACTION_SCOPES.find((scope) => scope === storedScope) ?? 'smallFiles';
  }

  async widenCompactionScope(scope: CompactionScope): Promise<void> {
    const currentScope = await this.getCompactionScope();
    if (COMPACTION_SCOPES.indexOf(scope) > COMPACTION_SCOPES.indexOf(currentScope)) {
      await this.storage.setItem(COMPACTION_KEY, scope);
    }
  }

  resetCompactionScope(): Promise<void> {
    return this.storage.removeItem(COMPACTION_KEY);
  }
}
