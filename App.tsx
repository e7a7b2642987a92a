import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './src/components/DoubleTapGuard';
import { AppearanceProvider } from './src/context/appearance';
import { FormatterProvider } from './src/context/formatter';
import { ServicesContext } from './src/context/services';
import { TimeZoneReloader } from './src/context/timeZoneReload';
import { useStartup } from './src/context/useStartup';
import { routeContext } from './src/routeContext';
import type { AppServices } from './src/services/appServices';

export function App({ services }: { services: AppServices }): ReactElement | null {
  // The launch screen stays up until the first content renders.
  if (!useStartup(services)) return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider>
          <FormatterProvider>
            <ExpoRoot context={routeContext} />
            <DoubleTapGuard />
            <TimeZoneReloader />
            <StatusBar style="auto" />
          </FormatterProvider>
        </AppearanceProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
