import { listReadings, planOnEmptyDevice } from './importDevice';
import { buildMeterFile } from './sampleFiles';

describe.each([
  {
    name: 'dates that fit both orders',
    kind: 'dateOrder',
    lines: ['Date,Fasting', '03/04/2025,101'],
    answers: [['2025-03-04 07:00 101 Fasting'], ['2025-04-03 07:00 101 Fasting']],
  },
  {
    name: 'dates that may start with the year',
    kind: 'dateOrder',
    lines: ['Date,Fasting', '25-03-14,101', '25-03-15,102'],
    answers: [
      ['2015-03-25 07:00 102 Fasting', '2014-03-25 07:00 101 Fasting'],
      ['2025-03-15 07:00 102 Fasting', '2025-03-14 07:00 101 Fasting'],
    ],
  },
  {
    name: 'dates without a year, newest first',
    kind: 'year',
    lines: ['Date,Fasting', '2 Feb,101', '30 Dec,102'],
    answers: [
      ['2026-02-02 07:00 101 Fasting', '2025-12-30 07:00 102 Fasting'],
      ['2025-02-02 07:00 101 Fasting', '2024-12-30 07:00 102 Fasting'],
    ],
  },
  {
    name: 'numbers that fit both units',
    kind: 'unit',
    lines: ['Date,Fasting', '2025-03-14,25'],
    answers: [['2025-03-14 07:00 25 Fasting'], ['2025-03-14 07:00 450 Fasting']],
  },
  {
    name: 'a unit that its numbers contradict',
    kind: 'unit',
    lines: ['Date,Fasting (mg/dL)', '2025-03-14,6.5'],
    answers: [[], ['2025-03-14 07:00 117 Fasting']],
  },
  {
    name: 'numbers that may be g/L',
    kind: 'unit',
    lines: ['Date;À jeun', '2025-03-14;1,2'],
    answers: [['2025-03-14 07:00 120 Fasting'], ['2025-03-14 07:00 21.6 Fasting']],
  },
  {
    name: 'two unknown columns of numbers',
    kind: 'valueColumn',
    lines: ['Date,Left,Right', '2025-03-14 07:00,101,180'],
    answers: [['2025-03-14 07:00 101 Fasting'], ['2025-03-14 07:00 180 Fasting']],
  },
  {
    name: 'an unknown column in a grid',
    kind: 'extraColumn',
    lines: ['Date,Fasting,Extra', '2025-03-14,101,130'],
    answers: [
      ['2025-03-14 12:00 130 BeforeMeal', '2025-03-14 07:00 101 Fasting'],
      ['2025-03-14 07:00 101 Fasting'],
    ],
  },
  {
    name: 'two people',
    kind: 'person',
    lines: ['Date,Name,Fasting', '2025-03-14,Max,101', '2025-03-14,Ann,130'],
    answers: [['2025-03-14 07:00 101 Fasting'], ['2025-03-14 07:00 130 Fasting']],
  },
])('a file with $name', ({ kind, lines, answers }) => {
  test.each([0, 1])(`follows answer %d to the ${kind} question`, async (index) => {
    const plan = await planOnEmptyDevice(lines.join('\n'), { [kind]: index });
    expect(listReadings(plan)).toEqual(answers[index]);
  });
});

test('the date question quotes a date whose two readings differ', async () => {
  const { questions } = await planOnEmptyDevice('Date,Fasting\n3/3/25,101\n3/4/25,102', {
    dateOrder: 0,
  });
  expect(questions).toMatchObject([{ text: '3/4/25' }]);
});

describe('values five minutes apart', () => {
  const text = buildMeterFile(100, 5);

  test('are kept when the user says that they are from a meter', async () => {
    expect((await planOnEmptyDevice(text, { isSensor: 0 })).changes).toHaveLength(100);
  });

  test('are refused when the user says that they are from a sensor', async () => {
    await expect(planOnEmptyDevice(text, { isSensor: 1 })).rejects.toMatchObject({
      code: 'onlySensorValues',
    });
  });
});
