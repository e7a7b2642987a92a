import {
  getPlaceholderSignature,
  hasPluralCategories,
  listPluralCategories,
} from './messageChecks';

function buildPlural(branches) {
  return [['count', 'plural', branches]];
}

const SOURCE = buildPlural({ one: ['#', ' on ', ['date']], other: ['#', ' on ', ['date']] });

test.each([
  ['a renamed placeholder', ['#', ' am ', ['Datum']]],
  ['a placeholder that one branch lacks', ['#', ' heute']],
  ['a missing number', ['am ', ['date']]],
])('%s changes the signature', (_name, other) => {
  const translation = buildPlural({ one: ['#', ' am ', ['date']], other });
  expect(getPlaceholderSignature(translation)).not.toBe(getPlaceholderSignature(SOURCE));
});

test('the English plural categories are too few for Polish', () => {
  expect(listPluralCategories('pl')).toEqual(['few', 'many', 'one', 'other']);
  expect(hasPluralCategories(SOURCE, listPluralCategories('pl'))).toBe(false);
});
