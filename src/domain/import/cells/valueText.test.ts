import { parseValues } from './valueText';

test.each([
  ['110,125', [{ number: 110 }, { number: 125 }]],
  ['130 mg/dL Pizza', [{ number: 130, unit: 'mgdl', remark: 'Pizza' }]],
  ['7 fasting', [{ number: 7, remark: 'fasting' }]],
  ['140 before insulin', [{ number: 140, remark: 'before insulin' }]],
  ['95 after insulin', [{ number: 95, remark: 'after insulin' }]],
  ['140 2h', [{ number: 140, remark: '2h' }]],
  [
    '110mg/dL125mg/dL',
    [
      { number: 110, unit: 'mgdl' },
      { number: 125, unit: 'mgdl' },
    ],
  ],
])('%s is %j', (text, values) => {
  expect(parseValues(text)).toEqual(values);
});

test.each([
  ['110,95', 'unclearValue'],
  ['110 then 125', 'unclearValue'],
  ['110 125 7:30', 'unclearValue'],
  ['2 eggs', 'unclearValue'],
  ['110 control', 'controlTest'],
  ['110 control solution', 'controlTest'],
  ['avg 110', 'summary'],
  ['metformin 500', 'otherMeasurement'],
  ['500 mg', 'otherMeasurement'],
])('%s is left out as %s', (text, reason) => {
  expect(parseValues(text)).toBe(reason);
});

test('a number at the start of a paragraph is not a value', () => {
  expect(parseValues(`140 ${'guests came to the wedding '.repeat(5)}`)).toBe('unclearValue');
});
