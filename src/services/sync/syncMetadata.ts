import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import type { StorageAdapters } from '../adapters';
import { serializeVersionedJson } from '../storage';

const ACCOUNT_KEY = 'tallydrop:sync:account';
const TASKS_KEY = 'tallydrop:sync:tasks';
const TASKS_VERSION = 1;
const VERSION_1_COMPACTION_KEY = 'tallydrop:sync:compaction';

const tasksSchema = v.object({
  /** Queued purges are not pushed until the user approves them. */
  arePurgesHeld: v.boolean(),
  /** The cloud may lack versions that are marked as synced. */
  isReconciliationDue: v.boolean(),
  /** The cloud may hold content of purged readings. */
  isErasureDue: v.boolean(),
  /** The files whose unreadable data the user agreed to erase. */
  unreadableFileIds: v.array(v.string()),
});
const tasksJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ ...tasksSchema.entries, version: v.literal(TASKS_VERSION) }),
);

export type SyncTasks = v.InferOutput<typeof tasksSchema>;

/** Safe when nothing is known about the origin of the logbook, as after release 1.0. */
const INITIAL_TASKS: SyncTasks = {
  arePurgesHeld: true,
  isReconciliationDue: true,
  isErasureDue: false,
  unreadableFileIds: [],
};

/** The account that this logbook syncs with, and the work that must survive a restart. */
export class SyncMetadata {
  private accountId: string | null = null;
  private tasks = INITIAL_TASKS;
  private isLoaded = false;

  constructor(private readonly adapters: StorageAdapters) {}

  /** Must resolve before any other call. It reads storage once. */
  async loadMetadata(): Promise<void> {
    if (this.isLoaded) return;
    const { storage } = this.adapters;
    const result = v.safeParse(tasksJsonSchema, await storage.getItem(TASKS_KEY));
    if (result.success) this.tasks = result.output;
    else await storage.removeItem(VERSION_1_COMPACTION_KEY);

    const primaryId = await storage.getItem(ACCOUNT_KEY);
    const replicaId = await this.readReplicaAccountId();
    this.accountId = primaryId ?? replicaId;
    if (this.accountId !== null && primaryId !== replicaId) await this.bindAccount(this.accountId);
    this.isLoaded = true;
  }

  getAccountId(): string | null {
    return this.accountId;
  }

  /** Also writes the replica, because a logbook restored from it must not join another account. */
  async bindAccount(accountId: string): Promise<void> {
    const { storage, replicaStorage, reportError } = this.adapters;
    await storage.setItem(ACCOUNT_KEY, accountId);
    this.accountId = accountId;
    await replicaStorage
      .setItem(ACCOUNT_KEY, accountId)
      .catch((error: unknown) => reportError('sync.writeReplicaAccount', error));
  }

  getTasks(): SyncTasks {
    return this.tasks;
  }

  async updateTasks(changes: Partial<SyncTasks>): Promise<void> {
    const tasks = { ...this.tasks, ...changes };
    if (shallow(tasks, this.tasks)) return;
    await this.adapters.storage.setItem(TASKS_KEY, serializeVersionedJson(tasks, TASKS_VERSION));
    this.tasks = tasks;
  }

  private async readReplicaAccountId(): Promise<string | null> {
    try {
      return await this.adapters.replicaStorage.getItem(ACCOUNT_KEY);
    } catch (error) {
      this.adapters.reportError('sync.readReplicaAccount', error);
      return null;
    }
  }
}
