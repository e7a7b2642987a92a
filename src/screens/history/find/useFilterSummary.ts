import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { cumsum } from 'd3-array';
import { useMemo } from 'react';
import { useAppearance } from '../../../context/appearance';
import { useFormatter } from '../../../context/formatter';
import type { ReadingFilter } from '../../../domain/readingFilter';
import { getAverageMgdl } from '../../../domain/statistics';
import type { Timeline } from '../../../domain/timeline';
import { estimateTextHeight } from '../../../presentation/textFit';
import { useHistoryLayout } from '../useHistoryLayout';

const MAX_DETAILS_TO_WINDOW_HEIGHT = 0.16;

export interface FilterResult {
  filter: ReadingFilter;
  matches: Timeline;
}

interface FilterSummary {
  title: string;
  pinnedDetails: string[];
  /** Details that would leave no room for rows if pinned. They go at the top of the list. */
  scrollingDetails: string[];
}

export function useFilterSummary({ filter, matches }: FilterResult): FilterSummary {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { bodyTextSize, readableWidth, windowHeight } = useAppearance();
  const { isCompact } = useHistoryLayout();
  const averageMgdl = useMemo(() => getAverageMgdl(matches), [matches]);

  const query = filter.query.trim();
  const criteria = [
    filter.timing !== 'Any' && formatter.formatTiming(filter.timing),
    filter.level !== 'Any' && formatter.formatLevel(filter.level),
    query && t({ message: `“${query}”`, comment: 'The searched words, in quotation marks' }),
  ]
    .filter(Boolean)
    .join(', ');
  const details = [criteria];
  if (averageMgdl !== undefined) {
    const average = isCompact
      ? formatter.formatValue(averageMgdl)
      : formatter.formatValueWithUnit(averageMgdl);
    details.push(t`Average ${average}`);
  }
  const pinnedCount = cumsum(details, (detail) =>
    estimateTextHeight(detail, bodyTextSize, readableWidth),
  ).filter((height) => height <= windowHeight * MAX_DETAILS_TO_WINDOW_HEIGHT).length;

  const count = matches.length;
  const title = isCompact
    ? t`${plural(count, { one: '# found', other: '# found' })}`
    : t`${plural(count, { one: '# reading found', other: '# readings found' })}`;
  return {
    title,
    pinnedDetails: details.slice(0, pinnedCount),
    scrollingDetails: details.slice(pinnedCount),
  };
}
