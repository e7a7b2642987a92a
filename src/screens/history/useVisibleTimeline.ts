import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { useServices } from '../../context/services';
import type { Timeline } from '../../domain/timeline';

/** Ignores updates while this screen is unfocused, so that regrouping never delays a save. */
export function useVisibleTimeline(): Timeline {
  const { store } = useServices().logbook;
  const isFocused = useIsFocused();
  const [timeline, setTimeline] = useState(store.getState().timeline);
  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    const updateTimeline = (): void => setTimeline(store.getState().timeline);
    updateTimeline();
    return store.subscribe(updateTimeline);
  }, [store, isFocused]);
  return timeline;
}
