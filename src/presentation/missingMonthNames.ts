import { msg, plural } from '@lingui/core/macro';
import type { TimeRange } from '../domain/timeline';
import type { Formatter } from './formatter';

const MAX_NAMED_MONTHS = 4;

/** For example "November 2026, December 2026". A long list names only its newest months. */
export function formatMissingMonths(months: readonly TimeRange[], formatter: Formatter): string {
  // The middle of a UTC month lies in the same local month in every time zone.
  const names = Array.from(
    new Set(
      months.map(({ startMs, endMs }) => formatter.formatDate((startMs + endMs) / 2, 'monthYear')),
    ),
  );
  const monthNames = names.slice(-MAX_NAMED_MONTHS).join(', ');
  const otherCount = names.length - MAX_NAMED_MONTHS;
  if (otherCount <= 0) return monthNames;
  return formatter.formatMessage(
    msg`${plural(otherCount, {
      one: `${monthNames} and # earlier month`,
      other: `${monthNames} and # earlier months`,
    })}`,
  );
}
