// Hermes lacks Intl.PluralRules, which the message catalogues need.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { setOptions } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createPersonalCloudStore } from './modules/personal-cloud';
import { createWatchLink } from './modules/watch-link';
import { createAppServices } from './src/services/appServices';
import { deviceAdapters } from './src/services/device/deviceAdapters';

const services = createAppServices(
  deviceAdapters,
  createPersonalCloudStore(deviceAdapters),
  createWatchLink(),
);

// Android would otherwise fade the launch screen out over 400 ms.
setOptions({ duration: 0 });
registerRootComponent(() => createElement(App, { services }));
