import type { Unsubscribe } from './adapters';
import { Environment } from './environment';
import { Logbook } from './logbook/logbook';
import { ReadingCommands } from './logbook/readingCommands';
import type { PlatformAdapters } from './platformAdapters';
import { SettingsRepository } from './settings';
import { SyncEngine } from './sync/syncEngine';
import type { SyncStore } from './sync/syncStore';
import { initializeTypedReadingFlag } from './typedReadingFlag';
import { WatchInbox } from './watch/watchInbox';
import type { WatchLink } from './watch/watchLink';

export interface AppServices {
  adapters: PlatformAdapters;
  environment: Environment;
  settings: SettingsRepository;
  logbook: Logbook;
  commands: ReadingCommands;
  syncEngine: SyncEngine;
  watchInbox: WatchInbox;
}

/** `syncStore` and `watchLink` are null where their native module is absent. */
export function createAppServices(
  adapters: PlatformAdapters,
  syncStore: SyncStore | null,
  watchLink: WatchLink | null,
): AppServices {
  const environment = new Environment(adapters);
  const settings = new SettingsRepository(adapters.storage);
  const logbook = new Logbook(adapters);
  const commands = new ReadingCommands(logbook, adapters.getNowMs);
  const syncEngine = new SyncEngine({ syncStore, logbook, commands, settings, adapters });
  const watchInbox = new WatchInbox({ watchLink, logbook, settings, adapters });
  return { adapters, environment, settings, logbook, commands, syncEngine, watchInbox };
}

/** Loads what Home shows. It never rejects: the logbook publishes its failures for display. */
export async function loadInitialData({ settings, logbook }: AppServices): Promise<void> {
  await Promise.allSettled([settings.loadSettings(), logbook.loadRecentRecords()]);
}

/** Starts the work that Home does not wait for. Each sync run also retries a failed load. */
export function startBackgroundWork(services: AppServices): Unsubscribe {
  const { environment, logbook, syncEngine, watchInbox } = services;
  void initializeTypedReadingFlag(services);
  void logbook.loadRecords();
  const subscriptions = [
    environment.start(),
    logbook.subscribeToCommits(() => environment.refreshState()),
    syncEngine.start(),
    watchInbox.start(),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
