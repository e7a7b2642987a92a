import { sum } from 'd3-array';
import { extractText, listWidths } from '../../../test/support/buildReport';
import { createTilesBlock } from './keyFigureTiles';
import { BLOCK_GAP } from './pageLayout';

const AVERAGE = { title: 'Average', value: '154', caption: 'mg/dL' };
const A1C = { title: 'Estimated A1C', value: '7.0%', caption: 'estimate, not a lab result' };
const TWO_CAPTIONS = { ...A1C, caption: '53 mmol/mol', secondCaption: A1C.caption };
const LONG_TITLE = { ...AVERAGE, title: 'Average of all readings' };

// The heights were measured in Chromium, with the metrics of Arial.
test.each([
  ['no wrapped text', [LONG_TITLE, A1C], 350, 46.5],
  ['a wrapped caption', [A1C], 170, 58.5],
  ['a wrapped title', [LONG_TITLE], 120, 59.5],
  ['a second caption in one tile', [AVERAGE, TWO_CAPTIONS], 300, 58.5],
])(
  'with %s, the estimated height is at most 2 points too large',
  (_name, figures, width, printedHeight) => {
    const { height } = createTilesBlock(figures, width);
    expect(height).toBeGreaterThanOrEqual(printedHeight);
    expect(height).toBeLessThanOrEqual(printedHeight + 2);
  },
);

test('three tiles and their two gaps fill the width', () => {
  const html = createTilesBlock([AVERAGE, A1C, LONG_TITLE], 520).renderHtml();
  expect(sum(listWidths(html)) + 2 * BLOCK_GAP).toBeCloseTo(520, 0);
});

test('tiles show their titles, values and captions in order', () => {
  const html = createTilesBlock([AVERAGE, A1C], 520).renderHtml();
  expect(extractText(html).trim()).toBe(
    'Average 154 mg/dL Estimated A1C 7.0% estimate, not a lab result',
  );
});

describe('a tile without a value', () => {
  const figure = { ...A1C, value: undefined };

  test('shows only its title and caption', () => {
    const html = createTilesBlock([figure], 170).renderHtml();
    expect(extractText(html).trim()).toBe('Estimated A1C estimate, not a lab result');
  });

  test('leaves its whole width to the caption', () => {
    expect(createTilesBlock([figure], 170).height).toBeLessThan(
      createTilesBlock([A1C], 170).height,
    );
  });
});
