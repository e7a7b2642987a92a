import { listExclusions, listReadings, planOnEmptyDevice } from '../../../test/import/importDevice';

test.each([
  [
    'a day with a suffix',
    'Year;Month;Day;Fasting\n2025;March;14th;101',
    ['03-14 07:00 101 Fasting'],
  ],
  ['a year in two columns', 'Year;Date;Fasting\n2024;2025-03-14;101', ['03-14 07:00 101 Fasting']],
  ['dates padded with midnight', 'Date;Fasting\n2025-03-14 00:00;101', ['03-14 07:00 101 Fasting']],
  [
    'one reading at midnight',
    'Date;Glucose\n2025-03-14 00:00;101\n2025-03-14 15:15;130',
    ['03-14 15:15 130 BeforeMeal', '03-14 00:00 101 Bedtime'],
  ],
  [
    'an inherited date, but not its time',
    'Date;Glucose;Timing\n2025-03-14 06:10;101;Fasting\n;130;Bedtime',
    ['03-14 22:00 130 Bedtime', '03-14 06:10 101 Fasting'],
  ],
  [
    'a duration beside a date with a time',
    'Date;Glucose;Lap\n2025-03-14 06:10;101;0:45',
    ['03-14 06:10 101 Fasting'],
  ],
  [
    'a time beside a date with a time',
    'Date;Glucose;Time\n2025-03-14 06:10;101;08:45',
    ['03-14 08:45 101 Fasting'],
  ],
  [
    'one time column in a grid',
    'Date;Time;Fasting;Bedtime\n2025-03-14;06:10;101;130\n2025-03-13;23:05;;140',
    ['03-14 22:00 130 Bedtime', '03-14 06:10 101 Fasting', '03-13 23:05 140 Bedtime'],
  ],
  [
    'two equal values in one cell of a grid',
    'Date;Time;Fasting;Bedtime\n2025-03-14;06:10;101/101;130',
    ['03-14 22:00 130 Bedtime', '03-14 06:11 101 Fasting', '03-14 06:10 101 Fasting'],
  ],
  ['a unit column', 'Date;Fasting;Unit\n2025-03-14;25;mmol/L', ['03-14 07:00 450 Fasting']],
  [
    'a remark and a note',
    'Date;Glucose;Note\n2025-03-14 07:00;101 tired;Flu',
    ['03-14 07:00 101 Fasting tired; Flu'],
  ],
  [
    'unquoted commas in a note',
    'Date,Fasting,Note\n2025-03-14,101,Tea, toast, ,Legend',
    ['03-14 07:00 101 Fasting Tea, toast'],
  ],
  [
    'a timing as the note',
    'Date;Glucose;Note\n2025-03-14;101;Bedtime',
    ['03-14 22:00 101 Bedtime Bedtime'],
  ],
  [
    'a 12-hour time at bedtime',
    'Date;Time;Bedtime\n2025-03-14;10:30;101',
    ['03-14 22:30 101 Bedtime'],
  ],
  [
    'a bedtime after midnight',
    'Date;Time;Bedtime\n2025-03-14;1:30;101',
    ['03-14 01:30 101 Bedtime'],
  ],
  [
    'a 12-hour time without a timing',
    'Date;Time;Glucose\n2025-03-14;4:30;101',
    ['03-14 04:30 101 Fasting'],
  ],
  [
    'a padded time and PM',
    'Date;Time;AM/PM;Glucose\n2025-03-14;07:30;PM;101',
    ['03-14 19:30 101 BeforeMeal'],
  ],
  ['12:30 and AM', 'Date;Time;AM/PM;Glucose\n2025-03-14;12:30;AM;101', ['03-14 00:30 101 Bedtime']],
  [
    'a short time among 24-hour times',
    'Date;Time;Dinner\n2025-03-14;6:30;101\n2025-03-14;19:30;130',
    ['03-14 19:30 130 BeforeMeal', '03-14 06:30 101 Fasting'],
  ],
  [
    'No under Fasting',
    'Date;Glucose;Fasting\n2025-03-14 22:00;101;no\n2025-03-14 08:00;102;no\n2025-03-14 07:00;103;',
    ['03-14 22:00 101 Bedtime', '03-14 08:00 102 BeforeMeal', '03-14 07:00 103 Fasting'],
  ],
  [
    'No under another timing',
    'Date;Glucose;After meal\n2025-03-14 07:00;101;no',
    ['03-14 07:00 101 Fasting'],
  ],
  [
    'a 24-hour time and AM',
    'Date;Time;AM/PM;Glucose\n2025-03-14;12h30;AM;101',
    ['03-14 12:30 101 BeforeMeal'],
  ],
  [
    'one value under a pair of timings',
    'Date;Dinner (before/after);Timing\n2025-03-14;151;After meal',
    ['03-14 20:00 151 AfterMeal'],
  ],
  [
    'a note beyond a blank column',
    'Date;Fasting;;Note\n2025-03-14;101;;Flu',
    ['03-14 07:00 101 Fasting Flu'],
  ],
  [
    'a repeated row of a grid',
    'Date;7:00 AM;6:00 PM\n2025-03-14;101;130\n2025-03-14;101;130',
    ['03-14 18:00 130 BeforeMeal', '03-14 07:00 101 Fasting'],
  ],
])('reads rows with %s', async (_name, text, readings) => {
  expect(listReadings(await planOnEmptyDevice(text))).toEqual(
    readings.map((line) => `2025-${line}`),
  );
});

