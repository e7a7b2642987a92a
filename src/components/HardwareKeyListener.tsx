import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '../context/services';
import type { Digit, KeypadKey } from '../domain/valueInput';

// Includes the keys next to the point and comma: ignoring one would turn "6/2" into 62.
const SEPARATOR_PATTERN = /^[.,/;:'<>-]$/;

interface HardwareKeyListenerProps {
  onKey?: (key: KeypadKey) => void;
  onEnter?: () => void;
  onEscape: () => void;
}

function isDigit(key: string): key is Digit {
  return /^\d$/.test(key);
}

function ActiveKeyListener({ onKey, onEnter, onEscape }: HardwareKeyListenerProps): null {
  const { useHardwareKeys } = useServices().adapters;
  useHardwareKeys((key) => {
    if (isDigit(key)) onKey?.(key);
    else if (SEPARATOR_PATTERN.test(key)) onKey?.('decimal');
    else if (key === 'Backspace') onKey?.('erase');
    else if (key === 'Enter') onEnter?.();
    else if (key === 'Escape') onEscape();
  });
  return null;
}

/** Maps a hardware keyboard to the keypad while its screen is on top. Mount at most one there. */
export function HardwareKeyListener(props: HardwareKeyListenerProps): ReactElement | null {
  return useIsFocused() ? <ActiveKeyListener {...props} /> : null;
}
