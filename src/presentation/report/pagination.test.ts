import { paginateTables } from './pagination';

const PAGE_HEIGHT = 110;

function createTable(name, rowHeights) {
  return {
    name,
    head: { height: 10 },
    columns: [],
    rows: rowHeights.map((height) => ({ height })),
  };
}

function listRowCounts(...tables) {
  return paginateTables(tables, PAGE_HEIGHT).map((page) =>
    page.map(({ name, rows }) => `${name} ${rows.length}`),
  );
}

test('every page leaves room for the table head', () => {
  expect(listRowCounts(createTable('grid', Array(21).fill(10)))).toEqual([
    ['grid 10'],
    ['grid 10'],
    ['grid 1'],
  ]);
});

test('a table starts below the one before when three of its rows fit', () => {
  expect(
    listRowCounts(createTable('grid', [40]), createTable('readings', [10, 10, 10, 10])),
  ).toEqual([['grid 1', 'readings 3'], ['readings 1']]);
});

test('a table starts on a new page when fewer than three of its rows fit', () => {
  expect(
    listRowCounts(createTable('grid', [50]), createTable('readings', [10, 10, 10, 10])),
  ).toEqual([['grid 1'], ['readings 4']]);
});

test('a row taller than a page gets a page of its own', () => {
  expect(listRowCounts(createTable('grid', [10, 500, 10, 10]))).toEqual([
    ['grid 1'],
    ['grid 1'],
    ['grid 2'],
  ]);
});
