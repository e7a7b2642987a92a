import { useLingui } from '@lingui/react';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { expandUnitSymbols } from '../presentation/accessibilityText';

/**
 * Speaks `text` when it appears or changes; iOS has no live regions. `outlivesScreen` stops
 * VoiceOver from cutting it off at the next navigation.
 */
export function useAnnouncement(text: string, { outlivesScreen = false } = {}): void {
  const accessibilityText = expandUnitSymbols(text, useLingui().i18n);
  useEffect(() => {
    if (outlivesScreen && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(accessibilityText, {
        priority: 'high',
      });
    } else if (accessibilityText !== '') {
      AccessibilityInfo.announceForAccessibility(accessibilityText);
    }
  }, [accessibilityText, outlivesScreen]);
}
