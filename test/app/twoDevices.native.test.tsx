import './nativeMocks';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createCloudStandIn } from '../../dev/cloud/cloudStandIn';
import { createAppServices } from '../../src/services/appServices';
import { deviceAdapters } from '../../src/services/device/deviceAdapters';
import { createStorageAdapters } from '../support/memoryStorage';
import { pressButtons } from './pressButtons';

function createDevice({ syncStore, subscribeToReconnect }) {
  const adapters = { ...deviceAdapters, ...createStorageAdapters(), subscribeToReconnect };
  return <App services={createAppServices(adapters, syncStore, null)} />;
}

function advanceMinutes(minuteCount) {
  return act(() => jest.advanceTimersByTimeAsync(minuteCount * 60_000));
}

/** expo-router allows one mounted root, so the devices take turns on screen. */
async function showDevice(device, interact) {
  render(device);
  await screen.findByText('Tallydrop');
  await advanceMinutes(1);
  await interact();
  await advanceMinutes(2);
  screen.unmount();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 7, 8) }));

test('a reading logged offline reaches a device that synced in between', async () => {
  const phoneCloud = createCloudStandIn('offline');
  const phone = createDevice(phoneCloud);
  const tablet = createDevice(createCloudStandIn('online', phoneCloud.directory));

  await showDevice(phone, async () => {
    await pressButtons('Log reading', '1', '1', '2', 'Save');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
  await showDevice(tablet, async () => {
    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
    await pressButtons('Settings');
    expect(screen.getByText('Up to date.')).toBeOnTheScreen();
    await pressButtons('Back');
  });
  await showDevice(phone, () => phoneCloud.setMode('online'));
  await showDevice(tablet, () => {
    expect(screen.getByTestId('last-reading')).toHaveTextContent(/112/);
  });
});

test('a changed cloud account pauses sync until the user agrees', async () => {
  const cloud = createCloudStandIn();
  const phone = createDevice(cloud);
  await showDevice(phone, () => pressButtons('Log reading', '9', '8', 'Save'));
  cloud.directory.switchAccount();

  await showDevice(phone, async () => {
    expect(await cloud.readings()).toEqual([]);
    await pressButtons('Settings', 'Copy to this cloud');
    await screen.findByText('This device has 1 reading. This cloud account has 0 readings.');
    await pressButtons('Combine');
  });
  expect(await cloud.readings()).toMatchObject([{ valueMgdl: 98 }]);
});
