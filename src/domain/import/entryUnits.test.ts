import { listReadings, planOnEmptyDevice } from '../../../test/import/importDevice';

function planValues(values, choices?) {
  const rows = values.map((value, index) => `2025-03-1${index};${value}`);
  return planOnEmptyDevice(['Date;Fasting', ...rows].join('\n'), choices);
}

test('the unit question quotes three values that fit a unit', async () => {
  const { questions } = await planValues([0, 900, 21, 22, 23, 24], { unit: 0 });
  expect(questions).toMatchObject([{ examples: [21, 22, 23] }]);
});

test.each([
  ['numbers that fit both units', [25, 26, 6.5], [117, 468, 450]],
  ['zeros for missed tests', [0, 0, 6.5], [117]],
  ['a typical value of 3', [3], [54]],
  ['no number in range', [900], []],
])('a column with %s needs no question', async (_name, values, expectedMgdl) => {
  const { changes } = await planValues(values);
  expect(changes.map(({ reading }) => reading.valueMgdl)).toEqual(expectedMgdl);
});

test('a label settles numbers that fit both units', async () => {
  const plan = await planOnEmptyDevice('Date;Fasting mmol/L\n2025-03-14;25');
  expect(listReadings(plan)).toEqual(['2025-03-14 07:00 450 Fasting']);
});

test('each contradicted label gets its own question', async () => {
  const text = 'Date;Fasting mg/dL;Bedtime mmol/L\n2025-03-14;6.5;180';
  const { questions } = await planOnEmptyDevice(text, { unit: 0 });
  expect(questions).toMatchObject([{ label: 'mgdl' }, { label: 'mmol' }]);
});
