import { createAppServices } from '../src/services/appServices';
import { browserAdapters, launchParameters } from './browser/browserAdapters';
import { CLOUD_MODES, createCloudStandIn } from './cloud/cloudStandIn';
import { FakeWatch } from './watch/fakeWatch';

export const cloud = createCloudStandIn(
  CLOUD_MODES.find((mode) => mode === launchParameters.get('cloud')),
);
export const watch = new FakeWatch();
export const services = createAppServices(
  { ...browserAdapters, subscribeToReconnect: cloud.subscribeToReconnect },
  cloud.syncStore,
  watch,
);
