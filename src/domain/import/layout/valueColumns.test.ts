import { planOnEmptyDevice } from '../../../../test/import/importDevice';

const listValues = ({ changes }) => changes.map(({ reading }) => reading.valueMgdl);

test.each([
  ['a row counter', 'Idx;Date;Left\n1;2025-03-14;101\n2;2025-03-13;102', [101, 102]],
  ['numbered columns', 'Date;Reading 1;Reading 2\n2025-03-14;101;130', [101, 130]],
  ['a meter column', 'Date;Fasting meter;Bedtime\n2025-03-14;101;130', [130, 101]],
  ['a random test', 'Date;Fasting;Random\n2025-03-14;101;130', [130, 101]],
  ['unknown numbers of another size', 'Date;Fasting;Left;Right\n2025-03-14;100;50;200', [100]],
  ['a partly filled conversion', 'Date;Left;Right\n2025-03-14;108;6\n2025-03-13;102;', [108, 102]],
  ['a conversion before its source', 'Date;Left;mg/dL\n2025-03-14;6;110', [110]],
  ['an empty second glucose column', 'Date;Glucose;Lab sugar;Left\n2025-03-14;101;;130', [101]],
  ['values beyond a blank column', 'Date;;Fasting\n2025-03-14;;101', [101]],
  ['a timing beyond a blank column', 'Date;Fasting;;Bedtime\n2025-03-14;101;;130', [130, 101]],
  ['an unlabelled summary', 'Date;Fasting;;Fasting\n2025-03-14;101;;130', [101]],
  ['a legend', 'Date;Fasting;;Colour;Bedtime\n2025-03-14;101;;Green;130', [101]],
  [
    'a side table with dates',
    'Date;Fasting;;Lab date;Fasting\n2025-03-14;101;;2025-01-20;130',
    [101],
  ],
  ['a legend without a heading', 'Date;Fasting;;;Bedtime\n2025-03-14;101;;20;130', [101]],
  ['labels and values beyond a blank column', 'Date;;Mood;Fasting\n2025-03-14;;Calm;101', [101]],
  [
    'an empty column with a heading',
    'Date;Fasting;Lunch;Mood;Bedtime\n2025-03-14;101;;Calm;130',
    [130, 101],
  ],
  ['grams of sugar', 'Date;Glucose;Sugar (g)\n2025-03-14;101;25', [101]],
  [
    'a row counter with a blank cell',
    'Date;Idx;Left\n2025-03-14;1;101\n2025-03-13;;102\n2025-03-12;2;103',
    [101, 102, 103],
  ],
  ['a meal in an unknown heading', 'Date;Glucose;Lunch guests\n2025-03-14;101;4', [101]],
  ['a unit in an unknown heading', 'Date;Glucose;Left mg/dL\n2025-03-14;101;130', [101]],
  [
    'a unit in each cell of one column',
    'Date;Fasting;Bedtime\n2025-03-14;101;130 mg/dL',
    [130, 101],
  ],
  ['a sensor column', 'Date;Sensor glucose;Glucose\n2025-03-14;130;101', [101]],
  ['an empty glucose column', 'Date;Glucose;Reading;Left\n2025-03-14;;101;130', [101]],
  ['an empty timing column', 'Date;Reading;Fasting glucose\n2025-03-14;101;', [101]],
])('a sheet with %s needs no question', async (_name, text, values) => {
  expect(listValues(await planOnEmptyDevice(text))).toEqual(values);
});

test.each([
  'Date;Glucose;Breakfast;Dinner\n2025-03-14;101;60;70',
  'Date;Fasting;Breakfast;Dinner\n2025-03-14;101;30;40',
])('each meal column of %j gets its own question', async (text) => {
  const { questions } = await planOnEmptyDevice(text, { extraColumn: 1 });
  expect(questions.map(({ column }) => column.heading)).toEqual(['Breakfast', 'Dinner']);
});

test.each([
  ['two names for blood sugar', 'Date;Glucose;Lab sugar\n2025-03-14;101;130', 1],
  ['numbers that match in one row only', 'Date;Left;Right\n2025-03-14;108;6\n2025-03-15;108;9', 1],
  ['two tables', 'Date;Left;Right\n2025-03-14;101;130\nDate;Foo;Bar\n2025-03-15;102;131', 2],
])('a sheet with %s asks for the value column', async (_name, text, questionCount) => {
  expect((await planOnEmptyDevice(text, { valueColumn: 0 })).questions).toHaveLength(questionCount);
});

test('an empty glucose column does not yield to an unknown heading', async () => {
  await expect(planOnEmptyDevice('Date;Glucose;Left\n2025-03-14;;101')).rejects.toMatchObject({
    code: 'noValues',
  });
});

test('the answer "all" reads every unknown column', async () => {
  const plan = await planOnEmptyDevice('Date;Left;Right\n2025-03-14;101;130', { valueColumn: 2 });
  expect(listValues(plan)).toEqual([101, 130]);
});

test('the preview quotes three values of a guessed column', async () => {
  const rows = [101, 102, 103, 104].map((value) => `2025-03-14;${value}`);
  const { guessedColumns } = await planOnEmptyDevice(['Date;Left', ...rows].join('\n'));
  expect(guessedColumns).toEqual([{ index: 1, heading: 'Left', examples: ['101', '102', '103'] }]);
});

test('the preview names the unread columns that could hold readings', async () => {
  const { unusedColumns } = await planOnEmptyDevice(
    'Date;Glucose;Left;;Colour;Bedtime;Right\n2025-03-14;101;80;;Green;130;90',
  );
  expect(unusedColumns.map(({ heading }) => heading)).toEqual(['Left', 'Bedtime']);
});

test('a guessed column of a file without a header has no heading', async () => {
  const { guessedColumns } = await planOnEmptyDevice('2025-03-14;101');
  expect(guessedColumns).toEqual([{ index: 1, heading: '', examples: ['101'] }]);
});

test('the preview lists guessed columns in the order of the file', async () => {
  const { guessedColumns } = await planOnEmptyDevice('Date;Control;Left\n2025-03-14;110;101', {
    extraColumn: 0,
  });
  expect(guessedColumns.map(({ heading }) => heading)).toEqual(['Control', 'Left']);
});

test('glucose columns whose headings differ in more than a number cause a question', async () => {
  await expect(
    planOnEmptyDevice('Date;Blood sugar;Bloodsugar\n2025-03-14;101;130'),
  ).rejects.toMatchObject({ question: { kind: 'valueColumn' } });
});
