import { cross } from 'd3-array';
import { hex as getContrastRatio } from 'wcag-contrast';
import { DARK_PALETTE, LIGHT_PALETTE } from './tokens';

function findPairsBelow(minRatio, pairs) {
  return pairs.filter(
    ([foreground, background]) => getContrastRatio(foreground, background) < minRatio,
  );
}

// axe cannot measure text on gradients, so the tokens are checked directly.
describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  const surfaces = [palette.page, palette.card, palette.tint];
  const categories = Object.values(palette.categories);

  test('gives all text a contrast of 7:1', () => {
    const pairs = [
      ...cross(
        [palette.text, palette.secondaryText, palette.heading, palette.link, palette.error],
        surfaces,
      ),
      ...cross([palette.onAction], palette.action),
      [palette.onSelected, palette.selected],
      [palette.onLow, palette.low],
      ...categories.flatMap(({ foreground, fill, hero, heroForeground }) => [
        [foreground, fill],
        ...cross([heroForeground], hero),
      ]),
    ];
    expect(findPairsBelow(7, pairs)).toEqual([]);
  });

  test('gives control edges a contrast of 3:1', () => {
    const edges = [
      palette.controlBorder,
      palette.actionBorder,
      palette.selected,
      ...categories.map(({ border }) => border),
    ];
    expect(findPairsBelow(3, cross(edges, surfaces))).toEqual([]);
  });
});
