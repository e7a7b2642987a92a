import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Scrolls to the top once the screen shows a new `contentKey`, so that a save is in view. */
export function useScrollReset(contentKey: string): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const shownKeyRef = useRef(contentKey);
  useFocusEffect(
    useCallback(() => {
      if (shownKeyRef.current !== contentKey)
        scrollRef.current?.scrollTo({ y: 0, animated: false });
      shownKeyRef.current = contentKey;
    }, [contentKey]),
  );
  return scrollRef;
}
