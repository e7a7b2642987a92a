import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_FAMILY } from '../presentation/tokens';
import { loadInitialData, startBackgroundWork, type AppServices } from '../services/appServices';
import { activateCatalog, subscribeToLanguageChanges } from './catalogStore';

const FONT_ASSETS = {
  [FONT_FAMILY.medium]: Figtree_500Medium,
  [FONT_FAMILY.bold]: Figtree_700Bold,
  [FONT_FAMILY.extraBold]: Figtree_800ExtraBold,
};

/** Returns true once Home can render, and starts the background work after that render. */
export function useStartup(services: AppServices): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const fontLoad = loadAsync(FONT_ASSETS).catch((error: unknown) =>
      services.adapters.reportError('startup.loadFonts', error),
    );
    void Promise.all([fontLoad, activateCatalog(services), loadInitialData(services)]).then(() =>
      setIsReady(true),
    );
    return subscribeToLanguageChanges(services);
  }, [services]);
  useEffect(() => (isReady ? startBackgroundWork(services) : undefined), [isReady, services]);
  return isReady;
}
