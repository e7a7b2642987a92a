import { appendRow } from './sheet';

test('a sheet of 1,500,000 rows refuses another', () => {
  expect(() => appendRow(new Array(1_500_000), { cells: ['x'] })).toThrow(
    expect.objectContaining({ code: 'notATable' }),
  );
});
