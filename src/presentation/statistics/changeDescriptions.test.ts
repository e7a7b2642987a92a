import { buildFormatter } from '../../../test/support/buildFormatter';
import { describeChange, describeChangeCard } from './changeDescriptions';

describe.each([
  ['Fasting', 'Fasting'],
  ['BeforeMeal', 'Before Meal'],
  ['AfterMeal', 'After Meal'],
  ['Bedtime', 'Bedtime'],
])('timing %s', (timing, label) => {
  test.each([
    ['lower', '14 lower than'],
    ['higher', '14 higher than'],
    ['same', 'about the same as'],
  ])('has a sentence for direction %s', (direction, comparison) => {
    const change = { timing, direction, dayCount: 90, differenceMgdl: 14 };
    expect(describeChange(change, buildFormatter())).toBe(
      `${label} average is ${comparison} the 90 days before.`,
    );
  });

  test('is named in the title of the card', () => {
    const change = { timing, direction: 'same', dayCount: 30, differenceMgdl: 0 };
    expect(describeChangeCard(change, buildFormatter()).title).toBe(`${label} average, 30 days`);
  });
});

test.each([
  ['lower', '0.8 lower than the 30 days before'],
  ['higher', '0.8 higher than the 30 days before'],
  ['same', 'About the same as the 30 days before'],
])('the card words direction %s in the display unit', (direction, comparison) => {
  const change = { timing: 'Fasting', direction, dayCount: 30, differenceMgdl: 14.4 };
  expect(describeChangeCard(change, buildFormatter({ unit: 'mmol' })).comparison).toBe(comparison);
});
