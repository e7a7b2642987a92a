import { listReadings, planOnEmptyDevice } from '../../../test/import/importDevice';

test.each([
  ['an earlier hour', '6:15;;Ann', 15, '18:15'],
  ['the same hour', '9:45;;Ann', 15, '09:45'],
  ['a later hour', '11:00;;Ann', 15, '11:00'],
  ['a fasting reading', '6:15;Fasting;Ann', 15, '06:15'],
  ['a reading without the name', '6:15;;', 15, '06:15'],
  ['a file that is newest first', '6:15;;Ann', 13, '06:15'],
  ['a file of one day', '6:15;;Ann', 14, '06:15'],
])(
  'after 9:30, %s with cells "%s" and last day %d is at %s',
  async (_name, cells, lastDay, time) => {
    const { changes } = await planOnEmptyDevice(
      `Date;Glucose;Time;Timing;Name\n2025-03-14;101;9:30;;Ann\n2025-03-14;102;${cells}\n2025-03-${lastDay};103;11:30;;Ann`,
    );
    const { reading } = changes.find((change) => change.reading.valueMgdl === 102);
    expect(reading.takenAt).toBe(`2025-03-14T${time}:00.000Z`);
  },
);

test.each([
  ['first', '2025-02-30;101\n2025-03-14;102'],
  ['last', '2025-03-14;102\n2025-04-31;101'],
])('a %s date that does not exist costs only its own row', async (_name, rows) => {
  const plan = await planOnEmptyDevice(`Date;Fasting\n${rows}`);
  expect(listReadings(plan)).toEqual(['2025-03-14 07:00 102 Fasting']);
});
