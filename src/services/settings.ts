import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { timestampSchema } from '../domain/reading';
import { reportPreferencesSchema } from '../domain/reportPreferences';
import { targetsSchema } from '../domain/targets';
import { MEAL_TIMINGS } from '../domain/timingGuess';
import { UNIT_MODES } from '../domain/units';
import type { StorageAdapters } from './adapters';
import {
  parseVersionedJson,
  serializeVersionedJson,
  STORAGE_KEYS,
  StorageError,
  type KeyValueStorage,
} from './storage';

const settingsSchema = v.object({
  unitMode: v.fallback(v.picklist(UNIT_MODES), 'auto'),
  largeText: v.fallback(v.boolean(), false),
  lastTiming: v.fallback(v.picklist(MEAL_TIMINGS), 'BeforeMeal'),
  // An unreadable choice must not start uploads that the user had switched off.
  syncEnabled: v.fallback(v.boolean(), false),
  lastSyncAt: v.fallback(v.nullable(timestampSchema), null),
  /** Null until `initializeTypedReadingFlag` has run. */
  hasTypedReading: v.fallback(v.nullable(v.boolean()), null),
  targets: v.fallback(v.nullable(targetsSchema), null),
  reportPreferences: v.fallback(reportPreferencesSchema, {}),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const FALLBACK_SETTINGS: Settings = v.parse(settingsSchema, {});
const FIRST_LAUNCH_SETTINGS: Settings = { ...FALLBACK_SETTINGS, syncEnabled: true };

function parseSettings(json: string): Settings {
  const document = parseVersionedJson(json);
  if (document.status === 'newerVersion') {
    throw new StorageError('newerVersion', `${STORAGE_KEYS.settings} has a newer format version`);
  }
  if (document.status === 'malformed') return FALLBACK_SETTINGS;
  return v.parse(settingsSchema, document.content);
}

export class SettingsRepository {
  readonly store = createStore<Settings>(() => FALLBACK_SETTINGS);
  private readonly mutex = new Mutex();
  private isLoaded = false;

  private readonly storage: KeyValueStorage;

  constructor(adapters: StorageAdapters | KeyValueStorage) {
    this.storage = 'storage' in adapters ? adapters.storage : adapters;
  }

  /** Reads storage once. After a rejection, the next call reads again. */
  loadSettings(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isLoaded) return;
      const json = await this.storage.getItem(STORAGE_KEYS.settings);
      this.store.setState(json === null ? FIRST_LAUNCH_SETTINGS : parseSettings(json));
      this.isLoaded = true;
    });
  }

  /** Publishes `changes` only after they are stored. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await this.loadSettings();
    await this.mutex.runExclusive(async () => {
      const settings = { ...this.store.getState(), ...changes };
      await this.storage.setItem(STORAGE_KEYS.settings, serializeVersionedJson(settings));
      this.store.setState(settings);
    });
  }
}
