import { analyzeText, splitWords } from './textAnalysis';

test('words are folded to the spelling that a keyboard without their letters gives', () => {
  expect(splitWords('Po posiłku, süß')).toEqual(['po', 'posilku', 'suss']);
});

test.each([
  ['a unit', 'bgmg/dlfasting'],
  ['a meal interval', 'BG 2hśniadanie'],
])('%s separates the words around it in "%s"', (_name, heading) => {
  expect(analyzeText(heading).concepts).toContain('glucose');
});
