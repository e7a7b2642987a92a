import { range } from 'd3-array';
import { buildFormatter } from '../../../test/support/buildFormatter';
import { buildReading } from '../../../test/support/buildReading';
import { extractText } from '../../../test/support/buildReport';
import { getTimestampDaysAgo } from '../../../test/support/periodFixtures';
import { createLowsBlock } from './lowsTable';

/** Ten lows from 50 to 59, of which the lowest is the oldest. */
function createBlock(maxHeight, note?) {
  const lows = range(10).map((index) =>
    buildReading({ valueMgdl: 50 + index, takenAt: getTimestampDaysAgo(9 - index), note }),
  );
  return createLowsBlock(lows, maxHeight, { formatter: buildFormatter(), width: 520 });
}

test.each([60, 100, 150])('the table and its footnote fit in %d points', (maxHeight) => {
  expect(createBlock(maxHeight).height).toBeLessThanOrEqual(maxHeight);
});

test.each([
  ['whole', Infinity],
  ['shortened', 100],
])('a %s table is unchanged in exactly its own height', (_name, maxHeight) => {
  const block = createBlock(maxHeight, 'Shaky');
  expect(createBlock(block.height, 'Shaky').renderHtml()).toBe(block.renderHtml());
});

test('without any room, the lowest reading is still listed', () => {
  expect(extractText(createBlock(0).renderHtml())).toContain(
    'Note Dec 29, 2026 12:00 PM Fasting 50 Lowest first. 9 more lows',
  );
});

test('the number of omitted lows is in bold', () => {
  expect(createBlock(100).renderHtml()).toContain('class="strong">Lowest first.');
});

test('a table that omits only a note ends without a footnote', () => {
  const lows = [buildReading({ valueMgdl: 50, note: 'Shaky '.repeat(46) })];
  const block = createLowsBlock(lows, 50, { formatter: buildFormatter(), width: 520 });
  expect(extractText(block.renderHtml())).toMatch(/Fasting 50 See the list of all readings $/);
});
