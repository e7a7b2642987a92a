// Import this module first. It replaces what needs Metro or a device, and nothing else.

jest.mock('../../src/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('../support/fakeFileSystem').createFakeFileSystem(),
);
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
}));
jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US', decimalSeparator: '.' }],
  getCalendars: () => [{ uses24hourClock: false, timeZone: 'UTC' }],
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('../../app.config').default,
  },
}));
jest.mock('expo-splash-screen', () => ({ setOptions: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
