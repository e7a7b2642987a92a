import type { CoreAdapters, LifecycleAdapters, RegionSettings } from '../adapters';
import type { Logbook } from '../logbook/logbook';
import type { SettingsRepository } from '../settings';
import type { WatchLink } from './watchLink';

export interface WatchDependencies {
  /** Null where the native module is absent. */
  watchLink: WatchLink | null;
  logbook: Logbook;
  settings: SettingsRepository;
  adapters: CoreAdapters & LifecycleAdapters & { getRegionSettings(): RegionSettings };
}
