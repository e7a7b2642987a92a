import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { StorageAdapters } from './adapters';
import { ReplicaWriter } from './replicaWriter';
import {
  applySettingsChanges,
  DEFAULT_SETTINGS,
  isCompleteDocument,
  parseSettingsDocument,
  selectValidFields,
  serializeSettingsDocument,
  toSettings,
  type Settings,
  type SettingsDocument,
} from './settingsFormat';
import { STORAGE_KEYS, StorageError, type KeyValueStorage } from './storage';

export type { Settings };

/** Null for an absent value, and undefined for a failed read. */
type StoredJson = string | null | undefined;

export class SettingsRepository {
  readonly store = createStore<Settings>(() => DEFAULT_SETTINGS);
  private readonly mutex = new Mutex();
  private readonly replicaWriter: ReplicaWriter;
  private document: SettingsDocument = {};
  private isLoaded = false;

  constructor(private readonly adapters: StorageAdapters) {
    this.replicaWriter = new ReplicaWriter(adapters);
  }

  /** Reads storage once. After a rejection, the next call reads again. */
  loadSettings(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isLoaded) return;
      const primaryJson = await this.readJson(this.adapters.storage);
      const primary = parseSettingsDocument(primaryJson);
      if (primaryJson && isCompleteDocument(primary)) {
        this.publishDocument(primary);
        this.replicaWriter.enqueueWrite(STORAGE_KEYS.settings, primaryJson);
      } else {
        await this.recoverSettings(primaryJson);
      }
      this.isLoaded = true;
    });
  }

  /** Publishes `changes` only after they are stored. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await this.loadSettings();
    const allChanges =
      'syncEnabled' in changes ? { ...changes, isResetNoticePending: false } : changes;
    await this.mutex.runExclusive(async () => {
      const document = applySettingsChanges(this.document, allChanges);
      await this.writeDocument(document);
      this.document = document;
      this.store.setState(allChanges);
    });
  }

  /** Removes the targets and report details from both copies, unknown nested fields included. */
  async erasePersonalDetails(): Promise<void> {
    await this.loadSettings();
    await this.mutex.runExclusive(async () => {
      const document = { ...this.document, targets: null, reportPreferences: {} };
      const json = serializeSettingsDocument(document);
      await this.replicaWriter.writeDeletion(STORAGE_KEYS.settings, json);
      await this.adapters.storage.setItem(STORAGE_KEYS.settings, json);
      this.publishDocument(document);
    });
  }

  /** Resolves once every queued write to the replica has been attempted. */
  flushReplica(): Promise<void> {
    return this.replicaWriter.flushWrites();
  }

  /** Takes each field from the primary copy if it is valid there, and otherwise from the replica. */
  private async recoverSettings(primaryJson: StoredJson): Promise<void> {
    const replicaJson = await this.readJson(this.adapters.replicaStorage);
    if (primaryJson === null && replicaJson === null) {
      return this.publishDocument({ ...DEFAULT_SETTINGS, syncEnabled: true });
    }
    const primary = parseSettingsDocument(primaryJson);
    const replica = parseSettingsDocument(replicaJson);
    const validFields = { ...selectValidFields(replica), ...selectValidFields(primary) };
    const isSyncChoiceLost = validFields.syncEnabled === undefined;
    if (isSyncChoiceLost && primaryJson === undefined) {
      throw new StorageError('unreadable', `Neither copy of ${STORAGE_KEYS.settings} is readable`);
    }
    if (isSyncChoiceLost) validFields.isResetNoticePending = true;
    this.publishDocument({ ...DEFAULT_SETTINGS, ...replica, ...primary, ...validFields });

    // A copy whose read failed may be the newer one, so only a later update overwrites it.
    if (primaryJson === undefined || replicaJson === undefined) return;
    await this.writeDocument(this.document).catch((error: unknown) =>
      this.adapters.reportError('settings.repairCopies', error),
    );
  }

  private async readJson(storage: KeyValueStorage): Promise<StoredJson> {
    try {
      return await storage.getItem(STORAGE_KEYS.settings);
    } catch (error) {
      this.adapters.reportError('settings.readCopy', error);
      return undefined;
    }
  }

  private async writeDocument(document: SettingsDocument): Promise<void> {
    const json = serializeSettingsDocument(document);
    await this.adapters.storage.setItem(STORAGE_KEYS.settings, json);
    this.replicaWriter.enqueueWrite(STORAGE_KEYS.settings, json);
  }

  private publishDocument(document: SettingsDocument): void {
    this.document = document;
    this.store.setState(toSettings(document));
  }
}
