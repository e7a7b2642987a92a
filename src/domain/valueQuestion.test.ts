import { findValueQuestion } from './valueQuestion';

function describeQuestion(text, unit, context = {}) {
  const question = findValueQuestion(
    { text, unit },
    { canOfferOtherUnit: false, isNewValue: true, ...context },
  );
  return (
    question && [
      question.kind,
      ...question.options.map((option) => `${option.text} ${option.unit}`),
    ]
  );
}

test.each([
  ['40', 'mgdl'],
  ['58', 'mgdl'],
  ['399', 'mgdl'],
  ['2.2', 'mmol'],
  ['7', 'mmol'],
  ['10', 'mmol'],
  ['12.0', 'mmol'],
  ['22.1', 'mmol'],
])('%s %s gets no question', (text, unit) => {
  expect(describeQuestion(text, unit)).toBeUndefined();
});

test.each([
  ['20', 'mgdl'],
  ['39', 'mgdl'],
  ['400', 'mgdl'],
  ['600', 'mgdl'],
  ['1.1', 'mmol'],
  ['2.1', 'mmol'],
  ['22.2', 'mmol'],
  ['33.3', 'mmol'],
])('%s %s is an extreme value', (text, unit) => {
  expect(describeQuestion(text, unit)).toEqual(['extreme', `${text} ${unit}`]);
});

test('a decimal point without a digit is confirmed as .0', () => {
  expect(describeQuestion('3.', 'mmol')).toEqual(['missingDigit', '3.0 mmol']);
});

test('an extreme value that is already stored gets no question', () => {
  expect(describeQuestion('450', 'mgdl', { isNewValue: false })).toBeUndefined();
});

test.each([
  ['11', '1.1 mmol', '11.0 mmol'],
  ['31', '3.1 mmol', '31.0 mmol'],
  ['33', '3.3 mmol', '33.0 mmol'],
])('"%s" may mean %s or %s', (text, ...expectedOptions) => {
  expect(describeQuestion(text, 'mmol')).toEqual(['missingDecimal', ...expectedOptions]);
});

test.each([
  ['19', 'mgdl', []],
  ['601', 'mgdl', []],
  ['1.0', 'mmol', []],
  ['33.4', 'mmol', []],
  ['34', 'mmol', ['3.4 mmol']],
  ['112', 'mmol', ['11.2 mmol']],
])('"%s" %s is blocked with offers %j', (text, unit, expectedOptions) => {
  expect(describeQuestion(text, unit)).toEqual(['blocked', ...expectedOptions]);
});

test.each([
  ['112', 'mmol', ['112 mgdl', '11.2 mmol']],
  ['450', 'mmol', ['450 mgdl']],
  ['6.2', 'mgdl', ['6.2 mmol']],
  ['1120', 'mgdl', []],
])('a first "%s" %s offers the other unit first: %j', (text, unit, expectedOptions) => {
  expect(describeQuestion(text, unit, { canOfferOtherUnit: true })).toEqual([
    'blocked',
    ...expectedOptions,
  ]);
});

test.each([
  ['62', 'mgdl'],
  ['900', undefined],
])('a later blocked "%s" names %s as the unoffered unit', (text, expectedUnit) => {
  const question = findValueQuestion({ text, unit: 'mmol' }, { canOfferOtherUnit: false });
  expect(question.unofferedUnit).toBe(expectedUnit);
});
