import { msg } from '@lingui/core/macro';
import type { Period } from '../../domain/period';
import type { Formatter } from '../formatter';

/** For example "Dec 9, 2026 to Jan 7, 2027". */
export function describeDates({ range, dayCount }: Period, formatter: Formatter): string {
  const firstDay = formatter.formatDate(range.startMs, 'monthDayYear');
  const lastDay = formatter.formatDate(range.endMs - 1, 'monthDayYear');
  return dayCount === 1 ? lastDay : formatter.formatMessage(msg`${firstDay} to ${lastDay}`);
}
