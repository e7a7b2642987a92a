import { buildFormatter } from '../../../test/support/buildFormatter';
import { LIGHT_PALETTE } from '../tokens';
import { createCategoryBlock } from './categoryBlock';

test('the bar has a segment for each level, in proportion to its count', () => {
  const counts = { byCategory: { Normal: 4, PreDiabetic: 0, Diabetic: 6 }, lowCount: 1 };
  // Three minimum widths of 2 and two gaps of 1.5 leave 10 points for each reading.
  const html = createCategoryBlock(counts, {
    formatter: buildFormatter(),
    width: 109,
  }).renderHtml();
  const [barHtml] = html.split('</svg>');
  expect(
    Array.from(barHtml.matchAll(/d="(.+?)" fill="(.+?)"/g), (match) => match.slice(1)),
  ).toEqual([
    ['M0,0h12v9h-12z', LIGHT_PALETTE.low],
    ['M13.5,0h32v9h-32z', LIGHT_PALETTE.categories.Normal.mark],
    ['M47,0h62v9h-62z', LIGHT_PALETTE.categories.Diabetic.mark],
  ]);
});
