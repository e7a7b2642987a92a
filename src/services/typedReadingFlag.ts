import type { CoreAdapters } from './adapters';
import type { Logbook } from './logbook/logbook';
import { isLogbookEmpty } from './logbook/logbookState';
import type { SettingsRepository } from './settings';

interface FlagDependencies {
  adapters: CoreAdapters;
  logbook: Logbook;
  settings: SettingsRepository;
}

/**
 * Settings from release 1.0 lack `hasTypedReading`, so readings that exist at launch count as
 * typed. Call it before sync or an import can add any.
 */
export async function initializeTypedReadingFlag(dependencies: FlagDependencies): Promise<void> {
  const { adapters, logbook, settings } = dependencies;
  const hasTypedReading = !isLogbookEmpty(logbook.store.getState());
  try {
    await settings.loadSettings();
    if (settings.store.getState().hasTypedReading !== null) return;
    await settings.updateSettings({ hasTypedReading });
  } catch (error) {
    adapters.reportError('settings.initializeTypedReadingFlag', error);
  }
}
