import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createErrorReporter } from '../errorReporter';
import type { PlatformAdapters } from '../platformAdapters';

/** The adapters whose libraries also run in a browser. */
export const commonAdapters = {
  storage: AsyncStorage,
  getNowMs: () => Date.now(),
  createId: () => randomUUID(),
  reportError: createErrorReporter((entry) => console.warn(entry)),
  getRegionSettings: () => {
    const [{ regionCode, decimalSeparator }] = getLocales();
    const [{ uses24hourClock, timeZone }] = getCalendars();
    return {
      regionCode,
      // Other separators belong to non-Latin digits, which the keypad does not show.
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
      uses24HourClock: uses24hourClock === true,
      timeZone,
    };
  },
  isInForeground: () => AppState.currentState === 'active',
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
} satisfies Partial<PlatformAdapters>;
