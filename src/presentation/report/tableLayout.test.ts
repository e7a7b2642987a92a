import { fitColumns } from './tableLayout';

test.each([
  ['grow in proportion when there is room', [10, 30, 60], [20, 60, 120]],
  ['shrink widest first when there is not', [150, 40, 100], [80, 40, 80]],
])('columns %s', (_name, widths, expectedWidths) => {
  const columns = fitColumns(
    widths.map((width) => ({ width })),
    200,
  );
  expect(columns.map((column) => column.width)).toEqual(expectedWidths);
});

test('a column of one long word keeps its width', () => {
  const columns = fitColumns(
    [
      { width: 150, minWidth: 150 },
      { width: 100, minWidth: 20 },
    ],
    200,
  );
  expect(columns.map((column) => column.width)).toEqual([150, 50]);
});
