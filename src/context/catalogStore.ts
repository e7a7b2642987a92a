import { create } from 'zustand';
import { loadCatalog, type Catalog } from '../presentation/i18n';
import type { Unsubscribe } from '../services/adapters';
import type { AppServices } from '../services/appServices';

/** `catalog` stays undefined if none can be loaded. The app is then in English. */
export const useCatalogStore = create<{ catalog?: Catalog }>(() => ({}));

/** Loads and publishes the catalogue that the system's settings select. It never rejects. */
export async function activateCatalog({ environment, adapters }: AppServices): Promise<void> {
  const getCatalogLocale = (): string => environment.store.getState().region.catalogLocale;
  const requestedLocale = getCatalogLocale();
  try {
    const catalog = await loadCatalog(requestedLocale);
    if (requestedLocale === getCatalogLocale()) useCatalogStore.setState({ catalog });
  } catch (error) {
    adapters.reportError('i18n.loadCatalog', error);
  }
}

/** iOS restarts the app when its language changes, but Android keeps it running. */
export function subscribeToLanguageChanges(services: AppServices): Unsubscribe {
  return services.environment.store.subscribe(({ region }, previous) => {
    if (region.catalogLocale !== previous.region.catalogLocale) void activateCatalog(services);
  });
}
