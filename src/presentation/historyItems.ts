import { groups } from 'd3-array';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getTakenAtMs, type Reading } from '../domain/reading';
import { groupByLocalDay, selectRange, type DayGroup, type Timeline } from '../domain/timeline';

/** A flat list in which each section is a header followed by its rows. */
export interface SectionedItems<Item> {
  items: Item[];
  headerIndices: number[];
}

/** A day header, or one row. */
export type HistoryItem = DayGroup | Reading;

export interface MonthGroup {
  monthStartMs: number;
  newestReading: Reading;
  readings: Timeline;
}

export interface YearGroup {
  year: number;
  months: MonthGroup[];
}

export type MonthListItem = YearGroup | MonthGroup;

export function isDayHeader(item: HistoryItem): item is DayGroup {
  return 'dayStartMs' in item;
}

export function isYearHeader(item: MonthListItem): item is YearGroup {
  return 'year' in item;
}

function flattenSections<Header, Row>(
  headers: Header[],
  getRows: (header: Header) => Row[],
): SectionedItems<Header | Row> {
  const items: (Header | Row)[] = [];
  const headerIndices: number[] = [];
  for (const header of headers) {
    headerIndices.push(items.length);
    items.push(header);
    for (const row of getRows(header)) items.push(row);
  }
  return { items, headerIndices };
}

export function buildHistoryItems(timeline: Timeline): SectionedItems<HistoryItem> {
  return flattenSections(groupByLocalDay(timeline), (day) => day.readings);
}

/** Finds each month by binary search, so it parses only a few dates of a long logbook. */
function groupByLocalMonth(timeline: Timeline): MonthGroup[] {
  const months: MonthGroup[] = [];
  let readingIndex = 0;
  for (let newestReading = timeline[0]; newestReading; newestReading = timeline[readingIndex]) {
    const newestMs = getTakenAtMs(newestReading);
    const monthStartMs = startOfMonth(newestMs).getTime();
    const readings = selectRange(timeline, { startMs: monthStartMs, endMs: newestMs + 1 });
    months.push({ monthStartMs, newestReading, readings });
    readingIndex += readings.length;
  }
  return months;
}

/** Lists the local months that have readings, newest first, under their years. */
export function buildMonthItems(timeline: Timeline): SectionedItems<MonthListItem> {
  const monthsByYear = groups(groupByLocalMonth(timeline), ({ monthStartMs }) =>
    new Date(monthStartMs).getFullYear(),
  );
  const years = monthsByYear.map(([year, months]) => ({ year, months }));
  return flattenSections(years, ({ months }) => months);
}
