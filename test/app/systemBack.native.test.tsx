import './nativeMocks';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions, Modal, Platform } from 'react-native';
import { App } from '../../App';
import { createAppServices } from '../../src/services/appServices';
import { deviceAdapters } from '../../src/services/device/deviceAdapters';
import { buildReading } from '../support/buildReading';
import { createStorageAdapters } from '../support/memoryStorage';
import { pressButtons } from './pressButtons';

async function launchApp(fontScale = 1) {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 7, 42) });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  const services = createAppServices({ ...deviceAdapters, ...createStorageAdapters() }, null, null);
  const reading = buildReading({ valueMgdl: 98, takenAt: new Date().toISOString() });
  await services.logbook.commitRecords(() => [reading]);
  render(<App services={services} />);
  return () => services.logbook.store.getState().timeline;
}

/** Android sends Back to the top modal if one is open, and otherwise to the navigator. */
async function pressSystemBack() {
  const topModal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () => (topModal ? fireEvent(topModal, 'requestClose') : router.back()));
}

test.each([
  ['Log with a number', ['Log reading', '9'], 'Keep editing'],
  ['an edited reading', ['Last reading', 'Change', '9'], 'Keep editing'],
  ['the note', ['Log reading', '9', 'Add note'], 'Add note'],
  ['the time editor', ['Log reading', '9', /^Time taken/], 'Add note'],
  ['a value question', ['Log reading', '2', '5', 'Save'], 'Erase'],
  ['a blocked value', ['Log reading', '9', 'Save'], 'Erase'],
  ['the date picker', ['Log reading', '9', /^Time taken/, 'Pick date'], 'Add note'],
  ['the note of a reading', ['Last reading', 'Add note'], 'Delete'],
])('Back on %s loses nothing', async (_name, buttonNames, expectedButtonName) => {
  await launchApp();
  await pressButtons(...buttonNames);
  await pressSystemBack();
  expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
});

test.each([/^Meal timing/, 'More'])(
  'Back after %s at large text keeps the number',
  async (name) => {
    await launchApp(2);
    await pressButtons('Log reading', '9', name);
    await pressSystemBack();
    expect(screen.getByTestId('draft-value')).toHaveTextContent('9');
  },
);

test.each([
  ['Save again?', ['Log reading', '9', '8', 'Save']],
  ['Leave without saving?', ['Last reading', 'Change', '9', 'Back']],
  ['Delete this reading?', ['Last reading', 'Delete']],
  ['Words in the note', ['History', 'Find']],
  ['Go to month', ['History', 'Month']],
  ['Continue', ['Settings', 'Delete all data']],
])('Back closes the dialog with "%s" and changes no reading', async (text, buttonNames) => {
  const getTimeline = await launchApp();
  const initialTimeline = getTimeline();
  await pressButtons(...buttonNames);
  await screen.findByText(text);
  await pressSystemBack();
  expect(screen.queryByText(text)).toBeNull();
  expect(getTimeline()).toEqual(initialTimeline);
});

// Only iOS has a swipe that the stack handles itself.
if (Platform.OS === 'ios') {
  test.each([
    ['Log reading', false],
    ['Last reading', false],
    ['History', undefined],
  ])('the screen behind "%s" has gestureEnabled %s', async (buttonName, expectedValue) => {
    await launchApp();
    await pressButtons(buttonName);
    const topScreen = screen
      .UNSAFE_getAllByType('RNSScreen')
      .findLast(({ props }) => !props['aria-hidden']);
    expect(topScreen.props.gestureEnabled).toBe(expectedValue);
  });
}
