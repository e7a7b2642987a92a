import './nativeMocks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent, reloadAppAsync } from 'expo';
import { impactAsync } from 'expo-haptics';
import { useKeyEventListener } from 'expo-key-event';
import { AccessibilityInfo, Platform } from 'react-native';
import { App } from '../../App';
import '../../index';
import { createAppServices } from '../../src/services/appServices';
import { deviceAdapters } from '../../src/services/device/deviceAdapters';
import { openLogbook } from '../support/createLogbook';
import { pressButtons } from './pressButtons';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(),
}));

async function openLog(adapterOverrides = {}) {
  render(
    <App services={createAppServices({ ...deviceAdapters, ...adapterOverrides }, null, null)} />,
  );
  await pressButtons('Log reading');
}

async function getStoredReadings() {
  await act(() => jest.advanceTimersByTimeAsync(2000));
  const opening = openLogbook(AsyncStorage);
  await jest.advanceTimersByTimeAsync(10);
  return (await opening).getState().timeline;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 7, 42) });
  await AsyncStorage.clear();
  jest.requireMock('expo-file-system/legacy').files.clear();
});

test('the production entry boots and logs a reading', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await pressButtons('Log reading', '1', '1', '2', 'Save');
  expect(await getStoredReadings()).toMatchObject([{ valueMgdl: 112, timing: 'Fasting' }]);
  expect(screen.getByTestId('last-reading')).toHaveTextContent(/112.*Pre-Diabetic/);
});

test('a key plays a light haptic', async () => {
  await openLog();
  impactAsync.mockClear();
  await pressButtons('1');
  expect(impactAsync.mock.calls).toEqual([['light']]);
});

test('a save is announced in full', async () => {
  await openLog();
  await pressButtons(...'112', 'Save');
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  const announce =
    Platform.OS === 'ios' ? announceForAccessibilityWithOptions : announceForAccessibility;
  expect(announce.mock.lastCall[0]).toBe(
    'Saved. 112 milligrams per deciliter, Pre-Diabetic, Fasting',
  );
});

test('the typed value and a refusal are announced', async () => {
  await openLog();
  await pressButtons(...'900', 'Save');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.slice(-2)).toEqual([
    ['900'],
    ['Check the number on your meter.'],
  ]);
});

test('a new time zone reloads the runtime, but not before the draft is saved', async () => {
  const region = deviceAdapters.getRegionSettings();
  await openLog({ getRegionSettings: () => ({ ...region }) });
  await pressButtons('9', '8');
  region.timeZone = 'Asia/Kolkata';
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await pressButtons('Save');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('hardware keys are read by character, whatever their position', async () => {
  await openLog();
  for (const event of [
    { key: 'Numpad9', character: '9' },
    { key: 'Digit8', character: '8' },
    { key: '88', character: '\r' },
  ]) {
    await act(async () => useKeyEventListener.mock.lastCall[0](event));
  }
  expect(await getStoredReadings()).toMatchObject([{ valueMgdl: 98 }]);
});

test('a date from the system picker keeps the time of day', async () => {
  await openLog();
  await pressButtons('9', '8', /^Time taken/, 'Pick date');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2026, 5, 15));
  // Android closes its dialog by itself.
  if (Platform.OS === 'ios') await pressButtons('Done');
  await pressButtons('Use 7:42 AM', 'Save');
  expect(await getStoredReadings()).toMatchObject([
    { takenAt: new Date(2026, 5, 15, 7, 42).toISOString() },
  ]);
});

test('reduced motion turns screen transitions off', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await openLog();
  expect(screen.UNSAFE_queryAllByProps({ stackAnimation: 'none' })).not.toEqual([]);
  expect(screen.UNSAFE_queryAllByProps({ stackAnimation: 'default' })).toEqual([]);
});

test('without a cloud module, Settings says that readings stay on the device', async () => {
  await openLog();
  await pressButtons('Cancel', 'Settings');
  expect(screen.getByText('Saved on this device only.')).toBeOnTheScreen();
});
