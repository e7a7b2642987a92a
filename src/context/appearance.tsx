import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { computeMetrics, type Metrics } from '../presentation/metrics';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../presentation/tokens';
import { useServices, useSettings } from './services';

interface Appearance extends Metrics {
  palette: Palette;
}

const AppearanceContext = createContext<Appearance | undefined>(undefined);

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { useSystemTextScale } = useServices().adapters;
  const systemTextScale = useSystemTextScale();
  const largeText = useSettings((settings) => settings.largeText);
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const { width: windowWidth, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowWidth - insets.left - insets.right;

  const appearance = useMemo(
    () => ({ palette, ...computeMetrics({ width, height, systemTextScale, largeText }) }),
    [palette, width, height, systemTextScale, largeText],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export function useAppearance(): Appearance {
  const appearance = use(AppearanceContext);
  if (!appearance) throw new Error('useAppearance requires an AppearanceProvider');
  return appearance;
}
