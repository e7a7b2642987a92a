import {
  listExclusions,
  listReadings,
  planOnEmptyDevice,
} from '../../../../test/import/importDevice';

test.each([
  ['an upload date', 'Uploaded;Date;Glucose\n2025-04-20 18:00;2025-03-14 06:10;101'],
  ['a date without a time', 'Date;Timestamp;Glucose\n2025-03-14;2025-03-14 06:10;101'],
  ['a day number', 'Day;Date;Time;Glucose\n5;2025-03-14;06:10;101'],
  ['a date after the values', 'Date;Glucose;Timestamp\n2025-03-14;101;2025-03-14 06:10'],
  ['the time of a meal', 'Date;Meal time;Time;Glucose\n2025-03-14;08:00;06:10;101'],
  ['the time of an upload', 'Date;Upload time;Time;Glucose\n2025-03-14;08:00;06:10;101'],
  ['the time of something else', 'Date;Bus time;Glucose;Time\n2025-03-14;08:00;101;06:10'],
  ['the unit of something else', 'Date;Glucose;Unit\n2025-03-14 06:10;101;kg'],
  ['the date of something else', 'Insulin date;Date;Time;Glucose\n2025-02-01;2025-03-14;06:10;101'],
  [
    'a row at midnight',
    'Date;Timestamp;Glucose\n2025-03-14;2025-03-14 06:10;101\n2025-03-15;2025-03-15 00:00;',
  ],
])('the reading of 06:10 is found beside %s', async (_name, text) => {
  expect(listReadings(await planOnEmptyDevice(text))).toEqual(['2025-03-14 06:10 101 Fasting']);
});

test.each([
  [
    'a time after each value',
    'Date;Fasting;Time;Bedtime;Time\n2025-03-14;101;06:10;130;23:05',
    ['2025-03-14 23:05 130 Bedtime', '2025-03-14 06:10 101 Fasting'],
  ],
  [
    'a time after only the last value',
    'Date;Fasting;Bedtime;Time\n2025-03-14;101;130;23:05',
    ['2025-03-14 23:05 130 Bedtime', '2025-03-14 07:00 101 Fasting'],
  ],
  [
    'a time that is named for another timing',
    'Date;Fasting time;Fasting;Bedtime\n2025-03-14;6.10;101;\n2025-03-15;10.20;;130',
    ['2025-03-15 22:00 130 Bedtime', '2025-03-14 06:10 101 Fasting'],
  ],
  [
    'a note for each value',
    'Date;Fasting;Note;Bedtime;Note\n2025-03-14;101;Flu;130;Cake',
    ['2025-03-14 22:00 130 Bedtime Cake', '2025-03-14 07:00 101 Fasting Flu'],
  ],
  [
    'two halves of a month side by side',
    'March 2025\nDay;Fasting;Day;Fasting\n1;101;16;130',
    ['2025-03-16 07:00 130 Fasting', '2025-03-01 07:00 101 Fasting'],
  ],
  [
    'a time for each value but the last',
    'Date;Fasting;Time;Dinner;Time;Bedtime\n2025-03-14;101;06:10;120;18:20;\n2025-03-15;;06:20;;;130',
    [
      '2025-03-15 22:00 130 Bedtime',
      '2025-03-14 18:20 120 BeforeMeal',
      '2025-03-14 06:10 101 Fasting',
    ],
  ],
  [
    '"7h" in one time column and "1h" in another',
    'Date;Fasting;Time;Bedtime;Time\n2025-03-14;101;7h;130;1h\n2025-03-15;;;131;23:05',
    [
      '2025-03-15 23:05 131 Bedtime',
      '2025-03-14 07:00 101 Fasting',
      '2025-03-14 01:00 130 Bedtime',
    ],
  ],
])('reads a grid with %s', async (_name, text, readings) => {
  expect(listReadings(await planOnEmptyDevice(text))).toEqual(readings);
});

test.each([
  ['Tag', 'AfterMeal'],
  ['Type', 'AfterMeal'],
  ['Time', 'AfterMeal'],
  ['Mood', 'BeforeMeal'],
])('one timing among other words under %s gives %s', async (heading, timing) => {
  const { changes } = await planOnEmptyDevice(
    `Date;Glucose;${heading}\n2025-03-14;101;After lunch\n2025-03-13;102;Calm\n2025-03-12;103;Calm`,
  );
  expect(changes[0].reading.timing).toBe(timing);
});

test('an unnamed column in which some rows say "BG" gives the type of each row', async () => {
  const plan = await planOnEmptyDevice('Date;Code;Value\n2025-03-14;BG;101\n2025-03-15;Weight;80');
  expect(listExclusions(plan)).toEqual(['3 otherMeasurement']);
});

test('a time with seconds is not taken for padding', async () => {
  const { changes } = await planOnEmptyDevice('Date;Glucose\n2025-03-14 06:10:16;101');
  expect(changes[0].reading.takenAt).toBe('2025-03-14T06:10:16.000Z');
});

test('an unnamed column with one plain timing gives the timing of each row', async () => {
  const { changes } = await planOnEmptyDevice(
    'Date;Glucose;Mood\n2025-03-14;101;After a big lunch\n2025-03-13;102;Bedtime',
  );
  expect(changes.map(({ reading }) => reading.timing)).toEqual(['AfterMeal', 'Bedtime']);
});

test('a unit column that also holds other units applies to a glucose column', async () => {
  const plan = await planOnEmptyDevice(
    'Date;Fasting glucose;Unit\n2025-03-14;25;mmol/L\n2025-03-15;80;kg',
  );
  expect(listReadings(plan)).toEqual(['2025-03-14 07:00 450 Fasting']);
});

test('"Meal name" does not hold the names of people', async () => {
  const { changes } = await planOnEmptyDevice(
    'Date;Glucose;Meal name\n2025-03-14;101;Soup\n2025-03-15;102;Rice',
  );
  expect(changes).toHaveLength(2);
});
