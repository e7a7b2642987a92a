import { listReadings, planOnEmptyDevice } from './importDevice';

/** Resolves to lines such as "07:30 101 Fasting", oldest first, for rows of one day. */
async function readDay(header, rows, choices?) {
  const lines = [`Date;${header}`, ...rows.map((row) => `2025-03-14;${row}`)];
  const plan = await planOnEmptyDevice(lines.join('\n'), choices);
  return listReadings(plan)
    .map((line) => line.replace('2025-03-14 ', ''))
    .reverse();
}

test.each([
  ['Media mañana', '11:00 131 BeforeMeal'],
  ['Media tarde', '15:00 131 BeforeMeal'],
  ['Glucemia basal', '07:00 131 Fasting'],
  ['Postalmuerzo', '14:00 131 AfterMeal'],
  ['Glicemia na tarde', '15:00 131 BeforeMeal'],
  ['Madrugada', '03:00 131 Bedtime'],
  ['Glicemia basale', '07:00 131 Fasting'],
  ['Glicemia post-prandiale', '14:00 131 AfterMeal'],
  ['Dopo la prima colazione', '10:00 131 AfterMeal'],
  ['Due ore dopo cena', '20:00 131 AfterMeal'],
  ['ore 16', '16:00 131 BeforeMeal'],
  ['17 uur', '17:00 131 BeforeMeal'],
  ['Dinner2h', '20:00 131 AfterMeal'],
  ['Abendwert', '18:00 131 BeforeMeal'],
  ['45 min after dinner', '20:00 131 AfterMeal'],
])('the grid column %s gives %s', async (heading, reading) => {
  expect(await readDay(`${heading};Bedtime`, ['131;120'])).toEqual([reading, '22:00 120 Bedtime']);
});

describe.each(['After exercise', '4 hours after lunch', 'Sugar with insulin', 'Control 2', 'NO'])(
  'the ambiguous column %s',
  (heading) => {
    test.each([
      ['read on Yes', 0, 2],
      ['left out on No', 1, 1],
    ])('is %s', async (_name, extraColumn, count) => {
      expect(await readDay(`Fasting;${heading}`, ['101;131'], { extraColumn })).toHaveLength(count);
    });
  },
);

test.each([
  ['doses', 'Fasting;Insulin before lunch', '6;8'],
  ['HbA1c in German', 'Nüchtern;Langzeitzucker', '6;6,8'],
  ['HbA1c in Spanish', 'Ayunas;Hemoglobina glucosilada', '6;6,8'],
])('a column of %s is left out without a question', async (_name, header, row) => {
  expect(await readDay(header, [row])).toEqual(['07:00 108 Fasting']);
});

test.each([
  ['Horas', '15:10'],
  ['Heures', '15h10'],
  ['Ore', '15.10'],
  ['Hora', '15h10min'],
])('the column %s with %s gives the time', async (heading, time) => {
  expect(await readDay(`${heading};Glucose`, [`${time};101`])).toEqual(['15:10 101 BeforeMeal']);
});

test('two values under "before/after" get one timing each', async () => {
  expect(await readDay('Lunch (before/after)', ['101/151'])).toEqual([
    '12:00 101 BeforeMeal',
    '14:00 151 AfterMeal',
  ]);
});

test('a title that names blood sugar beside weight is read', async () => {
  const plan = await planOnEmptyDevice('Sugar and weight\nDate,Morning,Weight\n2025-03-14,101,182');
  expect(listReadings(plan)).toEqual(['2025-03-14 08:00 101 Fasting']);
});

test('hours of sleep are not the time', async () => {
  expect(await readDay('Ore di sonno;Digiuno', ['5;101'])).toEqual(['07:00 101 Fasting']);
});

test.each([
  ['a time of day', '15h', '03:00 61 Bedtime'],
  ['the time since a meal', '15:00', '14:00 61 AfterMeal'],
])('"3h" is %s beside %s', async (_name, otherTime, reading) => {
  expect(await readDay('Time;Glucose', ['3h;61', `${otherTime};101`])).toContain(reading);
});

test.each(['Fasting (yes/no)', 'Fasting Y/N', 'Nüchtern ja/nein'])(
  'a mark under %s means Fasting',
  async (heading) => {
    expect(await readDay(`Time;Glucose;${heading}`, ['13:00;101;x'])).toEqual([
      '13:00 101 Fasting',
    ]);
  },
);

test.each(['non-fasting', 'sem jejum', 'nie na czczo'])('%s is not Fasting', async (timing) => {
  expect(await readDay('Time;Glucose;When', [`07:00;101;${timing}`])).toEqual([
    '07:00 101 BeforeMeal',
  ]);
});

test.each([
  ['fast food', '14:00', '14:00 101 BeforeMeal'],
  ['pulse fast', '15:00', '15:00 101 BeforeMeal'],
  ['after breakfast no meds', '9:00', '09:00 101 AfterMeal'],
  ['late dinner', '7:00', '07:00 101 Fasting'],
  ['after dinner', '7:00', '19:00 101 AfterMeal'],
])('the note "%s" at %s gives %s', async (note, time, reading) => {
  expect(await readDay('Time;Glucose;Note', [`${time};101;${note}`])).toEqual([
    `${reading} ${note}`,
  ]);
});

test('times without AM or PM are afternoon once the clock of their day wraps around', async () => {
  const rows = ['14,7:30', '14,12:30', '14,2:30', '14,6:15', '15,7:15'];
  const text = ['Date,Time,Sugar', ...rows.map((row) => `2025-03-${row},101`)].join('\n');
  const { changes } = await planOnEmptyDevice(text);
  expect(changes.map(({ reading }) => reading.takenAt.slice(8, 16))).toEqual([
    '15T07:15',
    '14T18:15',
    '14T14:30',
    '14T12:30',
    '14T07:30',
  ]);
});

test('a Polish file in Windows-1250 keeps its letters', async () => {
  const text = 'Data;Cukier;Uwagi\n2025-03-14 09:30;151;po \x9cniadaniu, b\xf3l g\xb3owy';
  expect(listReadings(await planOnEmptyDevice(Buffer.from(text, 'latin1')))).toEqual([
    '2025-03-14 09:30 151 AfterMeal po śniadaniu, ból głowy',
  ]);
});

test.each(['Trip;Rome', 'Date;Glucose'])(
  'a reading above the row %s is read or listed as left out',
  async (row) => {
    const plan = await planOnEmptyDevice(['2025-03-14;101', row, '2025-03-16;103'].join('\n'));
    expect(plan.changes.length + plan.exclusions.length).toBe(2);
  },
);

test('an apostrophe between digits does not split a value into two readings', async () => {
  expect(await readDay('Fasting mmol/L;Bedtime mmol/L', ["6'2;7.0"])).toEqual([
    '22:00 126 Bedtime',
  ]);
});

test('a time that ends in "min" keeps its minutes', async () => {
  expect(await readDay('Hora;Glicemia', ['8h30min jejum;101'])).toEqual(['08:30 101 Fasting']);
});

test.each(['101 mg/dL', '6.25'])(
  'the value %s above the header is read or listed as left out',
  async (value) => {
    const plan = await planOnEmptyDevice(`2025-03-14;${value}\nDate;Glucose\n2025-03-16;103`);
    expect(plan.changes.length + plan.exclusions.length).toBe(2);
  },
);
