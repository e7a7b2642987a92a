import { reloadAppAsync } from 'expo';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import { Dimensions, useWindowDimensions } from 'react-native';
import type { PlatformAdapters } from '../platformAdapters';
import { commonAdapters } from './commonAdapters';
import { deviceFileExchange } from './deviceFileExchange';
import { deviceReportExporter } from './deviceReportExporter';
import { createFileStorage } from './fileStorage';
import { SystemDatePicker } from './SystemDatePicker';
import { useHardwareKeys } from './useHardwareKeys';

function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}

export const deviceAdapters: PlatformAdapters = {
  ...commonAdapters,
  replicaStorage: createFileStorage(commonAdapters.reportError),
  getScreenSize: () => Dimensions.get('screen'),
  applyTimeZoneChange: () => void reloadAppAsync('Time zone changed'),
  useSystemTextScale,
  useHardwareKeys,
  playKeyHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
  reportExporter: deviceReportExporter,
  fileExchange: deviceFileExchange,
  DatePicker: SystemDatePicker,
  subscribeToReconnect: (listener) => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
