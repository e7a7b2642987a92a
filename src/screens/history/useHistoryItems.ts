import { useDeferredValue, useMemo } from 'react';
import { useFormatter } from '../../context/formatter';
import type { Timeline } from '../../domain/timeline';
import {
  buildHistoryItems,
  type HistoryItem,
  type SectionedItems,
} from '../../presentation/historyItems';

const FIRST_RENDER_READING_COUNT = 50;

/**
 * The first render groups only the newest readings, so it is as quick for any logbook. FlashList
 * then estimates the other rows from measured heights instead of its default.
 */
export function useHistoryItems(timeline: Timeline): SectionedItems<HistoryItem> {
  const { timeZone } = useFormatter().region;
  const readingLimit = useDeferredValue(Infinity, FIRST_RENDER_READING_COUNT);
  return useMemo(
    () => buildHistoryItems(timeline.slice(0, readingLimit)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- grouping reads the zone through Date
    [timeline, readingLimit, timeZone],
  );
}
