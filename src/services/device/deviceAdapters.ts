import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeyEventListener } from 'expo-key-event';
import { addNetworkStateListener } from 'expo-network';
import { Dimensions, useWindowDimensions } from 'react-native';
import type { PlatformAdapters } from '../platformAdapters';
import { commonAdapters } from './commonAdapters';
import { deviceReportExporter } from './deviceReportExporter';
import { SystemDatePicker } from './SystemDatePicker';

const NAMED_KEYS = ['Backspace', 'Enter', 'Escape'];

function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}

function useHardwareKeys(listener: (key: string) => void): void {
  // `key` is a physical position; only `character` follows the keyboard layout.
  useKeyEventListener(
    ({ key, character }) => listener(NAMED_KEYS.includes(key) ? key : (character ?? key)),
    { preventReload: true },
  );
}

export const deviceAdapters: PlatformAdapters = {
  ...commonAdapters,
  getScreenSize: () => Dimensions.get('screen'),
  useSystemTextScale,
  useHardwareKeys,
  playKeyHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
  reportExporter: deviceReportExporter,
  DatePicker: SystemDatePicker,
  subscribeToReconnect: (listener) => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
