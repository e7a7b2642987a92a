import { selectColumns, type Column } from './columns';

// A side table of averages has a row or two, such as the mean, the lowest and the highest.
const MAX_SUMMARY_CELL_COUNT = 3;

function splitAtBlankColumns(columns: readonly Column[]): Column[][] {
  const groups: Column[][] = [[]];
  for (const column of columns) {
    if (column.heading === '' && column.samples.length === 0) groups.push([]);
    else groups.at(-1)?.push(column);
  }
  return groups;
}

function findDateColumn(columns: readonly Column[]): Column | undefined {
  return selectColumns(columns, 'date', 'day')[0];
}

function continuesMainTable(group: Column[], mainGroup: Column[]): boolean {
  const dateColumn = findDateColumn(group);
  if (dateColumn) return dateColumn.heading === findDateColumn(mainGroup)?.heading;
  if (selectColumns(mainGroup, 'number').length === 0) return true;
  const [firstColumn] = group;
  const [numberColumn] = selectColumns(group, 'number');
  if (!numberColumn) return firstColumn?.heading !== '';
  const startsWithLabels = firstColumn?.heading === '' || firstColumn?.role === 'text';
  const repeatsHeading = mainGroup.some(({ heading }) => heading === numberColumn.heading);
  const isSummary = repeatsHeading && numberColumn.samples.length <= MAX_SUMMARY_CELL_COUNT;
  return !startsWithLabels && !isSummary;
}

/** Removes legends and summaries that stand beside the readings, beyond a blank column. */
export function removeSideTables(columns: readonly Column[]): Column[] {
  const groups = splitAtBlankColumns(columns);
  const mainGroup = groups.find(findDateColumn) ?? [];
  return groups.filter((group) => continuesMainTable(group, mainGroup)).flat();
}
