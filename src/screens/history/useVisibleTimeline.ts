import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useLogbookState } from '../../context/services';
import type { Timeline } from '../../domain/timeline';

/** Ignores updates while this screen is unfocused, so that regrouping never delays a save. */
export function useVisibleTimeline(): Timeline {
  const isFocused = useIsFocused();
  const currentTimeline = useLogbookState((state) => (isFocused ? state.timeline : undefined));
  const [lastTimeline, setLastTimeline] = useState<Timeline>(currentTimeline ?? []);
  if (currentTimeline && currentTimeline !== lastTimeline) setLastTimeline(currentTimeline);
  return currentTimeline ?? lastTimeline;
}
