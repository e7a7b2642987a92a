import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import type { StorageAdapters } from '../adapters';
import { ReplicatedValue } from '../replicatedValue';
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
  /** Set from the import of a saved copy until the next complete pull. */
  copyImportedAtMs: v.optional(v.number()),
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
  /** Replicated, because a logbook restored from the replica must not join another account. */
  private readonly storedAccountId: ReplicatedValue;

  constructor(private readonly adapters: StorageAdapters) {
    this.storedAccountId = new ReplicatedValue(adapters, ACCOUNT_KEY);
  }

  /** Must resolve before any other call. It reads storage once. */
  async loadMetadata(): Promise<void> {
    if (this.isLoaded) return;
    const { storage } = this.adapters;
    const result = v.safeParse(tasksJsonSchema, await storage.getItem(TASKS_KEY));
    if (result.success) this.tasks = result.output;
    else await storage.removeItem(VERSION_1_COMPACTION_KEY);

    this.accountId = await this.storedAccountId.readValue();
    this.isLoaded = true;
  }

  getAccountId(): string | null {
    return this.accountId;
  }

  async bindAccount(accountId: string): Promise<void> {
    await this.storedAccountId.writeValue(accountId);
    this.accountId = accountId;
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
}
