import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { expandUnitSymbols } from '../presentation/spokenText';

/**
 * Speaks `text` when it appears or changes; iOS has no live regions. `outlivesScreen` stops
 * VoiceOver from cutting it off at the next navigation.
 */
export function useAnnouncement(text: string, { outlivesScreen = false } = {}): void {
  useEffect(() => {
    const spokenText = expandUnitSymbols(text);
    if (outlivesScreen && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(spokenText, { priority: 'high' });
    } else if (spokenText !== '') {
      AccessibilityInfo.announceForAccessibility(spokenText);
    }
  }, [text, outlivesScreen]);
}