test.each([
  ['Date;Glucose\nAverage to 2025-03-14;101', 'summary'],
  ['Date;Glucose;Label\n2025-03-14;101;Average', 'summary'],
  ['Date;Glucose;Label\n2025-03-14;101;Control', 'controlTest'],
  ['Date;Glucose;Note\n2025-03-14;101;Control solution', 'controlTest'],
  ['Date;Glucose;Type\n2025-03-14;101;Weekly control', 'controlTest'],
  ['Date;Value;Unit\n2025-03-14;101;kg', 'otherMeasurement'],
  ['Date;Value;Type\n2025-03-14;60;ZQ\n2025-03-15;101;BG\n2025-03-16;102;', 'otherMeasurement'],
  ['Date;Glucose;Type\n2025-03-14;101;Sensor\n2025-03-15;102;Strip', 'sensorValue'],
  ['Date;Glucose\n1969-03-14;101\n1970-03-14;102', 'invalidDate'],
  ['Year;Day;Glucose\n2025;14;101', 'invalidDate'],
  ['Date;Bedtime\n2027-01-08;101', 'usualTimeAhead'],
  ['Date;Bedtime\n2027-01-09;101', 'futureTime'],
  ['Date;Bedtime\n2027-01-08 22:00;101', 'futureTime'],
  ['Date,Glucose\n2025-03-14,12,15\n2025-03-15,101,12', 'splitValue'],
  ['Date;Glucose;Note\n;101;Average\n2025-03-14;102;', 'summary'],
  ['Date;Glucose;Note\nWeek 1;101;Average\n2025-03-14;102;', 'summary'],
  ['Date;Glucose\nWeekly min;101\n2025-03-14;102', 'summary'],
  ['Date,Glucose\r\n2025-03-14,6,2\r\n2025-03-15,7', 'splitValue'],
  ['Date,Left\nAug 7, 2017,101', 'splitValue'],
  ['Date;Glucose\n14 March 100;101', 'invalidDate'],
  [
    'Date;Fasting;Note;Bedtime;Note\n2025-03-14;101;Control solution;;\n2025-03-15;102;;130;',
    'controlTest',
  ],
  ['Date;Glucose\n2025-03-14 average;101', 'summary'],
])('leaves out the first row of %j as %s', async (text, reason) => {
  expect(listExclusions(await planOnEmptyDevice(text))).toEqual([`2 ${reason}`]);
});

