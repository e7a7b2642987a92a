import { sum } from 'd3-array';
import { buildFormatter } from '../../../test/support/buildFormatter';
import { buildPeriod } from '../../../test/support/periodFixtures';
import { buildDayGrid } from '../../domain/dayGrid';
import { createGridTable } from './gridTable';

const LOW_WITH_NOTE = { valueMgdl: 55, note: 'Shaky' };

/** The first row is the day of `readings`, and the second is the gap before it. */
function createTable(readings, width = 520) {
  return createGridTable(buildDayGrid(buildPeriod(readings)), {
    formatter: buildFormatter(),
    width,
  });
}

// The heights were measured in Chromium, with the metrics of Arial.
test.each([
  ['three fasting readings', 520, 42.75, [{}, {}, {}]],
  ['a reading from another time zone', 520, 29.75, [{ utcOffsetMinutes: 330 }]],
  ['a low', 520, 16.75, [LOW_WITH_NOTE]],
  ['a low', 440, 29.75, [LOW_WITH_NOTE]],
])('a day with %s in a table of %d points is %d points high', (_name, width, height, readings) => {
  expect(createTable(readings, width).rows[0].height).toBe(height);
});

test('the columns fill the width', () => {
  expect(sum(createTable([{}], 520).columns, ({ width }) => width)).toBeCloseTo(520);
});

test('two readings in one cell are on separate lines', () => {
  const [dayRow] = createTable([{}, {}]).rows;
  expect(dayRow.renderHtml().split('<br>')).toEqual([
    expect.stringContaining('112'),
    expect.stringContaining('112'),
  ]);
});

test('a gap spans the day and the four timings', () => {
  const [, gapRow] = createTable([{}]).rows;
  expect(gapRow.renderHtml()).toContain('colspan="5"');
});
