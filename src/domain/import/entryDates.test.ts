import { listReadings, planOnEmptyDevice } from '../../../test/import/importDevice';

/** Resolves to the imported dates, in the order of `dates`. */
async function importDates(dates, choices, header = 'Date') {
  const rows = dates.map((date, index) => `${date};${100 + index}`);
  const { changes } = await planOnEmptyDevice([`${header};Fasting`, ...rows].join('\n'), choices);
  return changes
    .map(({ reading }) => reading)
    .sort((left, right) => left.valueMgdl - right.valueMgdl)
    .map(({ takenAt }) => takenAt.slice(0, 10));
}

describe('the order of day and month', () => {
  test.each(['Date (mm/dd/yyyy)', 'mm/dd date'])('follows the heading %s', async (heading) => {
    expect(await importDates(['03/04/2025'], {}, heading)).toEqual(['2025-03-04']);
  });

  test('follows a row without a reading', async () => {
    const plan = await planOnEmptyDevice('Date;Fasting\n03/04/2025;101\n13/04/2025;');
    expect(listReadings(plan)).toEqual(['2025-04-03 07:00 101 Fasting']);
  });

  test('follows the readings rather than the heading', async () => {
    expect(await importDates(['03/04/2025', '13/04/2025'], {}, 'Date (mm/dd)')).toEqual([
      '2025-04-03',
      '2025-04-13',
    ]);
  });

  test.each([
    [['13/1/25', '14/1/25', '15/1/25', '16/1/25', '1/17/25']],
    [['1/13/25', '1/14/25', '1/15/25', '1/16/25', '17/1/25']],
  ])('is asked when %j disagree by four to one', async (dates) => {
    await expect(importDates([...dates, '3/4/25'])).rejects.toMatchObject({
      question: { kind: 'dateOrder' },
    });
  });
});

test('dates do not start with the year when one of them would not exist', async () => {
  expect(await importDates(['25-04-24', '25-04-31'])).toEqual(['2024-04-25']);
});

test('one date in each order makes the file month-first', async () => {
  expect(await importDates(['13/1/25', '1/14/25'])).toEqual(['2025-01-14']);
});

test('a single date with a two-digit year needs no question', async () => {
  expect(await importDates(['14/3/25'])).toEqual(['2025-03-14']);
});

test('an ISO date does not settle whether the other dates start with the year', async () => {
  await expect(importDates(['25-03-14', '25-03-15', '2025-03-16'])).rejects.toMatchObject({
    question: { kind: 'dateOrder' },
  });
});

describe('missing years', () => {
  test('put a date earlier this month in this year', async () => {
    expect(await importDates(['5 Jan'], { year: 0 })).toEqual(['2027-01-05']);
  });

  test.each([
    [
      ['1 Feb', '1 Aug'],
      ['2026-02-01', '2026-08-01'],
    ],
    [
      ['1 Jul', '1 Aug', '2 Aug', '1 Feb'],
      ['2025-07-01', '2025-08-01', '2025-08-02', '2026-02-01'],
    ],
    [
      ['9 Feb', '8 Feb', '7 Feb', '1 Aug'],
      ['2026-02-09', '2026-02-08', '2026-02-07', '2025-08-01'],
    ],
    [
      ['1 Nov', '2 Nov', '3 Jan', '4 Nov'],
      ['2026-11-01', '2026-11-02', '2026-01-03', '2026-11-04'],
    ],
    [
      ['1 Nov', '2 Nov', '3 Jan', '3 Jan', '4 Nov'],
      ['2026-11-01', '2026-11-02', '2026-01-03', '2026-01-03', '2026-11-04'],
    ],
    [
      ['30 Dec', '29 Dec', '2 Jan'],
      ['2026-12-30', '2026-12-29', '2027-01-02'],
    ],
  ])('of %j are %j', async (dates, expectedDates) => {
    expect(await importDates(dates, { year: 0 })).toEqual(expectedDates);
  });

  test('are asked for the newest date when the rows under one title cross New Year', async () => {
    await expect(importDates(['30 Dec', '2 Jan'], {}, 'Log 2025\nDate')).rejects.toMatchObject({
      question: {
        kind: 'year',
        date: { month: 1, day: 2 },
        options: expect.arrayContaining([2027]),
      },
    });
  });

  test('are asked when only some rows are under a title', async () => {
    await expect(
      planOnEmptyDevice('Date;Fasting\n3 Mar;101\nLog 2025\n4 Mar;102'),
    ).rejects.toMatchObject({ question: { kind: 'year' } });
  });

  test('of one date under two titles differ', async () => {
    const plan = await planOnEmptyDevice('Log 2024\nDate;Fasting\n3 Mar;101\nLog 2025\n3 Mar;102');
    expect(listReadings(plan)).toEqual([
      '2025-03-03 07:00 102 Fasting',
      '2024-03-03 07:00 101 Fasting',
    ]);
  });
});
