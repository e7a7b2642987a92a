import { range } from 'd3-array';
import { forEachWithYield } from './forEachWithYield';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, true],
  [0, false],
])(
  'with 1,000 items of %d ms each, a timer runs during the loop: %s',
  async (itemDurationMs, isExpected) => {
    let nowMs = 5000;
    let hasTimerRun = false;
    jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
    setTimeout(() => (hasTimerRun = true));
    await forEachWithYield(range(1000), () => (nowMs += itemDurationMs));
    expect(hasTimerRun).toBe(isExpected);
  },
);
