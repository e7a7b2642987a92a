import { listExclusions, planOnEmptyDevice } from '../../../test/import/importDevice';
import { buildMeterFile } from '../../../test/import/sampleFiles';

test.each([
  ['Ann,ANN,', 0],
  ['Weiß,Weiss', 1],
  ['Ann,Bob,Cyd,Dee,Eli,Flo', 1],
  ['Ann,Bob,Cyd,Dee,Eli,Flo,Gus', 0],
])('the names %s cause %d questions', async (names, questionCount) => {
  const rows = names.split(',').map((name) => `2025-03-14;${name};101`);
  const plan = await planOnEmptyDevice(['Date;Name;Fasting', ...rows].join('\n'), { person: 0 });
  expect(plan.questions).toHaveLength(questionCount);
});

test('the values of another person do not affect the unit', async () => {
  const text = 'Date;Name;Fasting\n2025-03-14;Ann;6.5\n2025-03-14;Bob;130';
  expect(listExclusions(await planOnEmptyDevice(text, { person: 0 }))).toEqual(['3 otherPerson']);
});

test('96 values at intervals of 16 minutes may be from a sensor', async () => {
  await expect(planOnEmptyDevice(buildMeterFile(96, 16))).rejects.toMatchObject({
    question: { kind: 'isSensor' },
  });
});

test('values without times are not taken for a sensor series', async () => {
  const plan = await planOnEmptyDevice(`Date;Fasting${'\n2025-03-14;101'.repeat(96)}`);
  expect(plan.changes).toHaveLength(96);
});
