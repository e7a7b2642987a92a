import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CoreAdapters, LifecycleAdapters, RegionSettings, Unsubscribe } from './adapters';

export interface EnvironmentState {
  nowMs: number;
  region: RegionSettings;
}

type EnvironmentAdapters = CoreAdapters &
  LifecycleAdapters & { getRegionSettings: () => RegionSettings };

/** Publishes the time and the region settings, which both change while the app is open. */
export class Environment {
  readonly store: StoreApi<EnvironmentState>;

  constructor(private readonly adapters: EnvironmentAdapters) {
    this.store = createStore(() => ({
      nowMs: adapters.getNowMs(),
      region: adapters.getRegionSettings(),
    }));
  }

  refreshState(): void {
    const region = this.adapters.getRegionSettings();
    this.store.setState((state) => ({
      nowMs: this.adapters.getNowMs(),
      region: shallow(state.region, region) ? state.region : region,
    }));
  }

  /** Refreshes at the start of every minute and on return to the foreground. */
  start(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refreshAndSchedule = (): void => {
      this.refreshState();
      clearTimeout(timer);
      const delayMs = millisecondsInMinute - (this.adapters.getNowMs() % millisecondsInMinute);
      timer = setTimeout(refreshAndSchedule, delayMs);
    };
    refreshAndSchedule();
    const unsubscribe = this.adapters.subscribeToForeground(refreshAndSchedule);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }
}
