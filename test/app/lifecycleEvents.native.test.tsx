import './nativeMocks';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App';
import { createCloudStandIn } from '../../dev/cloud/cloudStandIn';
import { createAppServices } from '../../src/services/appServices';
import { deviceAdapters } from '../../src/services/device/deviceAdapters';
import { buildReading } from '../support/buildReading';
import { createMemoryStorage } from '../support/memoryStorage';

// Longer than the launch sync's delay, and shorter than any retry or the minute timer.
const SETTLE_DURATION_MS = 2000;

const appStateListeners = new Set();
const networkListeners = new Set();

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function settleTimers() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

async function emitAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await settleTimers();
}

async function emitNetworkState(networkState) {
  act(() => networkListeners.forEach((listener) => listener(networkState)));
  await settleTimers();
}

/** Completes the launch sync, then adds a reading that only a later sync can fetch. */
async function launchWithUnpulledReading() {
  const cloud = createCloudStandIn();
  const adapters = {
    ...deviceAdapters,
    storage: createMemoryStorage(),
    replicaStorage: createMemoryStorage(),
  };
  render(<App services={createAppServices(adapters, cloud.syncStore, null)} />);
  await screen.findByText('No readings yet');
  await settleTimers();
  await cloud.put([
    buildReading({ valueMgdl: 143, takenAt: new Date(2027, 0, 7, 7, 30).toISOString() }),
  ]);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 8) });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) =>
    addListener(appStateListeners, listener),
  );
  jest
    .spyOn(jest.requireMock('expo-network'), 'addNetworkStateListener')
    .mockImplementation((listener) => addListener(networkListeners, listener));
  await launchWithUnpulledReading();
});

test('a return to the foreground starts a sync', async () => {
  await emitAppState('active');
  expect(screen.getByTestId('last-reading')).toHaveTextContent(/143/);
});

test.each(['inactive', 'background'])('the %s state starts no sync', async (state) => {
  await emitAppState(state);
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});

test('a return to the foreground updates the elapsed time at once', async () => {
  await emitAppState('active');
  await emitAppState('background');
  // Timers do not fire while the app is suspended.
  jest.setSystemTime(new Date(2027, 0, 7, 10, 31));
  act(() => appStateListeners.forEach((listener) => listener('active')));
  expect(screen.getByTestId('last-reading')).toHaveTextContent(/3 hours ago/);
});

test('a reconnect starts a sync', async () => {
  await emitNetworkState({ isConnected: true });
  expect(screen.getByTestId('last-reading')).toHaveTextContent(/143/);
});

test('a lost connection starts no sync', async () => {
  await emitNetworkState({ isConnected: false });
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});

test('unmounting removes every native listener', () => {
  screen.unmount();
  expect([...appStateListeners, ...networkListeners]).toEqual([]);
});
