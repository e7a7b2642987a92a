import { createDevice } from '../../test/sync/testDevice';
import { Environment } from './environment';

const LAUNCH_MS = Date.parse('2027-01-07T23:58:40Z');

let device;
let environment;
let stopEnvironment;

beforeEach(() => {
  jest.useFakeTimers({ now: LAUNCH_MS });
  device = createDevice(null, { syncStore: null, getNowMs: () => Date.now() });
  environment = new Environment(device.adapters);
  stopEnvironment = environment.start();
});
afterEach(() => jest.useRealTimers());

test('has the time and the region before it is started', () => {
  expect(new Environment(device.adapters).store.getState()).toMatchObject({
    nowMs: LAUNCH_MS,
    region: { regionCode: 'US' },
  });
});

test.each([
  [19, '2027-01-07T23:58:40Z'],
  [20, '2027-01-07T23:59:00Z'],
  [90, '2027-01-08T00:00:00Z'],
])('%d seconds after launch, the published time is %s', (seconds, expectedTime) => {
  jest.advanceTimersByTime(seconds * 1000);
  expect(environment.store.getState().nowMs).toBe(Date.parse(expectedTime));
});

test('publishes a changed region on foreground', () => {
  device.adapters.getRegionSettings = () => ({ regionCode: 'NL' });
  device.foreground.emit();
  expect(environment.store.getState().region).toEqual({ regionCode: 'NL' });
});

test('publishes nothing after it is stopped', () => {
  stopEnvironment();
  jest.advanceTimersByTime(90_000);
  device.foreground.emit();
  expect(environment.store.getState().nowMs).toBe(LAUNCH_MS);
});
