import { range } from 'd3-array';
import { Simulation } from './simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 50);

test.each(range(SEED_COUNT))('seed %i converges on the expected logbook', async (seed) => {
  const violations = await new Simulation(seed).runAndFindViolations();
  expect(violations).toEqual({
    missing: [],
    restored: [],
    diverged: [],
    unpurged: [],
    hasMixedAccounts: false,
  });
});
