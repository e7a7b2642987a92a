import { cross, range } from 'd3-array';
import { listExclusions, planOnEmptyDevice } from '../../../test/import/importDevice';
import { getDuplicateKey } from './candidate';
import { applyDaytimeTiming, countAdjustments } from './importPlan';

test.each([
  ['Date;Glucose\n2025-03-14 07:30;101', ['timing']],
  ['Date;Fasting\n2025-03-14;101', ['time']],
  ['Date;Time;Bedtime\n2025-03-14;10:30;101', ['meridiem']],
  ['Date;Time;AM/PM;Bedtime\n2025-03-14;10:30;PM;101', []],
  ['Date;Time;Fasting\n2025-03-14;06:30;101\n;07:30;102', ['inheritedDate']],
])('the newest reading of %j discloses %j', async (text, adjustments) => {
  expect((await planOnEmptyDevice(text)).changes[0].adjustments).toEqual(adjustments);
});

test.each([
  ['Date', '2025-03-14T07:30+05:30', '02:00', 330, 'Fasting'],
  ['Date (UTC)', '2025-03-14 07:30', '07:30', undefined, 'Bedtime'],
])(
  'in New York, %s %s is %s UTC with offset %s and timing %s',
  async (heading, date, time, utcOffsetMinutes, timing) => {
    setTimeZone('America/New_York');
    const { changes } = await planOnEmptyDevice(`${heading};Glucose\n${date};101`);
    expect(changes[0].reading).toMatchObject({
      takenAt: `2025-03-14T${time}:00.000Z`,
      utcOffsetMinutes,
      timing,
    });
  },
);

describe('in a file with two guessed timings', () => {
  const text =
    'Date;Glucose;Timing\n2025-03-14 15:00;101;\n2025-03-14 12:00;102;Before meal\n2025-03-14 07:00;103;';

  test('the preview counts them', async () => {
    expect(countAdjustments((await planOnEmptyDevice(text)).changes, 'timing')).toBe(2);
  });

  test('the daytime choice changes only the daytime guess', async () => {
    const { changes } = await planOnEmptyDevice(text);
    const timings = changes.map((change) => applyDaytimeTiming(change, 'AfterMeal').reading.timing);
    expect(timings).toEqual(['AfterMeal', 'BeforeMeal', 'Fasting']);
  });
});

test('a note of 281 letters keeps its first 280', async () => {
  const { changes } = await planOnEmptyDevice(
    `Date;Fasting;Note\n2025-03-14;101;${'z'.repeat(281)}`,
  );
  expect(changes[0].reading.note).toHaveLength(280);
});

test('101 and 102 mg/dL at each minute of a day are 2,880 distinct readings', () => {
  const keys = cross(range(1440), [101, 102], (minute, valueMgdl) =>
    getDuplicateKey(Date.UTC(2025, 2, 14, 0, minute), valueMgdl),
  );
  expect(new Set(keys).size).toBe(2880);
});

test('a reading that two blocks of one row both hold is a repeat', async () => {
  const plan = await planOnEmptyDevice(
    'Date;Glucose;Date;Glucose\n2025-03-14 07:00;101;2025-03-14 07:00;101',
  );
  expect(listExclusions(plan)).toEqual(['2 repeatedRow']);
});

test('a time stays as written when AM and PM are equally far from its meal', async () => {
  const { changes } = await planOnEmptyDevice('Date;Time;Dinner\n2025-03-14;12:00;101');
  expect(changes[0].reading.takenAt).toBe('2025-03-14T12:00:00.000Z');
});
