import { planOnEmptyDevice } from '../../../../test/import/importDevice';
import { buildWorkbook } from '../../../../test/import/sampleFiles';

test.each([
  ['Averages', 1],
  ['Sugar and weight', 2],
  ['Week 12', 2],
  ['Week1', 2],
  ['Insulin 1 of 2', 1],
  ['Insulin 2025', 1],
  ['Daily insulin 2', 1],
])('with a second sheet named "%s", a workbook has %d readings', async (sheetName, count) => {
  const workbook = buildWorkbook({
    Log: [
      ['Date', 'Fasting', 'Left'],
      ['2025-03-14', 101, 900],
    ],
    [sheetName]: [
      ['Date', 'Value'],
      ['2025-03-15', 130],
    ],
  });
  expect((await planOnEmptyDevice(workbook)).changes).toHaveLength(count);
});

test.each(['Glucose', 'Fasting'])(
  'the column %s is read under the title "Blood pressure"',
  async (heading) => {
    const plan = await planOnEmptyDevice(`Blood pressure\nDate;${heading}\n2025-03-14;101`);
    expect(plan.changes).toHaveLength(1);
  },
);

test.each([
  ['a title with a blank cell beside it', 'Blood pressure; \nDate;Morning\n2025-03-14;130'],
  [
    'the name of the only sheet',
    buildWorkbook({
      Weight: [
        ['Date', 'Value'],
        ['2025-03-14', 182],
      ],
    }),
  ],
])('a log of another measurement is recognized by %s', async (_name, content) => {
  await expect(planOnEmptyDevice(content)).rejects.toMatchObject({ code: 'noValues' });
});

test.each([
  ['a weight column', 'Date;Value;Weight\n2025-03-14;101;182'],
  ['a remark above a blank row and the header', 'Ann;Insulin\n\nDate;Value\n2025-03-14;101'],
])('%s does not hide the readings', async (_name, text) => {
  expect((await planOnEmptyDevice(text)).changes).toMatchObject([{ reading: { valueMgdl: 101 } }]);
});

test('a table of unknown numbers in a sensor export is not read', async () => {
  const text = 'Date;Sensor glucose\n2025-03-14;101\nDate;Left\n2025-03-14;80';
  await expect(planOnEmptyDevice(text)).rejects.toMatchObject({ code: 'onlySensorValues' });
});

test('the preview names no column of a table that is left out', async () => {
  const plan = await planOnEmptyDevice('Date;Glucose\n2025-03-14;101\nDate;Left\n2025-03-14;80');
  expect(plan).toMatchObject({ guessedColumns: [], unusedColumns: [] });
});

test('a glucose table without rows is refused for its values, not its dates', async () => {
  await expect(
    planOnEmptyDevice('Date;Glucose\nDate:;Mood\n2025-03-14;Calm'),
  ).rejects.toMatchObject({ code: 'noValues' });
});

test.each([
  '07:00;09:00;13:00;18:00;22:00',
  'Fasting B.S.;Lunch B.S.;Dinner B.S.;Bedtime B.S.;Night B.S.',
])('the headings %s are not five weekdays', async (headings) => {
  const { changes } = await planOnEmptyDevice(`Date;${headings}\n2025-03-14;101;102;103;104;105`);
  expect(changes).toHaveLength(5);
});
