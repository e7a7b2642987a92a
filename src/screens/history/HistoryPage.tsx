import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BackButton } from '../../components/BackButton';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { useLogbookState, useServices } from '../../context/services';
import { clearUndo, useUndoStore } from '../../context/undoStore';
import { EMPTY_FILTER, isFilterActive, type ReadingFilter } from '../../domain/readingFilter';
import { isDayHeader, type HistoryItem } from '../../presentation/historyItems';
import { isLogbookLoaded } from '../../services/logbook/logbookState';
import { LogReadingButton } from '../LogReadingButton';
import { openReading } from '../navigation';
import { FilterBanner } from './find/FilterBanner';
import { FindDialog } from './find/FindDialog';
import { HistoryList } from './HistoryList';
import { HistoryToolbar } from './HistoryToolbar';
import type { SectionedListHandle } from './list/SectionedList';
import { MonthDialog } from './months/MonthDialog';
import { SelectedReadingPane } from './SelectedReadingPane';
import { UndoBanner } from './UndoBanner';
import { useHistoryLayout } from './useHistoryLayout';
import { useHistoryView } from './useHistoryView';
import { useVisibleTimeline } from './useVisibleTimeline';

type Dialog = { type: 'find' } | { type: 'month'; currentDayMs: number };

export function HistoryPage(): ReactElement {
  const { t } = useLingui();
  const { syncEngine } = useServices();
  const { gap, gutter } = useAppearance();
  const { hasReadingPane, fitsUndoAndToolbar } = useHistoryLayout();
  const timeline = useVisibleTimeline();
  const view = useHistoryView(timeline);
  const { filter, matches, selectedReading, isRestored } = view;
  const isLoaded = useLogbookState(isLogbookLoaded);
  const deletedReading = useUndoStore((state) => state.deletedReading);
  const [dialog, setDialog] = useState<Dialog>();
  const listRef = useRef<SectionedListHandle<HistoryItem>>(null);
  useEffect(() => syncEngine.requestSync(), [syncEngine]);
  useEffect(() => clearUndo, []);
  useAnnouncement(isRestored && selectedReading ? t`The reading is restored.` : '');

  const closeDialog = (): void => setDialog(undefined);
  const openMonthDialog = (): void => {
    const header = listRef.current?.getHeaderInView();
    if (header && isDayHeader(header))
      setDialog({ type: 'month', currentDayMs: header.dayStartMs });
  };
  const applyFilter = (newFilter: ReadingFilter): void => {
    view.changeFilter(newFilter);
    closeDialog();
  };
  const [newestMatch] = matches;
  const filterBanner = isFilterActive(filter) && (
    <FilterBanner filter={filter} matches={matches} onClear={() => applyFilter(EMPTY_FILTER)} />
  );

  return (
    <ScreenFrame
      title={t`History`}
      contentType="list"
      hasTwoColumns={hasReadingPane}
      leadingAction={<BackButton />}
      trailingAction={
        timeline.length > 0 && (
          <ActionButton
            kind="link"
            icon={Search}
            label={t`Find`}
            onPress={() => setDialog({ type: 'find' })}
          />
        )
      }
      pinnedContent={dialog && !isLoaded ? <LoadingIndicator /> : filterBanner}
      footer={
        <View style={{ gap, paddingTop: gap }}>
          {deletedReading && (
            <UndoBanner
              key={deletedReading.id}
              deletedReading={deletedReading}
              onRestored={view.showRestoredReading}
            />
          )}
          {newestMatch && (fitsUndoAndToolbar || !deletedReading) && (
            <HistoryToolbar
              onChooseMonth={openMonthDialog}
              onGoToToday={() => view.jumpToReading(newestMatch)}
            />
          )}
          {timeline.length === 0 && <LogReadingButton />}
        </View>
      }
    >
      <View style={[styles.columns, { gap: gutter }]}>
        <HistoryList
          // A new filter starts at the top of its results.
          key={JSON.stringify(filter)}
          listRef={listRef}
          timeline={timeline}
          filter={filter}
          matches={matches}
          highlightedId={hasReadingPane || isRestored ? selectedReading?.id : undefined}
          highlight={isRestored ? 'restored' : 'selected'}
          scrollRequest={view.scrollRequest}
          onPressReading={hasReadingPane ? view.selectReading : openReading}
        />
        {hasReadingPane && newestMatch && <SelectedReadingPane reading={selectedReading} />}
      </View>
      {isLoaded && dialog?.type === 'find' && (
        <FindDialog
          timeline={timeline}
          initialFilter={filter}
          onApply={applyFilter}
          onCancel={closeDialog}
        />
      )}
      {isLoaded && dialog?.type === 'month' && (
        <MonthDialog
          readings={matches}
          currentDayMs={dialog.currentDayMs}
          filterBanner={filterBanner}
          onSelect={({ newestReading }) => {
            view.jumpToReading(newestReading);
            closeDialog();
          }}
          onCancel={closeDialog}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
});
