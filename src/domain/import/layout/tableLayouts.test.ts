import { planOnEmptyDevice } from '../../../../test/import/importDevice';
import { buildWorkbook } from '../../../../test/import/sampleFiles';

test.each([
  ['Averages', 1],
  ['Sugar and weight', 2],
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
