import { useLingui } from '@lingui/react/macro';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PageMessage } from '../../components/PageMessage';
import { ScrollingTitle } from '../../components/ScreenFrame';
import { StorageNotice } from '../../components/StorageNotice';
import { useAppearance } from '../../context/appearance';
import { useLogbookState } from '../../context/services';
import { isFilterActive } from '../../domain/readingFilter';
import { isLogbookEmpty } from '../../services/logbook/logbookState';
import { FilterOverflow } from './find/FilterBanner';
import type { FilterResult } from './find/useFilterSummary';

/** What scrolls above the first day: notices, and the reason why there are no rows. */
export const HistoryListHeader = memo(function HistoryListHeader({
  filter,
  matches,
}: FilterResult): ReactElement {
  const { t } = useLingui();
  const { gap } = useAppearance();
  const isEmpty = useLogbookState(isLogbookEmpty);
  const isFiltered = isFilterActive(filter);
  return (
    <View style={{ gap, paddingTop: isFiltered ? gap : 0 }}>
      {!isFiltered && <ScrollingTitle title={t`History`} />}
      <StorageNotice />
      {isEmpty && (
        <PageMessage
          icon={ClipboardList}
          title={t`No readings yet`}
          hint={t`Tap the red button and type the number on your meter.`}
        />
      )}
      {!isEmpty && isFiltered && matches.length === 0 && (
        <PageMessage
          icon={SearchX}
          title={t`No matches`}
          hint={t`Your readings are all still here. Clear the search to see them.`}
        />
      )}
      {isFiltered && <FilterOverflow filter={filter} matches={matches} />}
    </View>
  );
});
