import { splitWords } from './textAnalysis';

test('words are folded to the spelling that a keyboard without their letters gives', () => {
  expect(splitWords('Po posiłku, süß')).toEqual(['po', 'posilku', 'suss']);
});
