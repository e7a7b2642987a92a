import { listExclusions, listReadings, planOnEmptyDevice } from './importDevice';
import { buildWorkbook } from './sampleFiles';

test.each([
  [
    'a sensor column that is not named as one',
    [
      'Data,Histórico de glicose mg/dL,Leitura de glicose mg/dL,Glicose em tira mg/dL',
      '2025-03-14 07:00,100,120,',
      '2025-03-14 08:00,,,111',
    ],
    ['2025-03-14 08:00 111 Fasting'],
  ],
  [
    'an unused glucose column',
    ['Date,Reading,Lab glucose', '2025-03-14 07:00,126,'],
    ['2025-03-14 07:00 126 Fasting'],
  ],
  ['no header', ['2025-03-14,07:30,101'], ['2025-03-14 07:30 101 Fasting']],
  [
    'headings in an unknown language',
    ['Дата;Время;Сахар', '14.03.2025;07:30;6,1'],
    ['2025-03-14 07:30 109.8 Fasting'],
  ],
  [
    'a column each for year, month and day',
    ['Year,Month,Day,Time,Sugar', '2025,1,2,14:28,142'],
    ['2025-01-02 14:28 142 BeforeMeal'],
  ],
  [
    'day numbers under month titles',
    ['March 2025', 'Day,Fasting', '31,101', 'April', '1,103'],
    ['2025-04-01 07:00 103 Fasting', '2025-03-31 07:00 101 Fasting'],
  ],
  [
    'months side by side',
    ['Date,Fasting,,Date,Fasting', '1/14/25,101,,2/14/25,111'],
    ['2025-02-14 07:00 111 Fasting', '2025-01-14 07:00 101 Fasting'],
  ],
  [
    'a second header with other columns',
    ['Date,Fasting,Bedtime', '1/14/25,101,', 'Date,Bedtime,Fasting', '2/14/25,131,'],
    ['2025-02-14 22:00 131 Bedtime', '2025-01-14 07:00 101 Fasting'],
  ],
  [
    'a time and a dose for each meal',
    [
      'Date,Breakfast,,,Dinner,,',
      ',Time,Sugar,Insulin,Time,Sugar,Insulin',
      '3/14/2025,7:30,101,22,6:30,140,24',
    ],
    ['2025-03-14 18:30 140 BeforeMeal', '2025-03-14 07:30 101 Fasting'],
  ],
  [
    'times as headings',
    ['Date,7:15 AM,6 PM', '2025-03-14,101,103'],
    ['2025-03-14 18:00 103 BeforeMeal', '2025-03-14 07:15 101 Fasting'],
  ],
  [
    'a column for AM or PM',
    ['Date,Time,AM/PM,Reading', '3/14/25,7:30,PM,108'],
    ['2025-03-14 19:30 108 BeforeMeal'],
  ],
  [
    'a column for the zone',
    ['Date,Time,Glucose,Timezone', '2025-03-14,07:30,108,GMT+02:00'],
    ['2025-03-14 05:30 108 Fasting'],
  ],
  [
    'each value in both units',
    ['Date,Fasting mg/dL,Fasting mmol/L', '2025-03-14,110,6.1'],
    ['2025-03-14 07:00 110 Fasting'],
  ],
  [
    'weight and blood pressure',
    ['Date,FBS,PPBS,Weight,BP', '14-Mar-25,101,160,80,120/80'],
    ['2025-03-14 14:00 160 AfterMeal', '2025-03-14 07:00 101 Fasting'],
  ],
  [
    'food under the meals',
    ['Date,Fasting,Breakfast', '2025-03-14,6.0,2 eggs'],
    ['2025-03-14 07:00 108 Fasting'],
  ],
  [
    'two equal values on one day without times',
    ['Date,Glucose', '2025-03-14,110', '2025-03-14,110'],
    ['2025-03-14 12:01 110 BeforeMeal', '2025-03-14 12:00 110 BeforeMeal'],
  ],
  [
    'the order of the date in its heading',
    ['Date (dd/mm/yyyy),Fasting', '03/04/2025,110'],
    ['2025-04-03 07:00 110 Fasting'],
  ],
])('reads a sheet with %s', async (_name, lines, readings) => {
  expect(listReadings(await planOnEmptyDevice(lines.join('\n')))).toEqual(readings);
});

test.each([
  ['an unquoted decimal comma', '2025-03-15,07:30,6,1', '3 splitValue'],
  ['the minute and value of another row', '2025-03-14,07:30:40,7.0', '3 repeatedRow'],
  ['a total without a label', ',,7', '3 missingDate'],
])('leaves out a row with %s', async (_name, line, exclusion) => {
  const plan = await planOnEmptyDevice(`Date,Time,Glucose\n2025-03-14,07:30,7\n${line}`);
  expect(listExclusions(plan)).toEqual([exclusion]);
});

describe('a workbook', () => {
  test('gives the wall-clock time of its date cells in any zone', async () => {
    setTimeZone('America/New_York');
    const rows = [
      ['Date', 'Time', 'Glucose'],
      [{ serial: 45730 }, { serial: 0.3159722222 }, 6.2],
    ];
    const plan = await planOnEmptyDevice(buildWorkbook({ Log: rows }));
    expect(listReadings(plan)).toEqual(['2025-03-14 11:35 111.6 Fasting']);
  });

  const workbook = buildWorkbook({
    'Log 2024': [
      ['Date', 'Fasting'],
      ['Mar 3', 101],
    ],
    'Log 2025': [
      ['Date', 'Fasting'],
      ['Mar 4', 102],
    ],
    Weight: [
      ['Date', 'Value'],
      ['2025-03-04', 180],
    ],
  });

  test('gives the readings of every sheet, with the year in its name', async () => {
    expect(listReadings(await planOnEmptyDevice(workbook))).toEqual([
      '2025-03-04 07:00 102 Fasting',
      '2024-03-03 07:00 101 Fasting',
    ]);
  });

  test('lists the rows of a sheet of other numbers', async () => {
    const { exclusions } = await planOnEmptyDevice(workbook);
    expect(exclusions).toMatchObject([
      { reason: 'otherTable', row: { sheetName: 'Weight', rowNumber: 2 } },
    ]);
  });
});
