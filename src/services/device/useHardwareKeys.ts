import { useKeyEventListener, type KeyPressEvent } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const NAMED_KEYS = ['Backspace', 'Enter', 'Escape'];

/** `key` is a physical position; only `character` follows the keyboard layout. */
function getKeyName({ key, character }: Pick<KeyPressEvent, 'key' | 'character'>): string {
  if (NAMED_KEYS.includes(key)) return key;
  // The library has no name for the numeric keypad's Enter.
  return character === '\r' || character === '\n' ? 'Enter' : (character ?? key);
}

export function useHardwareKeys(listener: (key: string) => void): void {
  // The library focuses an unlabelled view, which a screen reader would treat as a control.
  const [isScreenReaderOff, setIsScreenReaderOff] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((isOn) => setIsScreenReaderOff(!isOn));
  }, []);
  useKeyEventListener((event) => listener(getKeyName(event)), {
    listenOnMount: isScreenReaderOff,
    preventReload: true,
  });
}
