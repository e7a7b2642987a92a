import { useCallback, useMemo, useState } from 'react';
import { useUndoStore } from '../../context/undoStore';
import type { Reading } from '../../domain/reading';
import { applyFilter, EMPTY_FILTER, type ReadingFilter } from '../../domain/readingFilter';
import type { Timeline } from '../../domain/timeline';
import type { ScrollRequest } from './list/useListPosition';

interface Selection {
  id: string;
  isRestored?: boolean;
  scrollRequest?: ScrollRequest;
}

interface HistoryView {
  filter: ReadingFilter;
  matches: Timeline;
  /** The newest match until another is selected. Undefined once the selected one is deleted. */
  selectedReading: Reading | undefined;
  /** Undo brought `selectedReading` back. */
  isRestored: boolean;
  scrollRequest: ScrollRequest | undefined;
  changeFilter: (filter: ReadingFilter) => void;
  selectReading: (id: string) => void;
  jumpToReading: (reading: Reading) => void;
  showRestoredReading: (reading: Reading) => void;
}

/** Holds the search and the selected reading. */
export function useHistoryView(timeline: Timeline): HistoryView {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selection, setSelection] = useState<Selection>();
  const matches = useMemo(() => applyFilter(timeline, filter), [timeline, filter]);
  // After a deletion, the next reading must not appear under the pane's Delete button.
  const deletedId = useUndoStore((state) => state.deletedReading?.id);
  const selectedId = selection?.id ?? deletedId ?? matches[0]?.id;
  const selectedReading = useMemo(
    () => matches.find(({ id }) => id === selectedId),
    [matches, selectedId],
  );
  const selectReading = useCallback((id: string) => setSelection({ id }), []);
  return {
    filter,
    matches,
    selectedReading,
    isRestored: selection?.isRestored ?? false,
    scrollRequest: selection?.scrollRequest,
    selectReading,
    changeFilter: (newFilter) => {
      setFilter(newFilter);
      setSelection(undefined);
    },
    jumpToReading: ({ id }) => setSelection({ id, scrollRequest: { key: id, alignment: 'top' } }),
    showRestoredReading: (reading) => {
      const { id } = reading;
      const isHiddenByFilter = applyFilter([reading], filter).length === 0;
      if (isHiddenByFilter) setFilter(EMPTY_FILTER);
      setSelection({ id, isRestored: true, scrollRequest: { key: id, alignment: 'visible' } });
    },
  };
}
