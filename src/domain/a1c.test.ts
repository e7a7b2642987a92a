import { range } from 'd3-array';
import * as fc from 'fast-check';
import { buildPeriod, buildTimeline, getTimestampDaysAgo } from '../../test/support/periodFixtures';
import { estimateA1c } from './a1c';
import { selectPeriod } from './period';

const TEN_READINGS_ON_7_OF_14_DAYS = [0, 0, 0, 0, 1, 2, 3, 4, 5, 13];

function listFields(daysAgoList, valueMgdl = 154) {
  return daysAgoList.map((daysAgo) => ({ takenAt: getTimestampDaysAgo(daysAgo), valueMgdl }));
}

function estimateMean(valueMgdl) {
  return estimateA1c(buildPeriod(listFields(TEN_READINGS_ON_7_OF_14_DAYS, valueMgdl)));
}

test.each([
  [126, 6, 42],
  [154, 7, 53],
  [183, 8, 64],
  [20, 2.3, 2],
  [600, 22.5, 223],
])('a mean of %d mg/dL gives %d percent and %d mmol/mol', (meanMgdl, percent, mmolPerMol) => {
  expect(estimateMean(meanMgdl)).toEqual({ status: 'estimated', percent, mmolPerMol });
});

test('6.9 becomes 7.0 at a mean of 152.765, which is 6.95 x 28.7 - 46.7', () => {
  expect([152.7, 152.8].map((meanMgdl) => estimateMean(meanMgdl).percent)).toEqual([6.9, 7]);
});

test('mmol/mol comes from the unrounded percentage', () => {
  // 6.139% gives 43.6, whereas 6.1% would give 43.2.
  expect(estimateMean(129.5)).toMatchObject({ percent: 6.1, mmolPerMol: 44 });
});

test.each([
  ['9 readings', [0, 0, 0, 1, 2, 3, 4, 5, 13]],
  ['6 distinct days', [0, 0, 0, 0, 0, 1, 2, 3, 4, 13]],
  ['a span of 13 days', [0, 0, 0, 0, 1, 2, 3, 4, 5, 12]],
  ['20 readings on one day', Array(20).fill(0)],
  ['9 readings today and one 13 days ago', [...Array(9).fill(0), 13]],
])('there is no estimate from %s', (_, daysAgoList) => {
  expect(estimateA1c(buildPeriod(listFields(daysAgoList))).status).toBe('insufficientData');
});

test.each([
  [13, 'rangeTooShort'],
  [14, 'estimated'],
])('a range of %d days with daily readings has status %s', (dayCount, status) => {
  expect(estimateA1c(buildPeriod(listFields(range(30)), dayCount)).status).toBe(status);
});

test.each([
  ['America/New_York', 'estimated'],
  ['UTC', 'insufficientData'],
])('counts calendar days in %s', (timeZone, status) => {
  setTimeZone(timeZone);
  const period = buildPeriod([{ takenAt: '2026-12-25T23:59:00-05:00' }, ...listFields(range(9))]);
  expect(estimateA1c(period).status).toBe(status);
});

describe('the shortfall', () => {
  const TODAY_START_MS = Date.UTC(2027, 0, 7);

  /** Returns the days from today on which a user who follows `shortfall` logs each reading. */
  function listPlannedOffsets({ readingCount, dayCount, startsToday, lastDayStartMs }) {
    const lastOffset = (lastDayStartMs - TODAY_START_MS) / 86_400_000;
    const firstOffset = startsToday ? 0 : 1;
    return range(readingCount).map((index) =>
      index < dayCount - 1 ? firstOffset + index : lastOffset,
    );
  }

  function checkRandomShortfalls(assertPlan) {
    const property = fc.property(
      fc.array(fc.nat(20), { maxLength: 16, size: 'max' }),
      fc.nat(25),
      fc.constantFrom(14, 30, 90),
      (spreadList, newestDaysAgo, dayCount) => {
        const fields = listFields(spreadList.map((spread) => spread + newestDaysAgo));
        const { shortfall } = estimateA1c(buildPeriod(fields, dayCount));
        fc.pre(shortfall !== undefined);
        assertPlan(listPlannedOffsets(shortfall), (loggedOffsets, nowOffset) => {
          const loggedFields = listFields(loggedOffsets.map((offset) => -offset));
          const nowMs = Date.parse(getTimestampDaysAgo(-nowOffset));
          return estimateA1c(
            selectPeriod(buildTimeline([...fields, ...loggedFields]), dayCount, nowMs),
          ).status;
        });
      },
    );
    fc.assert(property, { seed: 17, numRuns: 300 });
  }

  test('gives an estimate once it is logged', () => {
    checkRandomShortfalls((offsets, getStatus) => {
      expect(getStatus(offsets, offsets.at(-1))).toBe('estimated');
    });
  });

  test('gives no estimate when any one of its readings is omitted', () => {
    checkRandomShortfalls((offsets, getStatus) => {
      for (const omittedIndex of offsets.keys()) {
        const fewerOffsets = offsets.filter((_, index) => index !== omittedIndex);
        expect(getStatus(fewerOffsets, offsets.at(-1))).toBe('insufficientData');
      }
    });
  });

  test('cannot be met a day earlier, even with ten readings a day', () => {
    checkRandomShortfalls((offsets, getStatus) => {
      fc.pre(offsets.at(-1) > 0);
      const earlierOffsets = range(offsets.at(-1)).flatMap((offset) => Array(10).fill(offset));
      expect(getStatus(earlierOffsets, offsets.at(-1) - 1)).toBe('insufficientData');
    });
  });
});
