import type { ErrorReporter } from './errorReporter';
import type { KeyValueStorage } from './storage';

export type Unsubscribe = () => void;

/** The outside dependencies of the data layer. */
export interface CoreAdapters {
  storage: KeyValueStorage;
  /** Holds a second copy of readings and settings. It must fail independently of `storage`. */
  replicaStorage: KeyValueStorage;
  getNowMs: () => number;
  createId: () => string;
  reportError: ErrorReporter;
}

export type StorageAdapters = Pick<CoreAdapters, 'storage' | 'replicaStorage' | 'reportError'>;

export interface LifecycleAdapters {
  isInForeground: () => boolean;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  subscribeToReconnect: (listener: () => void) => Unsubscribe;
}

export interface RegionSettings {
  /** Names a file in src/locales. */
  catalogLocale: string;
  /** The device's region, whatever the language. It determines the unit and the paper size. */
  regionCode: string | null;
  decimalSeparator: string;
  uses24HourClock: boolean;
  timeZone: string | null;
}
