import './nativeMocks';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { App } from '../../App';
import { createAppServices } from '../../src/services/appServices';
import { deviceAdapters } from '../../src/services/device/deviceAdapters';
import { createStorageAdapters } from '../support/memoryStorage';
import { pressButtons } from './pressButtons';

/** iOS has no back button, and its swipe gesture is disabled on the editor. */
function leaveScreen() {
  if (Platform.OS === 'ios') return pressButtons('Cancel');
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('leaving the editor with a typed limit asks first', async () => {
  jest.useFakeTimers();
  const services = createAppServices({ ...deviceAdapters, ...createStorageAdapters() }, null, null);
  render(<App services={services} />);
  await pressButtons('Settings', "My doctor's targets", 'Enter targets', '9', '0');
  await leaveScreen();
  await pressButtons('Keep editing');
  expect(screen.getByTestId('limit-value')).toHaveTextContent('90');
});
