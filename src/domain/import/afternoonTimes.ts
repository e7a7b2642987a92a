import { toLocalNoonMs } from './cells/dateText';
import type { Entry } from './entry';
import type { DateResolver } from './entryDates';

function isOldestFirst(entries: readonly Entry[], resolveDate: DateResolver): boolean {
  const [first, last] = [entries[0], entries.at(-1)].map(
    (entry) => entry && resolveDate(entry.date),
  );
  return first !== undefined && last !== undefined && toLocalNoonMs(first) < toLocalNoonMs(last);
}

function followsNoon(entry: Entry, previous: Entry | undefined): boolean {
  if (!entry.time?.lacksMeridiem || entry.hints.timing === 'Fasting') return false;
  if (!previous?.time || previous.date.text !== entry.date.text) return false;
  if (previous.person !== entry.person) return false;
  return previous.hints.followsNoon === true || entry.time.hour < previous.time.hour;
}

/** Marks the times after a day's clock wraps around: the last two of "7:30, 12:30, 2:30, 6:15". */
export function markAfternoonTimes(
  entries: readonly Entry[],
  resolveDate: DateResolver,
): readonly Entry[] {
  // Other files list the times of one day in either order.
  if (!isOldestFirst(entries, resolveDate)) return entries;
  const markedEntries: Entry[] = [];
  for (const entry of entries) {
    const isAfternoon = followsNoon(entry, markedEntries.at(-1));
    markedEntries.push(
      isAfternoon ? { ...entry, hints: { ...entry.hints, followsNoon: true } } : entry,
    );
  }
  return markedEntries;
}
