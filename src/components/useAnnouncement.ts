import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { expandUnitSymbols } from '../presentation/spokenText';

/** Speaks `text` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(expandUnitSymbols(text));
  }, [text]);
}
