import { sum } from 'd3-array';
import { buildFormatter } from '../../../test/support/buildFormatter';
import { listWidths } from '../../../test/support/buildReport';
import { buildPeriod } from '../../../test/support/periodFixtures';
import { summarizeTimings } from '../../domain/timingSummary';
import { LINE_HEIGHT } from './pageLayout';
import { createTimingBlock } from './timingTable';

function createBlock({
  readings = [{}],
  dayCount = 7,
  width = 520,
  formatter = buildFormatter(),
} = {}) {
  return createTimingBlock(summarizeTimings(buildPeriod(readings, dayCount)), { formatter, width });
}

test('the columns fill the width', () => {
  expect(sum(listWidths(createBlock({ width: 520 }).renderHtml()))).toBeCloseTo(520, 0);
});

test('the table has the class that aligns its figures', () => {
  expect(createBlock().renderHtml()).toContain('<table class="timings">');
});

test('only the parts of the day have the class that indents them', () => {
  const readings = ['08:00', '11:30'].map((time) => ({
    timing: 'BeforeMeal',
    takenAt: `2027-01-07T${time}:00Z`,
  }));
  const matches = createBlock({ readings })
    .renderHtml()
    .matchAll(/class="day-part"><td>(\w+)/g);
  expect(Array.from(matches, (match) => match[1])).toEqual(['Morning', 'Midday']);
});

describe('with long names for the timings', () => {
  let formatter;

  beforeEach(() => {
    formatter = buildFormatter();
    formatter.formatTiming = () => 'Two hours after the main meal of the day';
  });

  test('the names take a quarter of the width', () => {
    expect(listWidths(createBlock({ formatter, width: 520 }).renderHtml())[0]).toBe(130);
  });

  test('the names take less when the figures need the room', () => {
    const html = createBlock({ formatter, dayCount: 42, width: 440 }).renderHtml();
    expect(listWidths(html)[0]).toBeLessThan(110);
  });

  test('the names keep the room that the figures do not need', () => {
    expect(listWidths(createBlock({ formatter, width: 280 }).renderHtml())[0]).toBe(70);
  });

  test('each of the four rows gains a line', () => {
    expect(createBlock({ formatter }).height - createBlock().height).toBe(4 * LINE_HEIGHT);
  });
});