test.each([
  'Date;Glucose;Label\n2025-03-14;101;Poor control lately',
  'Date;Glucose;Label\n2025-03-14;101;15 min after lunch',
  'Date;Glucose;Label\n2025-03-14;101;15 min before lunch',
  'Date;Glucose;Type\n2025-03-14;101;Insulin',
  'Date;Value;Type\n2025-03-14;101;Before insulin\n2025-03-15;102;After insulin',
  'Date;mg/dL;Type\n2025-03-14;60;ZQ\n2025-03-15;101;BG',
  'Date;Time;Glucose;Note\n2025-03-14;07:00;101;\n;09:00;102;walked 20min',
  'Date;Glucose;Label\n2025-03-14;101;Max before lunch\n2025-03-15;102;Max after lunch',
  'Date;Time;Glucose;Note\n2025-03-14;07:00;101;\n;09:00;102;walked 5min',
  'Date;Glucose\n2025-03-14 8h30min;101',
  'Date;Fasting glucose;Bedtime;Type\n2025-03-14;101;130;Insulin',
  'Date;Fasting glucose;Bedtime;Unit\n2025-03-14;101;130;kg',
  'Date;Fasting mg/dL;Bedtime;Type\n2025-03-14;90;130;ZQ\n2025-03-15;101;;BG',
  'Date;Glucose;;\n2025-03-14;101;;Average',
])('leaves out no row of %j', async (text) => {
  expect(listExclusions(await planOnEmptyDevice(text))).toEqual([]);
});

test('an exclusion quotes its cell only when the row has other values', async () => {
  const { exclusions } = await planOnEmptyDevice(
    'Date;Fasting;Bedtime\n2025-03-14;HI;130\n2025-03-15;LO;\n2025-03-16;700;131\n2025-03-17;800;',
  );
  expect(exclusions.map(({ cellText }) => cellText)).toEqual(['HI', undefined, '700', undefined]);
});

test.each([
  ['After lunch', undefined],
  ['Dizzy after lunch', 'Dizzy after lunch'],
  ['2 hours after lunch', '2 hours after lunch'],
  ['Lunch', 'Lunch'],
])('the additional note "%s" is stored as %s', async (text, note) => {
  const { changes } = await planOnEmptyDevice(
    `Date;Glucose;Additional Notes\n2025-03-14;101;${text}`,
  );
  expect(changes[0].reading.note).toBe(note);
});

test.each([
  ['18h', '18:00 101 BeforeMeal'],
  ['7h30', '07:30 101 Fasting'],
  ['13:30 after', '13:30 101 AfterMeal'],
])('the time cell "%s" gives %s', async (cell, reading) => {
  const plan = await planOnEmptyDevice(`Date;Time;Glucose\n2025-03-14;${cell};101`);
  expect(listReadings(plan)).toEqual([`2025-03-14 ${reading}`]);
});

test('the note "Not fasting" overrides the guess for a morning reading', async () => {
  const plan = await planOnEmptyDevice('Date;Glucose;Note\n2025-03-14 07:00;101;Not fasting');
  expect(listReadings(plan)).toEqual(['2025-03-14 07:00 101 BeforeMeal Not fasting']);
});

test('a whole date among day numbers keeps its own month', async () => {
  const plan = await planOnEmptyDevice(
    'March 2025\nDay;Fasting\n29;101\n30;102\n31;103\n2025-04-01;104',
  );
  expect(listReadings(plan)[0]).toBe('2025-04-01 07:00 104 Fasting');
});

test('a bare number among whole dates does not take the month of the title', async () => {
  const plan = await planOnEmptyDevice('March 2025\nDate;Glucose\n2025-04-13;102\n14;101');
  expect(listExclusions(plan)).toEqual(['4 invalidDate']);
});

test('a month name can contain a soft hyphen', async () => {
  const plan = await planOnEmptyDevice(
    'Year;Month;Day;Fasting\n2025;March;14;101\n2025;Feb\u00adruary;20;102',
  );
  expect(listReadings(plan)).toContain('2025-02-20 07:00 102 Fasting');
});

test('an average with a day count in the day column is a summary', async () => {
  const plan = await planOnEmptyDevice(
    'Year;Month;Day;Fasting\n2025;March;14;101\n2025;Average;30;115',
  );
  expect(listExclusions(plan)).toEqual(['3 summary']);
});
