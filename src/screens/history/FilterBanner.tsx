import type { ReactElement } from 'react';
import type { ReadingFilter } from '../../domain/readingFilter';
import { wording } from '../../presentation/wording';
import { ActionBanner } from './ActionBanner';

interface FilterBannerProps {
  filter: ReadingFilter;
  matchCount: number;
  onClear: () => void;
}

export function FilterBanner({ filter, matchCount, onClear }: FilterBannerProps): ReactElement {
  const query = filter.query.trim();
  const criteria = [
    filter.timing !== 'Any' && wording.timings[filter.timing],
    filter.level !== 'Any' && wording.levels[filter.level],
    query && wording.history.formatQuery(query),
  ];
  return (
    <ActionBanner
      title={wording.history.formatMatchCount(matchCount)}
      detail={criteria.filter(Boolean).join(', ')}
      actionLabel={wording.history.clearFilter}
      onAction={onClear}
    />
  );
}
