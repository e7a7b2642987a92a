import type { FlashListRef } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BackButton } from '../../components/BackButton';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { PageMessage } from '../../components/PageMessage';
import { ScreenFrame, ScrollingTitle } from '../../components/ScreenFrame';
import { StorageNotice } from '../../components/StorageNotice';
import { useAppearance } from '../../context/appearance';
import { useLogbookState } from '../../context/services';
import { clearUndo, useUndoStore } from '../../context/undoStore';
import { applyFilter, EMPTY_FILTER, isFilterActive } from '../../domain/readingFilter';
import type { HistoryItem } from '../../presentation/historyItems';
import { wording } from '../../presentation/wording';
import { isLogbookEmpty, isLogbookLoaded } from '../../services/logbook/logbookState';
import { LogReadingButton } from '../LogReadingButton';
import { FilterBanner } from './FilterBanner';
import { FindDialog } from './FindDialog';
import { HistoryList } from './HistoryList';
import { HistoryToolbar } from './HistoryToolbar';
import { MonthDialog } from './MonthDialog';
import { UndoBanner } from './UndoBanner';
import { useHistoryItems } from './useHistoryItems';
import { useVisibleTimeline } from './useVisibleTimeline';

export function HistoryPage(): ReactElement {
  const { isStacked, isLandscapePhone, gap } = useAppearance();
  const timeline = useVisibleTimeline();
  const isLoaded = useLogbookState(isLogbookLoaded);
  const isEmpty = useLogbookState(isLogbookEmpty);
  const deletedReading = useUndoStore((state) => state.deletedReading);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [openDialog, setOpenDialog] = useState<'find' | 'month'>();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  useEffect(() => clearUndo, []);

  const matches = useMemo(() => applyFilter(timeline, filter), [timeline, filter]);
  const historyItems = useHistoryItems(matches);
  const isFiltered = isFilterActive(filter);
  const isFilterPinned = !isStacked && !isLandscapePhone;
  const text = wording.history;

  const closeDialog = (): void => setOpenDialog(undefined);
  const filterBanner = isFiltered && (
    <FilterBanner
      filter={filter}
      matchCount={matches.length}
      onClear={() => setFilter(EMPTY_FILTER)}
    />
  );
  const toolbar = matches.length > 0 && (
    <HistoryToolbar
      onChooseMonth={() => setOpenDialog('month')}
      onGoToToday={() => listRef.current?.scrollToTop({ animated: false })}
    />
  );

  return (
    <ScreenFrame
      title={text.title}
      contentType="list"
      leadingAction={<BackButton />}
      trailingAction={
        timeline.length > 0 && (
          <ActionButton
            kind="link"
            icon={Search}
            label={text.find}
            onPress={() => setOpenDialog('find')}
          />
        )
      }
      pinnedContent={
        <>
          {deletedReading && <UndoBanner key={deletedReading.id} deletedReading={deletedReading} />}
          {isFilterPinned && filterBanner}
          {openDialog && !isLoaded && <LoadingIndicator />}
        </>
      }
      footer={timeline.length === 0 ? <LogReadingButton /> : toolbar}
    >
      <HistoryList
        // A new filter starts at the top of its results.
        key={JSON.stringify(filter)}
        {...historyItems}
        timeline={timeline}
        isFiltered={isFiltered}
        listRef={listRef}
        header={
          <View style={{ gap }}>
            <ScrollingTitle title={text.title} />
            <StorageNotice />
            {!isFilterPinned && filterBanner}
            {isEmpty && (
              <PageMessage
                icon={ClipboardList}
                title={wording.home.emptyTitle}
                hint={wording.home.emptyHint}
              />
            )}
            {timeline.length > 0 && matches.length === 0 && (
              <PageMessage icon={SearchX} title={text.noMatchesTitle} hint={text.noMatchesHint} />
            )}
          </View>
        }
      />
      {isLoaded && openDialog === 'find' && (
        <FindDialog
          initialFilter={filter}
          onApply={(chosenFilter) => {
            setFilter(chosenFilter);
            closeDialog();
          }}
          onCancel={closeDialog}
        />
      )}
      {isLoaded && openDialog === 'month' && (
        <MonthDialog
          items={historyItems.items}
          onSelect={(index) => {
            // The extra point stops rounding from leaving the previous day's header stuck on top.
            void listRef.current?.scrollToIndex({ index, animated: false, viewOffset: 1 });
            closeDialog();
          }}
          onCancel={closeDialog}
        />
      )}
    </ScreenFrame>
  );
}
