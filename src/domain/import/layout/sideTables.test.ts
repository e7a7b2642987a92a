import { planOnEmptyDevice } from '../../../../test/import/importDevice';

async function importValues(lines) {
  const { changes } = await planOnEmptyDevice(lines.join('\n'));
  return changes.map(({ reading }) => reading.valueMgdl);
}

test('a legend beside a table of day numbers is not read', async () => {
  const lines = ['March 2025', 'Day;Fasting;;Colour;Bedtime', '14;101;;Green;130'];
  expect(await importValues(lines)).toEqual([101]);
});

test('an unused timing column beyond a blank column does not start a legend', async () => {
  const lines = ['Date;Fasting;;Lunch;Bedtime', '2025-03-14;101;;;130'];
  expect(await importValues(lines)).toEqual([130, 101]);
});

describe('a heading that is repeated beyond a blank column', () => {
  const lines = [
    'Date;Fasting;;Fasting',
    '2025-03-14;90;;100',
    '2025-03-13;100;;90',
    '2025-03-12;110;;110',
  ];

  test('is a summary when it has a mean, a lowest and a highest value', async () => {
    expect(await importValues(lines)).toEqual([90, 100, 110]);
  });

  test('holds readings when it has more values', async () => {
    expect(await importValues([...lines, '2025-03-11;120;;130'])).toHaveLength(8);
  });
});
