import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createErrorReporter } from '../errorReporter';
import type { PlatformAdapters } from '../platformAdapters';
import { getRegionSettings } from './regionSettings';

/** The adapters whose libraries also run in a browser. */
export const commonAdapters = {
  storage: AsyncStorage,
  getNowMs: () => Date.now(),
  createId: () => randomUUID(),
  reportError: createErrorReporter((entry) => console.warn(entry)),
  getRegionSettings,
  isInForeground: () => AppState.currentState === 'active',
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
} satisfies Partial<PlatformAdapters>;
