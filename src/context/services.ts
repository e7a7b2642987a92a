import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '../services/appServices';
import type { EnvironmentState } from '../services/environment';
import type { LogbookState } from '../services/logbook/logbookState';
import type { Settings } from '../services/settings';

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useLogbookState<T>(selector: (state: LogbookState) => T): T {
  return useStore(useServices().logbook.store, selector);
}

export function useSettings<T>(selector: (settings: Settings) => T): T {
  return useStore(useServices().settings.store, selector);
}

export function useEnvironment<T>(selector: (state: EnvironmentState) => T): T {
  return useStore(useServices().environment.store, selector);
}
