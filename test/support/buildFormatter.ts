import { getDayStartMs } from '../../src/domain/timeline';
import { Formatter } from '../../src/presentation/formatter';
import { NOW_MS } from './periodFixtures';

/** For Jest only: Playwright cannot compile the message macros that `Formatter` imports. */
export function buildFormatter({ unit = 'mgdl', ...overrides } = {}) {
  const region = { regionCode: 'US', decimalSeparator: '.', uses24HourClock: false, ...overrides };
  return new Formatter(unit, region, getDayStartMs(NOW_MS));
}
