import type { CoreAdapters, LifecycleAdapters } from '../adapters';
import type { Logbook } from '../logbook/logbook';
import type { ReadingCommands } from '../logbook/readingCommands';
import type { SettingsRepository } from '../settings';
import type { SyncStore } from './syncStore';

export interface SyncDependencies {
  /** Null where the native module is absent. */
  syncStore: SyncStore | null;
  logbook: Logbook;
  commands: ReadingCommands;
  settings: SettingsRepository;
  adapters: CoreAdapters & LifecycleAdapters;
}
