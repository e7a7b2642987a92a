import { buildFormatter } from '../../../test/support/buildFormatter';
import { LIGHT_PALETTE } from '../tokens';
import { createCategoryBlock } from './categoryBlock';

function createBlock(width) {
  const counts = { byCategory: { Normal: 4, PreDiabetic: 0, Diabetic: 6 }, lowCount: 1 };
  return createCategoryBlock(counts, { formatter: buildFormatter(), width });
}

test('the bar has a segment for each level, in proportion to its count', () => {
  // Three minimum widths of 2 and two gaps of 1.5 leave 10 points for each reading.
  const [barHtml] = createBlock(109).renderHtml().split('</svg>');
  expect(
    Array.from(barHtml.matchAll(/d="(.+?)" fill="(.+?)"/g), (match) => match.slice(1)),
  ).toEqual([
    ['M0,0h12v9h-12z', LIGHT_PALETTE.low],
    ['M13.5,0h32v9h-32z', LIGHT_PALETTE.categories.Normal.mark],
    ['M47,0h62v9h-62z', LIGHT_PALETTE.categories.Diabetic.mark],
  ]);
});

test('each entry of the legend has the colour of its category', () => {
  const entries = createBlock(520).renderHtml().split('class="entry"').slice(1);
  const { Normal, PreDiabetic, Diabetic } = LIGHT_PALETTE.categories;
  expect(entries.map((html) => /fill="(#.+?)"/.exec(html)?.[1])).toEqual([
    Normal.mark,
    PreDiabetic.mark,
    Diabetic.mark,
  ]);
});

// The heights were measured in Chromium, with the metrics of Arial.
describe('the estimated height', () => {
  test('is exact when the legend fits on one line', () => {
    expect(createBlock(520).height).toBe(27);
  });

  test('covers a legend that is slightly too wide for one line', () => {
    expect(createBlock(358).height).toBeGreaterThanOrEqual(40);
  });
});
