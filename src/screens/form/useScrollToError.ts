import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Errors appear at the top of the content. Pass a new `failure` object for each failed attempt. */
export function useScrollToError(failure: object | undefined): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (failure) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [failure]);
  return scrollRef;
}
