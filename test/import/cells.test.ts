import { listExclusions, listReadings, planOnEmptyDevice } from './importDevice';

const planDate = (text) => planOnEmptyDevice(`Date\tGlucose\n${text}\t100`);
const planTime = (text) => planOnEmptyDevice(`Date\tTime\tGlucose\n2025-03-14\t${text}\t100`);
const planValue = (text) =>
  planOnEmptyDevice(`Date\tGlucose\n2025-03-14 07:30\t${text}\n2025-03-13\t98\n2025-03-12\t99`);
const getNewestReading = async (plan) => (await plan).changes[0].reading;

test.each([
  ['2025/3/4 19:05', '2025-03-04T19:05'],
  ['20250305', '2025-03-05T12:00'],
  ['45722.75', '2025-03-06T18:00'],
  ['Friday, March 7th, 2025 12:15 a.m.', '2025-03-07T00:15'],
  ['mar. 8 avr. 2025 à 7h30', '2025-04-08T07:30'],
  ['9 de diciembre de 2025, 7:30 p. m.', '2025-12-09T19:30'],
  ['10. März 2025 7.45 Uhr', '2025-03-10T07:45'],
  ['11 out 2025', '2025-10-11T12:00'],
  ['12 giu 25', '2025-06-12T12:00'],
  ['13 mrt 2025 8u05', '2025-03-13T08:05'],
  ['14 września 2025 r.', '2025-09-14T12:00'],
  ['15.03.2025 06.50.04', '2025-03-15T06:50'],
  ['2025-03-16T07:30:00+02:00', '2025-03-16T05:30'],
  ['Mon Mar 17 2025 07:30:00 GMT-0400 (Eastern Daylight Time)', '2025-03-17T11:30'],
])('the date %s is %s', async (text, expected) => {
  expect((await getNewestReading(planDate(text))).takenAt.slice(0, 16)).toBe(expected);
});

test('a time without an offset is local', async () => {
  setTimeZone('Asia/Kolkata');
  expect(await getNewestReading(planDate('2025-03-14 07:30'))).toMatchObject({
    takenAt: '2025-03-14T02:00:00.000Z',
    utcOffsetMinutes: 330,
  });
});

test.each([
  ['7pm', '19:00'],
  ['12:05 PM', '12:05'],
  ['730', '07:30'],
  ['8.3', '08:30'],
  ['0.40625', '09:45'],
  ['6:10 nachm.', '18:10'],
  ['5:20p', '17:20'],
])('the time %s is %s', async (text, expected) => {
  expect((await getNewestReading(planTime(text))).takenAt.slice(11, 16)).toBe(expected);
});

test.each([
  ['１２１', 121],
  ['1.22E+02', 122],
  ['123 mg/dl', 123],
  ['6,5 mmol/L', 117],
  ['1,24 g/L', 124],
  ['125 (2 hrs after)', 125],
])('the value %s is %d mg/dL', async (text, expected) => {
  expect((await getNewestReading(planValue(text))).valueMgdl).toBe(expected);
});

test.each([
  ['1 20', 'unclearValue'],
  ['120/80', 'unclearValue'],
  ['110-120', 'unclearValue'],
  ['26. Feb', 'unclearValue'],
  ['#REF!', 'unclearValue'],
  ['HI', 'outOfRange'],
  ['>500', 'outOfRange'],
  ['-120', 'outOfRange'],
  ['601', 'outOfRange'],
  ['22.5', 'otherUnit'],
  ['24 units', 'otherMeasurement'],
])('the value %s among mg/dL values is left out as %s', async (text, reason) => {
  expect(listExclusions(await planValue(text))).toEqual([`2 ${reason}`]);
});

test.each([
  [
    'Fecha;Hora;Glucosa;Momento;Notas',
    'En ayunas',
    'Antes de comer',
    'Después de comer',
    'Al acostarse',
  ],
  [
    'Datum;Uhrzeit;Blutzucker;Zeitpunkt;Notiz',
    'Nüchtern',
    'Vor dem Essen',
    'Nach dem Essen',
    'Vor dem Schlafen',
  ],
  [
    'Date;Heure;Glycémie;Moment;Remarque',
    'À jeun',
    'Avant le repas',
    'Après le repas',
    'Au coucher',
  ],
  [
    'Data;Hora;Glicemia;Momento;Observação',
    'Em jejum',
    'Antes da refeição',
    'Após a refeição',
    'Ao deitar',
  ],
  [
    'Data;Ora;Glicemia;Momento;Nota',
    'A digiuno',
    'Prima del pasto',
    'Dopo il pasto',
    'Prima di dormire',
  ],
  [
    'Datum;Tijd;Bloedsuiker;Moment;Notitie',
    'Nuchter',
    'Voor de maaltijd',
    'Na de maaltijd',
    'Voor het slapen',
  ],
  ['Data;Godzina;Cukier;Pora;Notatka', 'Na czczo', 'Przed posiłkiem', 'Po posiłku', 'Przed snem'],
])('the headings %s and their timing words are known', async (header, ...timings) => {
  const rows = timings.map(
    (timing, index) => `2025-03-14;15:0${3 - index};10${index};${timing};n${index}`,
  );
  const plan = await planOnEmptyDevice([header, ...rows].join('\n'));
  expect(listReadings(plan)).toEqual([
    '2025-03-14 15:03 100 Fasting n0',
    '2025-03-14 15:02 101 BeforeMeal n1',
    '2025-03-14 15:01 102 AfterMeal n2',
    '2025-03-14 15:00 103 Bedtime n3',
  ]);
  expect([
    ...plan.guessedColumns,
    ...plan.changes.flatMap(({ adjustments }) => adjustments),
  ]).toEqual([]);
});

test('a long note keeps its first 280 characters, and is reported', async () => {
  const { changes } = await planOnEmptyDevice(
    `Date,Fasting,Note\n2025-03-14 07:00,100,${'🍎'.repeat(281)}`,
  );
  expect(changes).toMatchObject([
    { reading: { note: '🍎'.repeat(280) }, adjustments: ['shortenedNote'] },
  ]);
});
