import './nativeMocks';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../App';
import { createSampleReadings } from '../../dev/sampleReadings';
import { createAppServices } from '../../src/services/appServices';
import { deviceAdapters } from '../../src/services/device/deviceAdapters';
import { createStorageAdapters } from '../support/memoryStorage';
import { pressButtons } from './pressButtons';
import { findYogaProblems } from './yogaLayout';

/** Each entry names a state and the presses that lead to it from the previous one. */
const TOUR = [
  ['Log', ['Log reading', '1', '1', '2']],
  ['blocked value', ['0', 'Save']],
  ['value question', ['Type it again', '2', '5', 'Save']],
  ['nothing typed', ['Type it again', 'Save']],
  ['Home', ['Cancel']],
  ['Trends', ['Trends']],
  ['Report', ['Back', 'Report']],
  ['Settings', ['Back', 'Settings']],
  ['dialog', ['Delete all data']],
  ['Reading', ['Cancel', 'Back', 'Last reading']],
  ['time editor', [/^Time taken/]],
  ['note editor', ['Cancel', /^(Add|Edit) note/]],
  ['History', ['Done', 'Back', 'History']],
  ['Find', ['Find']],
];

test.each([
  [360, 800, 1.3],
  [375, 667, 1],
  [430, 932, 3.571],
  [844, 390, 1],
  [820, 1180, 1],
  [820, 1180, 3.571],
])('Yoga lays out every screen at %dx%d with text scale %d', async (width, height, fontScale) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 9) });
  const windowSize = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: windowSize, screen: windowSize });
  const services = createAppServices({ ...deviceAdapters, ...createStorageAdapters() }, null, null);
  await services.logbook.commitRecords(() => createSampleReadings(4, Date.now(), 1));
  render(<App services={services} />);

  const problems = [];
  for (const [stateName, buttonNames] of TOUR) {
    await pressButtons(...buttonNames);
    const stateProblems = await findYogaProblems(screen.toJSON(), windowSize);
    problems.push(...stateProblems.map((problem) => `${stateName}: ${problem}`));
  }
  expect(problems).toEqual([]);
});
