import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useEffect, type ReactElement } from 'react';
import { App } from '../App';
import { ServicesContext } from '../src/context/services';
import { mapBackButtonToBackAction } from './browser/backButton';
import { enableSpaceActivation } from './browser/keyboard';
import { keepListsInVisualOrder } from './browser/listOrder';
import { ignoreLateHistoryEvents } from './browser/lateHistoryEvents';
import { DevDrawer } from './drawer/DevDrawer';
import { services } from './devServices';
import { testApi } from './testApi';

function DevRoot(): ReactElement {
  useEffect(() => void Object.assign(globalThis, { tallydropDev: testApi }), []);
  return (
    <>
      <App services={services} />
      <ServicesContext value={services}>
        <DevDrawer />
      </ServicesContext>
    </>
  );
}

enableSpaceActivation();
ignoreLateHistoryEvents();
mapBackButtonToBackAction();
keepListsInVisualOrder();
registerRootComponent(DevRoot);
