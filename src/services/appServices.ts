import type { Unsubscribe } from './adapters';
import { DataDeletion } from './deletion/dataDeletion';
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
  dataDeletion: DataDeletion;
}

/** `syncStore` and `watchLink` are null where their native module is absent. */
export function createAppServices(
  adapters: PlatformAdapters,
  syncStore: SyncStore | null,
  watchLink: WatchLink | null,
): AppServices {
  const environment = new Environment(adapters);
  const settings = new SettingsRepository(adapters);
  const logbook = new Logbook(adapters);
  const commands = new ReadingCommands(logbook, adapters.getNowMs);
  const syncEngine = new SyncEngine({ syncStore, logbook, commands, settings, adapters });
  const watchInbox = new WatchInbox({ watchLink, logbook, settings, adapters });
  const services = { adapters, environment, settings, logbook, commands, syncEngine, watchInbox };
  return { ...services, dataDeletion: new DataDeletion(services) };
}

/** Loads what Home shows. It never rejects: the logbook publishes its failures for display. */
export async function loadInitialData(services: AppServices): Promise<void> {
  const { settings, logbook, dataDeletion } = services;
  await Promise.allSettled([
    settings.loadSettings(),
    logbook.loadRecentRecords(),
    dataDeletion.resumeInterruptedDeletion(),
  ]);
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
